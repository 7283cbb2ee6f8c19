// Chromium and Jest provide all of these, so no test would notice their use.
const MISSING_GLOBALS = [
  'Blob',
  'Buffer',
  'DOMParser',
  'File',
  'FileReader',
  'ReadableStream',
  'TextDecoder',
  'WritableStream',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'sessionStorage',
  'structuredClone',
  'window',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};

const MISSING_METHODS = ['formatRange', 'throwIfAborted', 'toSorted'];

const message = 'Hermes or React Native does not provide it.';

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
    ...['fetch', 'WebSocket', 'XMLHttpRequest'].map(name => ({
      name,
      message: 'Use HttpClient, the only path to the backend.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Literal[regex.flags=/v/]',
      message: 'Hermes does not support the regular expression flag v.',
    },
    {
      selector: 'Property[key.name="timeZoneName"]',
      message: 'Hermes formats timeZoneName differently on each platform.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'The app targets phones; dev/ supplies the browser services.',
    },
    {
      selector: 'Property[key.name="presentation"][value.value=/modal|sheet/i]',
      message: 'On iOS a native modal covers the sheets, toasts and lock.',
    },
  ],
};

module.exports = { phoneRuntimeRules };
