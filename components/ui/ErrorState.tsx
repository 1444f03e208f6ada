import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError, type ErrorCategory } from '@/services/errorMessages';

import {
  CircleAlertIcon,
  DatabaseZapIcon,
  FileQuestionMarkIcon,
  FileXIcon,
  GaugeIcon,
  HardDriveIcon,
  type Icon,
  LockIcon,
} from './icons';
import { MessageState } from './MessageState';
import { ScreenContent } from './ScreenContent';

const ICON_BY_CATEGORY: Record<ErrorCategory, Icon> = {
  file: FileXIcon,
  security: LockIcon,
  limit: GaugeIcon,
  diskFull: HardDriveIcon,
  database: DatabaseZapIcon,
  missing: FileQuestionMarkIcon,
  unexpected: CircleAlertIcon,
};

/** Fills the screen with the explanation of `error`. `children` are its buttons. */
export function ErrorState({ error, children }: { error: unknown; children?: ReactNode }) {
  const { category, title, message } = describeError(error);
  useAnnouncement(title);
  return (
    <ScreenContent>
      <MessageState
        icon={ICON_BY_CATEGORY[category]}
        band={category === 'missing' ? 'unmeasured' : 'blocker'}
        title={title}
        message={message}
      >
        {children}
      </MessageState>
    </ScreenContent>
  );
}
