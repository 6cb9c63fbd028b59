// Packages that are published as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  'p-timeout',
];

const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Compiles components with React Compiler, as Metro does for the app.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The prebuilt package lacks the worklet transform.
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${GESTURE_HANDLER_SOURCE}/components/$1`,
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/{test/acceptance,lib/services}/**/*.test.{ts,tsx}']),
  ],
};
