import path from 'node:path';

import tailwindcss from 'tailwindcss';
import type { InlineConfig } from 'vite';

import { PROJECT_DIRECTORY } from '../paths';
import { createWorkletsPlugin } from './workletsPlugin';

const BROWSER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');

// The rendering libraries bring their own `.web.js` files; the app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    mode,
    root: BROWSER_DIRECTORY,
    appType: 'mpa',
    logLevel: 'warn',
    // pdf.js fetches the decoders for scanned pages by their file names.
    publicDir: path.join(PROJECT_DIRECTORY, 'node_modules/pdfjs-dist/wasm'),
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: {
      postcss: {
        plugins: [
          tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js')),
        ],
      },
    },
    plugins: [createWorkletsPlugin()],
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      // Keeps the stack traces of failed flows readable.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(page =>
          path.join(BROWSER_DIRECTORY, page),
        ),
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
}
