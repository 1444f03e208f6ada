/** Usage: npm run fuzz -- [--count 5000] [--seed 0]. `--seed N --count 1` repeats one input. */
import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';

import { fuzzReader } from '@/test/readerFuzzing';

const HANG_TIMEOUT_MS = 30_000;

const { values } = parseArgs({
  options: { count: { type: 'string', default: '5000' }, seed: { type: 'string', default: '0' } },
});
const firstSeed = Number(values.seed);
const inputCount = Number(values.count);

async function runInputs(): Promise<void> {
  const outcomeCounts: Record<string, number> = {};
  let slowest = { seed: firstSeed, elapsedMs: 0 };
  for (let seed = firstSeed; seed < firstSeed + inputCount; seed++) {
    await new Promise((resolve) => process.send?.(seed, resolve));
    const startMs = Date.now();
    const outcome = await fuzzReader(seed).catch((error: unknown) => {
      console.error(error);
      process.exitCode = 1;
      return 'failed';
    });
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    const elapsedMs = Date.now() - startMs;
    if (elapsedMs > slowest.elapsedMs) slowest = { seed, elapsedMs };
    // Lets the parent receive the seed, and Node report an unhandled rejection.
    await new Promise(setImmediate);
  }
  console.log({ outcomeCounts, slowest });
  process.disconnect();
}

/** Runs the inputs in a child process, because a synchronous hang blocks its own timers. */
function superviseInputs(): void {
  const child = fork(__filename, process.argv.slice(2), {
    env: { ...process.env, FUZZ_CHILD: '1' },
  });
  let currentSeed: unknown = firstSeed;
  const timer = setTimeout(() => child.kill('SIGKILL'), HANG_TIMEOUT_MS);
  child.on('message', (seed) => {
    currentSeed = seed;
    timer.refresh();
  });
  child.on('exit', (code, signal) => {
    clearTimeout(timer);
    if (signal !== null) console.error(`Seed ${currentSeed} hung or crashed (${signal})`);
    process.exitCode = code ?? 1;
  });
}

if (!Number.isInteger(firstSeed) || !Number.isInteger(inputCount)) {
  throw new Error(`--seed ${values.seed} and --count ${values.count} must be integers`);
}
if (process.env.FUZZ_CHILD === undefined) superviseInputs();
else void runInputs();
