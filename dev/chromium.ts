import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const MISSING_CHROMIUM_MESSAGE = [
  `Chromium was not found ${
    process.env.CHROMIUM_PATH
      ? `at CHROMIUM_PATH=${process.env.CHROMIUM_PATH}`
      : 'on PATH'
  }.`,
  'Install your system\'s package "chromium" or Google Chrome, or name the executable:',
  '  export CHROMIUM_PATH=/path/to/chromium',
].join('\n');

function listCandidatePaths(): string[] {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    return [CHROMIUM_PATH];
  }
  const searchPaths = PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  return [...searchPaths, ...MACOS_PATHS];
}

export function findChromium(): string | undefined {
  return listCandidatePaths().find(existsSync);
}
