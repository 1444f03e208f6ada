/** Runs the app's heavy code on a Hermes VM, which is older and stricter than the phone's. */
import { checkExports } from './hermes/exportChecks';
import { checkReader } from './hermes/readerChecks';

async function main(): Promise<void> {
  await checkReader();
  await checkExports();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
