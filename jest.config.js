const { availableParallelism } = require('node:os');

/** Keeps the backend tests below PostgreSQL's default `max_connections`. */
const MAX_WORKER_COUNT = 6;

/** Jest runs CommonJS, so it must compile uuid and pdfkit's dependencies. */
const ES_MODULE_PACKAGES = [
  '@noble',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'png-js',
  'unicode-properties',
  'unicode-trie',
  'uuid',
];

/** Prefixes of the packages that React Native resolves to uncompiled code. */
const REACT_NATIVE_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'nativewind',
  'react-freeze',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function ignoreAllPackagesExcept(packagePrefixes) {
  return [`/node_modules/(?!${packagePrefixes.join('|')})`];
}

const nodeConfig = {
  testEnvironment: 'node',
  transform: {
    '\\.(js|ts|tsx)$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [require.resolve('./test/support/transformImportMeta')],
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ignoreAllPackagesExcept(ES_MODULE_PACKAGES),
};

module.exports = {
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{test/core,contract/test}/**/*.test.ts'],
    },
    {
      ...nodeConfig,
      displayName: 'backend',
      globalSetup: '<rootDir>/test/support/requireDatabase.ts',
      testMatch: [
        '<rootDir>/{server/test,test/contract,test/property}/**/*.test.ts',
      ],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{ts,tsx}'],
      resolver: '<rootDir>/test/support/resolveLikeMetro.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpRendering.ts'],
      transform: {
        '\\.(mjs|jsx)$': 'babel-jest',
        '\\.(css|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer',
      },
      transformIgnorePatterns: ignoreAllPackagesExcept([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
