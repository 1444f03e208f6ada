/** Delivers the first value at once and then the latest value at most once per `intervalMs`. */
export function createThrottle<Value>(deliver: (value: Value) => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pending: { value: Value } | null = null;

  function flush(): void {
    timer = undefined;
    if (pending === null) return;
    deliver(pending.value);
    pending = null;
    timer = setTimeout(flush, intervalMs);
  }

  return {
    push(value: Value): void {
      pending = { value };
      if (timer === undefined) flush();
    },
    cancel(): void {
      clearTimeout(timer);
      pending = null;
    },
  };
}
