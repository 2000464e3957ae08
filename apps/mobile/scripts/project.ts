import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(__dirname, '..');

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function readAppFile(relativePath: string): string {
  return readFileSync(path.resolve(APP_DIRECTORY, relativePath), 'utf8');
}

/** Unlike `require.resolve`, also finds paths that the package does not export. */
export function resolvePackagePath(packageName: string, relativePath = ''): string {
  const packageDirectory = module.paths
    .map((directory) => path.join(directory, packageName))
    .find(existsSync);
  if (packageDirectory === undefined) {
    throw new Error(`Package ${packageName} is not installed. Run npm ci.`);
  }
  return path.join(packageDirectory, relativePath);
}

/** Runs `command` in the app's directory and returns its standard output. */
export async function runCommand(command: string, args: string[]): Promise<string> {
  const options = { cwd: APP_DIRECTORY, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(command, args, options);
  return stdout;
}

export function runReactNativeScript(script: string, args: string[]): Promise<string> {
  return runCommand(process.execPath, [resolvePackagePath('react-native', script), ...args]);
}
