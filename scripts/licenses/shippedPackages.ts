import packageJson from '@/package.json';

/** Dependencies that run only during installation. */
const INSTALL_TOOLS = ['patch-package'];

/**
 * Indirect dependencies whose JavaScript or native code is in the app, by path under node_modules.
 * `npm run check:bundles` names any bundled package that is missing here.
 */
const INDIRECT_PACKAGES = [
  '@babel/runtime',
  '@expo/devtools',
  '@expo/dom-webview',
  '@expo/log-box',
  '@pdf-lib/standard-fonts',
  '@pdf-lib/upng',
  '@react-native/assets-registry',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/routers',
  '@tanstack/query-core',
  '@ungap/structured-clone',
  'abort-controller',
  'await-lock',
  'color',
  'color-convert',
  'color-name',
  'color-string',
  'escape-string-regexp',
  'event-target-shim',
  'expo-constants',
  'expo-font',
  'expo-modules-core',
  'expo-modules-jsi',
  'fast-base64-decode',
  'fast-deep-equal',
  'flow-enums-runtime',
  'hoist-non-react-statics',
  'hoist-non-react-statics/node_modules/react-is',
  'invariant',
  'memoize-one',
  'metro/node_modules/metro-runtime',
  'nanoid',
  'nullthrows',
  'pako',
  'pdf-lib/node_modules/tslib',
  'promise',
  'react-freeze',
  'react-is',
  'react-native-is-edge-to-edge',
  'react-native-reanimated/node_modules/semver',
  'regenerator-runtime',
  'scheduler',
  'simple-swizzle',
  'simple-swizzle/node_modules/is-arrayish',
  'stacktrace-parser',
  'tslib',
  'use-latest-callback',
  'warn-once',
  'whatwg-fetch',
  'whatwg-url-minimum',
];

export const SHIPPED_PACKAGE_PATHS: ReadonlySet<string> = new Set([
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
