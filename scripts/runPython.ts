// Runs the server's Python interpreter in apps/server with this script's arguments.
import { spawnSync } from 'node:child_process';

import { findPython, SERVER_DIRECTORY } from './prerequisites';

const { status } = spawnSync(findPython(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
