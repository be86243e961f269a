const reactNativeProject = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|@gorhom|@sayem314|@dr.pogodin|standard-navigation))',
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { displayName: 'unit', testMatch: ['<rootDir>/test/{domain,database,project}/**/*.test.ts'] },
    {
      ...reactNativeProject,
      displayName: 'native',
      testMatch: ['<rootDir>/test/{screens,services,platform}/**/*.test.{ts,tsx}'],
    },
    {
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.mjs',
      globalTeardown: '<rootDir>/test/e2e/support/globalTeardown.mjs',
      setupFilesAfterEnv: ['<rootDir>/test/e2e/support/setUpBrowser.ts'],
      // Syntax is not lowered, because a function passed to `page.evaluate` cannot use Babel's helpers.
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
  ],
};
