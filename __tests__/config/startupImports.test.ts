import { buildSync, type ImportKind } from 'esbuild';

const PDF_LIBRARY = /^(pdfjs-dist|pdf-lib|@pdf-lib)(\/|$)/;

const { inputs } = buildSync({
  entryPoints: ['index.ts'],
  bundle: true,
  packages: 'external',
  loader: { '.html': 'empty', '.png': 'empty' },
  metafile: true,
  write: false,
}).metafile;

/** Returns the project files and package modules that index.ts reaches by imports of `kinds`. */
function listReachableModules(kinds: ImportKind[]): string[] {
  const modules = new Set(['index.ts']);
  for (const modulePath of modules) {
    for (const { path, kind } of inputs[modulePath]?.imports ?? []) {
      if (kinds.includes(kind)) modules.add(path);
    }
  }
  return [...modules];
}

it('evaluates neither pdf.js nor pdf-lib at start-up', () => {
  const modules = listReachableModules(['import-statement']);

  expect(modules).toContain('screens/AuditListScreen.tsx');
  expect(modules.filter((modulePath) => PDF_LIBRARY.test(modulePath))).toEqual([]);
});

it('loads both on demand', () => {
  const modules = listReachableModules(['import-statement', 'dynamic-import', 'require-call']);

  expect(modules).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^pdfjs-dist\//),
      expect.stringMatching(/^pdf-lib\//),
    ]),
  );
});
