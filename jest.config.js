const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  'uuid',
  'uqr',
];

// expo-router's renderRouter always turns fake timers on, but these tests wait for a real server.
// Listing hrtime too would make Jest fake every timer again.
// prettier-ignore
const REAL_TIMER_APIS = [
  'Date', 'nextTick', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame',
  'requestIdleCallback', 'cancelIdleCallback', 'setImmediate', 'clearImmediate', 'setInterval', 'clearInterval',
  'setTimeout', 'clearTimeout',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)', '<rootDir>/test/acceptance/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/support/jest/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/configureTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    fakeTimers: { doNotFake: REAL_TIMER_APIS },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The build that the presets resolve needs XMLHttpRequest, which Node lacks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // Metro bundles this package from its source too. Its CommonJS build has worklets that cannot be compiled.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // expo-router's testing library would replace Reanimated with a mock that lacks functions we use.
      '^react-native-reanimated/mock$': '<rootDir>/test/support/jest/realReanimated.js',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map(createProject),
};
