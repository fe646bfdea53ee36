const UNTRANSPILED_PACKAGES = [
  'react-native',
  'react-native-(drawer-layout|reanimated|worklets)',
  'react-native-safe-area-context/jest',
  'react-native-gesture-handler/(src|lib/module)',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'double-metaphone',
  'd3-[^/]+',
  'internmap',
  'uuid',
];

const sharedConfig = {
  transform: { '\\.(mjs|js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60000,
  // The default leaves one of two cores idle.
  maxWorkers: 2,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{atc,dev,native,services}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/setup/propertyTests.js'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'react-native',
      testMatch: [
        '<rootDir>/test/{app,components,context,hooks,screens,utils}/**/*.test.js',
      ],
      setupFiles: [
        '<rootDir>/test/setup/propertyTests.js',
        '<rootDir>/test/setup/nativeModules.js',
      ],
    },
  ],
};
