import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useStartup } from '@/hooks/useStartup';

/** Renders `children` once storage is open and cleaned up, so that no import can precede that. */
export function StartupGate({ children }: { children: ReactNode }) {
  const startup = useStartup();
  if (startup.isSuccess) return children;
  return (
    <Screen title="Dotgate" isTabRoot>
      <QueryFallback query={startup} loadingLabel="Opening your audits…" />
    </Screen>
  );
}
