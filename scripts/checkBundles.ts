/** Exports the iOS and Android release bundles and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { SHIPPED_PACKAGE_PATHS } from './licenses/shippedPackages';

const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC = 'c61fbc03c103191f';
const UNSHIPPED_SOURCE = /^\/(dev|test|scripts|e2e|plugins|__tests__)\//;
/** Captures "a/node_modules/b" from "/node_modules/a/node_modules/b/index.js". */
const PACKAGE_PATH = /node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;
/** The only bundled file with each extension. */
const EXPECTED_ASSETS = {
  html: 'assets/generated/renderer.html',
  ttf: 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
};

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformFilesSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'dotgate-bundles-'));

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function exportBundles(): z.infer<typeof metadataSchema>['fileMetadata'] {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, APP_VARIANT: 'production' },
    stdio: 'inherit',
  });
  return metadataSchema.parse(JSON.parse(readOutput('metadata.json').toString())).fileMetadata;
}

function checkSources(platform: string, sources: string[]): void {
  assert.ok(sources.includes('/App.tsx'), `${platform}: the source map does not list /App.tsx`);

  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  assert.ok(
    unshippedSources.length === 0,
    `${platform}: the bundle contains ${unshippedSources.join(', ')}`,
  );

  const packagePaths = new Set(sources.flatMap((source) => PACKAGE_PATH.exec(source)?.[1] ?? []));
  const unlistedPaths = [...packagePaths].filter(
    (packagePath) => !SHIPPED_PACKAGE_PATHS.has(packagePath),
  );
  assert.ok(
    unlistedPaths.length === 0,
    `${platform}: scripts/licenses/shippedPackages.ts lacks ${unlistedPaths.sort().join(', ')}`,
  );
}

function checkPlatform(platform: string, files: z.infer<typeof platformFilesSchema>): void {
  const bundle = readOutput(files.bundle);
  assert.equal(
    bundle.toString('hex', 0, 8),
    HERMES_MAGIC,
    `${platform}: ${files.bundle} is not Hermes bytecode`,
  );

  const { sources } = sourceMapSchema.parse(
    JSON.parse(readOutput(`${files.bundle}.map`).toString()),
  );
  checkSources(platform, sources);

  for (const [extension, expectedPath] of Object.entries(EXPECTED_ASSETS)) {
    const [asset, ...otherAssets] = files.assets.filter(({ ext }) => ext === extension);
    assert.ok(
      asset &&
        otherAssets.length === 0 &&
        readOutput(asset.path).equals(readFileSync(expectedPath)),
      `${platform}: expected ${expectedPath} as the only .${extension} asset`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB of bytecode`,
  );
}

try {
  const filesByPlatform = exportBundles();
  for (const platform of PLATFORMS) checkPlatform(platform, filesByPlatform[platform]);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
