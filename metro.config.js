const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { escapeRegExp } = require('es-toolkit');
const { withNativeWind } = require('nativewind/metro');

const UNSHIPPED_DIRECTORIES = [
  'bench',
  'contract/test',
  'dev',
  'e2e',
  'scripts',
  'server',
  'test',
  'test-results',
];

const blockList = UNSHIPPED_DIRECTORIES.map(
  directory =>
    new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
);

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});

module.exports = withSentryConfig(
  withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
);
