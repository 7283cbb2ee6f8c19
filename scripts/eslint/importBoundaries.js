const { readdirSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** A layer imports only from itself and from the layers after it. */
const APP_LAYERS = [
  ['src/routes'],
  ['src/containers'],
  ['src/components', 'src/hooks'],
  ['src/styles', 'src/i18n'],
  ['src/reducers'],
  ['src/core'],
  ['src/native'],
  ['src/device', 'src/models'],
  ['src/constants'],
];

const NATIVE_MODULE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-pdf',
  'react-native-quick-*',
  'react-native-share',
  'react-native-vision-camera',
];

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run from routes down to models, never up.',
}));

const containerZones = readdirSync(`${ROOT_DIRECTORY}/src/containers`).map(
  area => ({
    target: `src/containers/${area}`,
    from: 'src/containers',
    except: [area],
    message: 'Move what two areas use to components/ or hooks/.',
  }),
);

const packageZones = [
  {
    target: ['App.tsx', 'index.js', 'src', 'contract/src', 'server/src'],
    from: [
      'bench',
      'dev',
      'e2e',
      'scripts',
      'test',
      'contract/test',
      'server/test',
    ],
    message: 'Shipped code does not import development or test code.',
  },
  {
    target: ['App.tsx', 'dev', ...APP_LAYERS.flat()].filter(
      target => target !== 'src/native',
    ),
    from: 'src/native',
    message:
      'Only index.js imports src/native; use an interface of src/device.',
  },
  {
    target: ['server/src', 'contract/src'],
    from: 'src',
    message: 'App and server share only @siegelpost/contract.',
  },
  {
    target: ['App.tsx', 'src', 'contract/src'],
    from: 'server',
    message: 'App and server share only @siegelpost/contract.',
  },
];

const overlayImports = {
  name: 'react-native',
  importNames: ['ActionSheetIOS', 'Alert', 'Modal'],
  message: 'It would appear above the lock screen; use components/sheets.',
};

const nodeImports = {
  group: ['node:*'],
  message: 'A phone has no Node.js built-ins.',
};

const nativeModuleImports = {
  group: NATIVE_MODULE_LIBRARIES,
  message: 'Only src/native imports it; use an interface of src/device.',
};

const userInterfaceImports = {
  group: ['react', 'react-*', '@react-*/*', '@reduxjs/*'],
  message: 'The core and the contract depend on neither React nor Redux.',
};

function restrictPackages(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { paths: [overlayImports], patterns }],
    },
  };
}

const importBoundaryConfigs = [
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: ROOT_DIRECTORY,
          zones: [...layerZones, ...containerZones, ...packageZones],
        },
      ],
    },
  },
  restrictPackages(['App.tsx', 'src/**'], [nodeImports, nativeModuleImports]),
  restrictPackages(['src/native/**'], [nodeImports]),
  restrictPackages(
    ['src/core/**', 'contract/src/**'],
    [nodeImports, nativeModuleImports, userInterfaceImports],
  ),
];

module.exports = { importBoundaryConfigs };
