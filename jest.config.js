const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];
const COMMON_OPTIONS = { roots: ['src', 'dev', 'scripts', 'test'], modulePathIgnorePatterns: ['<rootDir>/.*/dist/'] };

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/environments/phone.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
  };
}

module.exports = {
  // The first screen test of a run transforms React Native, which takes up to a minute on two cores.
  testTimeout: 120_000,
  // On two cores the default is a single process, which would keep every suite's copy of React Native in memory.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/', '<rootDir>/test/e2e/'],
      testEnvironment: '<rootDir>/test/environments/node.js',
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
