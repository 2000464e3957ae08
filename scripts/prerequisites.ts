import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

export const SERVER_DIRECTORY = path.join(import.meta.dirname, '../apps/server');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function findPython(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    exitWithError(
      `The server's Python environment was not found at ${pythonPath}. Create it with the command in README.md.`,
    );
  }
  return pythonPath;
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return (
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithError(
      `Chromium was not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`,
    )
  );
}
