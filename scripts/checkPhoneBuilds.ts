import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** An allow-list, so that a new directory of test code cannot slip through. */
const SHIPPED_SOURCE =
  /^(node_modules\/|src\/|contract\/src\/|(App\.tsx|app\.json|global\.css|index\.js|__\w+__)$)/;

const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function runReactNative(...args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(
    path.join(ROOT_DIRECTORY, 'node_modules', packageName),
  ).some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = libraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedLibraries, [], `Not autolinked on ${platform}`);
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  assert.ok(existsSync(outputPath), `Codegen wrote nothing for ${platform}`);
  console.log(`${platform}: codegen succeeds`);
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    // As in the Gradle and Xcode builds, where Hermes compiles the result.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)),
  );
  assert.ok(modulePaths.includes('App.tsx'), 'The source map lacks App.tsx');
  assert.deepEqual(
    modulePaths.filter(modulePath => !SHIPPED_SOURCE.test(modulePath)),
    [],
    `The ${platform} bundle holds modules that must not ship`,
  );
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/ or test/`,
  );
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  execFileSync(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${platform}: Hermes compiles the bundle`);
}

function checkPhoneBuilds(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'siegelpost-'));
  try {
    checkAutolinking();
    // In sequence, because NativeWind's generated files would collide.
    for (const platform of PLATFORMS) {
      const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
      checkCodegen(platform, outputDirectory);
      checkBundle(platform, bundlePath);
      checkBytecode(platform, bundlePath);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkPhoneBuilds();
