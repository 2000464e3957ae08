import { spawnSync } from 'node:child_process';

import { findPython, SERVER_DIRECTORY } from './prerequisites';

/** Runs the server's Python interpreter in apps/server, and exits this process if it fails. */
export function runServerCommand(pythonArguments: string[]): void {
  const { status } = spawnSync(findPython(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
