/** Bundles the renderer page, pdf.js and its resources into one HTML file. Runs on install. */
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ENTRY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'services/rendering/inPage');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/renderer.html');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));

const RESOURCE_PATTERNS_BY_DIRECTORY = {
  cmaps: /\.bcmap$/,
  iccs: /\.icc$/,
  // The .ttf fonts are under the GPL. Without them, pdf.js uses the system sans-serif font.
  standard_fonts: /\.pfb$/,
  wasm: /^(jbig2|openjpeg|qcms_bg)\.wasm$/,
};

function readResources(): Record<string, string> {
  const resourcePaths = Object.entries(RESOURCE_PATTERNS_BY_DIRECTORY).flatMap(
    ([directory, pattern]) =>
      readdirSync(path.join(PDFJS_DIRECTORY, directory))
        .filter((name) => pattern.test(name))
        .map((name) => `${directory}/${name}`),
  );
  return Object.fromEntries(
    resourcePaths.map((name) => [name, readFileSync(path.join(PDFJS_DIRECTORY, name), 'base64')]),
  );
}

function bundleScript(entryName: string, define: Record<string, string>): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(ENTRY_DIRECTORY, entryName)],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    define,
    logLevel: 'error',
  });
  return outputFiles.map(({ text }) => text).join('');
}

const workerSource = bundleScript('workerEntry.ts', {
  BUNDLED_RESOURCES: JSON.stringify(readResources()),
});
const pageSource = bundleScript('pageEntry.ts', { WORKER_SOURCE: JSON.stringify(workerSource) });
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(pageSource).digest('base64')}' 'wasm-unsafe-eval'`,
  'worker-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<title>Page renderer</title>
<body><script>${pageSource}</script></body>
</html>
`,
);
