import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// The first analysis in a test file loads pdf.js, which takes longer than the default timeout.
configure({ asyncUtilTimeout: 60_000 });

// Query results arrive on a timer, outside any `act` scope that a test opens.
notifyManager.setNotifyFunction((notify) => void act(notify));
