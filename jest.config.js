// React Native's own fetch can reach the emulators from Node; Expo's needs its native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const path = require('node:path');

const IGNORED_DIRECTORIES = ['<rootDir>/functions/lib/', '<rootDir>/dev/.data/', '<rootDir>/dist/'];

// Jest cannot require an ES module or React Native source, so these packages are transformed.
const ES_MODULE_PACKAGES = [
  '@borgar',
  '@exodus',
  '@jsfkit',
  '@noble',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fontkit',
  'htmlparser2',
  'linebreak',
  'marked',
  'nanoid',
  'nodemailer',
  'numfmt',
  'png-js',
  'restructure',
  'unicode-properties',
  'unicode-trie',
  'dfa',
  'brotli',
];
const NATIVE_SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@exodus',
  '@borgar',
  'numfmt',
  '@formatjs',
  'color',
  'standard-navigation',
];

function resolvePackageFile(packageName, filePath) {
  return path.join(__dirname, 'node_modules', packageName, filePath);
}

const FIREBASE_NODE_BUILDS = {
  '^firebase/(app|auth|firestore|functions)$': resolvePackageFile(
    'firebase',
    '$1/dist/index.cjs.js',
  ),
  '^@firebase/(app|util|component|logger|functions)$': resolvePackageFile(
    '@firebase',
    '$1/dist/index.cjs.js',
  ),
  '^@firebase/firestore$': resolvePackageFile('@firebase/firestore', 'dist/index.node.cjs.js'),
};

function defineNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    // Jest cannot resolve the `exports` of these.
    moduleNameMapper: {
      '^@borgar/zip$': resolvePackageFile('@borgar/zip', 'dist/index.js'),
      '^@jsfkit/(utils|types)$': resolvePackageFile('@jsfkit', '$1/dist/index.js'),
    },
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    transform: { '\\.(ts|mjs|js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!.*(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

function defineNativeProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: IGNORED_DIRECTORIES,
    moduleNameMapper: {
      ...FIREBASE_NODE_BUILDS,
      // The source file, which Metro picks too: the CommonJS build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$': resolvePackageFile(
        'react-native-gesture-handler',
        'src/components/ReanimatedSwipeable',
      ),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNative.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_SOURCE_PACKAGES.join('|')})`],
  };
}

function addEmulatorSetup(project) {
  const setupFiles = project.setupFilesAfterEnv ?? [];
  return {
    ...project,
    setupFilesAfterEnv: ['<rootDir>/tests/support/disableKeepAlive.ts', ...setupFiles],
  };
}

const SCREEN_TESTS = ['<rootDir>/src/**/*.test.tsx'];
const NATIVE_FLOW_TESTS = ['<rootDir>/tests/native/**/*.test.tsx'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('node', [
      '<rootDir>/{src,functions/src,dev}/**/*.test.ts',
      '<rootDir>/tests/{sync,config}/**/*.test.ts',
    ]),
    addEmulatorSetup({
      ...defineNodeProject('emulator', ['<rootDir>/tests/{rules,functions}/**/*.test.ts']),
      setupFiles: ['<rootDir>/tests/functions/support/environment.ts'],
    }),
    defineNativeProject('ios', 'ios', SCREEN_TESTS),
    defineNativeProject('android', 'android', SCREEN_TESTS),
    addEmulatorSetup(defineNativeProject('ios-emulator', 'ios', NATIVE_FLOW_TESTS)),
    addEmulatorSetup(defineNativeProject('android-emulator', 'android', NATIVE_FLOW_TESTS)),
  ],
};
