const preset = require('jest-expo/jest-preset');

/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native(-[^/]+)?',
  'expo[^/]*',
  '@expo(-google-fonts)?',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'pdfjs-dist',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro loads the source too. The compiled build's callbacks are not recognized as worklets.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: ['<rootDir>/test/setupNativeMocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.ts'],
  // The first run transforms pdf.js, which takes about 30 s.
  testTimeout: 120_000,
};
