const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PURE = '<rootDir>/src/(astro|formats|helpers)/';

const common = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testRegex: '\\.test\\.tsx?$',
  moduleNameMapper: {
    '^satellite\\.js$': '<rootDir>/node_modules/satellite.js/dist/index.js',
    '\\.css$': '<rootDir>/test/empty-module.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(satellite\\.js|@shopify|nativewind|'),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'pure',
      roots: ['astro', 'formats', 'helpers'].map(
        (layer) => `<rootDir>/src/${layer}`,
      ),
      setupFiles: ['./test/seed-properties.js'],
    },
    {
      ...common,
      displayName: 'app',
      preset: 'jest-expo',
      testPathIgnorePatterns: [PURE],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '\\.bin$':
          require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
      },
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        'react-native-gesture-handler/jestSetup',
        './test/seed-properties.js',
        './test/native-mocks.js',
      ],
    },
  ],
};
