// Builds each platform's release bundle from the production entry and compiles it to Hermes
// bytecode, as Gradle and Xcode do. It needs neither platform's SDK.
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  PLATFORMS,
  readAppFile,
  resolvePackagePath,
  runCommand,
  runReactNativeScript,
  type Platform,
} from './project';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist/native');

const HERMESC_PATH = resolvePackagePath(
  'hermes-compiler',
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

const DEVELOPMENT_MODULE_PATTERN = /\/apps\/mobile\/(dev|test)\/|\.test\.tsx?$/;

async function buildBundle(platform: Platform): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(readAppFile(sourceMapPath)) as { sources: string[] };
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains:\n${developmentModules.join('\n')}`);
  }

  await runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMebibytes = (statSync(bytecodePath).size / 2 ** 20).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${sizeMebibytes} MiB of Hermes bytecode`);
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of PLATFORMS) {
    console.log(`${platform}: bundling index.js`);
    await buildBundle(platform);
  }
}

void main();
