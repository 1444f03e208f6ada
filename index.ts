// Must load before `uuid`, which needs `crypto.getRandomValues`.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './services/device/deviceServices';

// `App` hides the splash screen once it has something to show.
void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
