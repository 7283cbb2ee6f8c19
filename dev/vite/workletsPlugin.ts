import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

import { PROJECT_DIRECTORY } from '../paths';

const WORKLET_LIBRARIES =
  'react-native-(reanimated|worklets|gesture-handler)|@gorhom/bottom-sheet';
const CACHE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/.cache/preview-worklets',
);

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
    presets: ['@babel/preset-typescript'],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Concurrent builds share the cache, so no entry may be read half-written. */
async function writeAtomically(filePath: string, text: string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, text);
  await rename(temporaryPath, filePath);
}

/** Runs the worklets Babel plugin, as Metro does, and caches its output. */
export function createWorkletsPlugin(): Plugin {
  const toolchainHash = createHash('sha256')
    .update(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')))
    .update(readFileSync(__filename));

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          exclude: new RegExp(`/node_modules/(?!(${WORKLET_LIBRARIES})/)`),
        },
        code: new RegExp(`worklet|useAnimated|useDerived|${WORKLET_LIBRARIES}`),
      },
      async handler(code, id) {
        const cacheKey = toolchainHash.copy().update(id).update(code);
        const cachePath = path.join(CACHE_DIRECTORY, cacheKey.digest('hex'));
        if (!existsSync(cachePath)) {
          await writeAtomically(cachePath, await transformWorklets(code, id));
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}
