import { useRef, useState } from 'react';

/** Wraps `action` so that a call during a pending call, such as a double tap, is ignored. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<void>,
  onError: (error: unknown) => void,
) {
  // State alone would miss a second call that comes before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...args)
      .catch(onError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
