import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { RotateCcwIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { error: Error | null }> {
  override state = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override render() {
    const { onBack, children } = this.props;
    if (this.state.error === null) return children;
    return (
      <Screen title="Dotgate" isTabRoot={!onBack} onBack={onBack}>
        <ErrorState error={this.state.error}>
          <Button
            label="Try again"
            icon={RotateCcwIcon}
            onPress={() => this.setState({ error: null })}
          />
        </ErrorState>
      </Screen>
    );
  }
}
