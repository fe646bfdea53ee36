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
  // Unbounded, a worker's heap reaches 1 GB, and freeing it takes longer than
  // the 500 ms that Jest allows a worker to exit.
  workerIdleMemoryLimit: '500MB',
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
        '<rootDir>/test/{app,components,context,hooks,screens}/**/*.test.js',
      ],
      setupFiles: [
        '<rootDir>/test/setup/propertyTests.js',
        '<rootDir>/test/setup/nativeModules.js',
      ],
    },
  ],
};
