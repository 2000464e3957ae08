import { readdirSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { PLATFORMS, resolvePackagePath, runReactNativeScript, type Platform } from '../project';

interface CliConfig {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Checks that the CLI finds both projects, and links every dependency that has native code. */
export async function checkAutolinking(): Promise<string[]> {
  const config = JSON.parse(await runReactNativeScript('cli.js', ['config'])) as CliConfig;
  const nativePackages = Object.keys(dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasNativeCode(packageName),
  );

  return PLATFORMS.flatMap((platform) => {
    if (!config.project[platform]) {
      return [`The React Native CLI finds no ${platform} project`];
    }
    return nativePackages
      .filter((packageName) => !config.dependencies[packageName]?.platforms[platform])
      .map((packageName) => `${packageName} is not linked on ${platform}`);
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(resolvePackagePath(packageName)).some((name) => name.endsWith('.podspec'));
}
