/** The Hermes side of runOnHermes.ts. */
import { toByteArray } from 'base64-js';

declare const EMBEDDED_FILES: [name: string, base64: string][];

/** Calls `main` with the embedded files, and prints its result as the last line of output. */
export function runHarness(main: (files: Map<string, Uint8Array>) => Promise<unknown>): void {
  const files = new Map(EMBEDDED_FILES.map(([name, base64]) => [name, toByteArray(base64)]));
  main(files).then(
    (result) => console.log(JSON.stringify({ result: result ?? null })),
    (error: unknown) => console.error(error instanceof Error ? error.stack : error),
  );
}
