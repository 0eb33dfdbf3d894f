const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testEnvironment: '<rootDir>/test/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^(assets|dev|src|test)/(.*)$': '<rootDir>/$1/$2',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    // FlashList ships ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('|expo|', '|expo|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A worker retains the modules of each test file that it has run.
  workerIdleMemoryLimit: '1GB',
};
