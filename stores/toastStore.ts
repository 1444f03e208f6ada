import { create } from 'zustand';

import { describeError } from '@/services/errorMessages';

export interface Toast {
  kind: 'confirmation' | 'error';
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showConfirmation(message: string): void {
  useToastStore.setState({ toast: { kind: 'confirmation', message } });
}

/** `outcome` says what did not happen, such as "The audit was not deleted." */
export function showError(outcome: string, error: unknown): void {
  const message = `${outcome} ${describeError(error).message}`;
  useToastStore.setState({ toast: { kind: 'error', message } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
