/** Runs a TypeScript entry point on the Hermes VM. The entry point imports ./harness. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function getHermesPath(): string {
  const directory = BINARY_DIRECTORIES[process.platform];
  if (directory === undefined) throw new Error(`hermes-engine-cli lacks ${process.platform}`);
  return join(dirname(require.resolve('hermes-engine-cli/package.json')), directory, 'hermes');
}

/** Returns one script, transformed as Metro would transform it for this Hermes version. */
export async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    // The shims must be in place before any library is evaluated.
    inject: [join(__dirname, 'shims.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2022',
    logLevel: 'error',
    define: { 'import.meta.url': '""', __DEV__: 'false' },
  });
  const result = await transformAsync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      [
        'babel-preset-expo',
        {
          unstable_transformProfile: 'hermes-v0',
          enableBabelRuntime: false,
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  });
  if (!result?.code) throw new Error(`Babel produced no code for ${entryPath}`);
  return result.code;
}

/**
 * Runs `bundle` and returns what its `runHarness` callback resolved to, after a JSON round trip.
 * The VM has no file API, so `files` are embedded in the script.
 */
export async function runOnHermes(
  bundle: string,
  files: Record<string, Uint8Array> = {},
): Promise<unknown> {
  const encodedFiles = Object.entries(files).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  const directory = await mkdtemp(join(tmpdir(), 'dotgate-hermes-'));
  try {
    const scriptPath = join(directory, 'script.js');
    await writeFile(scriptPath, `var EMBEDDED_FILES = ${JSON.stringify(encodedFiles)};\n${bundle}`);
    const { stdout } = await promisify(execFile)(getHermesPath(), ['-O', '-w', scriptPath], {
      maxBuffer: 2 ** 28,
    });
    const lastLine = stdout.trimEnd().split('\n').at(-1) ?? '';
    if (!lastLine.startsWith('{"result":')) throw new Error(`Hermes gave no result:\n${stdout}`);
    return JSON.parse(lastLine).result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
