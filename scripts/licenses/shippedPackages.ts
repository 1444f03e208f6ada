import packageJson from '@/package.json';

/** Dependencies that run only during installation. */
const INSTALL_TOOLS = ['patch-package'];

/**
 * Indirect dependencies whose JavaScript or native code is in the app.
 * `npm run check:bundles` names any bundled package that is missing here.
 */
const INDIRECT_PACKAGES = [
  '@babel/runtime',
  '@pdf-lib/standard-fonts',
  '@pdf-lib/upng',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/routers',
  'expo-modules-core',
  'pako',
  'scheduler',
];

export const SHIPPED_PACKAGE_NAMES: ReadonlySet<string> = new Set([
  ...Object.keys(packageJson.dependencies).filter((name) => !INSTALL_TOOLS.includes(name)),
  ...INDIRECT_PACKAGES,
]);

/** Works that ship inside a package under their own license. */
export const EMBEDDED_WORKS = [
  ['Inter typeface', 'OFL-1.1', '@expo-google-fonts/inter', 'LICENSE_FONT'],
  ['Adobe CMap resources', 'BSD-3-Clause', 'pdfjs-dist', 'cmaps/LICENSE'],
  ['CGATS001Compat ICC profile', 'CC0-1.0', 'pdfjs-dist', 'iccs/LICENSE'],
  ['Foxit fonts', 'BSD-3-Clause', 'pdfjs-dist', 'standard_fonts/LICENSE_FOXIT'],
  ['OpenJPEG', 'BSD-2-Clause', 'pdfjs-dist', 'wasm/LICENSE_OPENJPEG'],
  ['OpenJPEG bindings for pdf.js', 'BSD-2-Clause', 'pdfjs-dist', 'wasm/LICENSE_PDFJS_OPENJPEG'],
  ['PDFium JBIG2 decoder', 'BSD-3-Clause', 'pdfjs-dist', 'wasm/LICENSE_JBIG2'],
  ['PDFium JBIG2 bindings for pdf.js', 'Apache-2.0', 'pdfjs-dist', 'wasm/LICENSE_PDFJS_JBIG2'],
  ['qcms', 'MIT', 'pdfjs-dist', 'wasm/LICENSE_QCMS'],
  ['qcms bindings for pdf.js', 'MIT', 'pdfjs-dist', 'wasm/LICENSE_PDFJS_QCMS'],
] as const;

/** Returns "b" for "node_modules/a/node_modules/b/index.js", and null outside node_modules. */
export function parsePackageName(filePath: string): string | null {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)?.[1] ?? null;
}
