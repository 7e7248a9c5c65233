// Expo's own fetch is a silent stub under jest. With this set, tests reach their server through Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// jest-expo looks for the Babel and Expo configuration in the working directory.
process.chdir(__dirname);

const publishedAsSource = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeModules.ts', '<rootDir>/test/setUp.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${publishedAsSource.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/startServers.mjs',
  globalTeardown: '<rootDir>/test/stopServers.mjs',
  maxWorkers: 2,
  testTimeout: 90_000,
};
