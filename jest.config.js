// A zone with daylight saving time, so that local-time assertions are reproducible.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['app', 'src', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`),
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro resolves this entry point to its source. The compiled build has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/services/device/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first render in a worker transforms React Native, which is slow on a cold cache.
  testTimeout: 180_000,
  // By default a 2-core machine runs every file in one process, whose heap grows with each of them.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/src/services/device/**'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
