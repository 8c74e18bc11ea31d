const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that publish ES modules only, which Jest has to transform. */
const ESM_PACKAGES = [
  '@exodus/bytes',
  'd3-[a-z-]+',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'internmap',
  'p-limit',
  'uuid',
  'yocto-queue',
];

/** Name prefixes of packages that publish source for Metro to transform. */
const NATIVE_PACKAGE_PREFIXES = [
  '@expo',
  '@firebase',
  '@gorhom',
  '@react-native/(?!babel-preset)',
  '@react-native-',
  '@shopify',
  'expo',
  'firebase',
  'lucide-react-native',
  'nativewind',
  'react-native(?!-reanimated/plugin|-worklets/plugin)',
  'standard-navigation',
];

const common = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contracts/(.*)$': '<rootDir>/contracts/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dist|functions/lib|bench/node_modules)/'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...common,
    displayName,
    testMatch,
    transform: {
      '\\.(m?js|tsx?)$': [
        '@swc/jest',
        { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  };
}

function createScreenProject(displayName, { watchPlugins, ...preset }) {
  const transformedPackages = [...ESM_PACKAGES, ...NATIVE_PACKAGE_PREFIXES];
  return {
    ...preset,
    ...common,
    displayName,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyModule.ts',
      ...common.moduleNameMapper,
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpScreenTests.ts'],
    // `renderRouter` installs fake timers. Advancing them lets a test await code that yields.
    fakeTimers: { advanceTimers: true },
  };
}

module.exports = {
  // The first screen test transforms every module of the app while the cache is cold.
  testTimeout: 180_000,
  // A worker's heap grows with each test file. Releasing 2 GB takes longer than the 500 ms that
  // Jest allows a worker to exit, which it then reports as a leaked handle.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', ['**/*.test.ts', '!**/*.(emulator|browser).test.ts']),
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
    {
      ...createNodeProject('emulator', ['**/*.emulator.test.ts']),
      globalSetup: '<rootDir>/functions/testing/globalSetup.ts',
      globalTeardown: '<rootDir>/functions/testing/globalTeardown.ts',
    },
    createNodeProject('browser', ['**/*.browser.test.ts', '!**/e2e/**']),
    {
      ...createNodeProject('e2e', ['**/e2e/**/*.browser.test.ts']),
      globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
      globalTeardown: '<rootDir>/e2e/support/globalTeardown.ts',
    },
  ],
};
