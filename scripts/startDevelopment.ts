import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { findPython, SERVER_DIRECTORY } from './prerequisites';
import { runServerCommand } from './serverCommand';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

// Runs first, so that the error for a missing service is the only output.
runServerCommand(['-m', 'dev.startup']);

const python = `"${findPython()}"`;

const { result } = concurrently(
  [
    { name: 'api', command: `${python} -m dev.api`, cwd: SERVER_DIRECTORY },
    { name: 'worker', command: `${python} -m dev.worker`, cwd: SERVER_DIRECTORY },
    { name: 'metro', command: 'react-native start --no-interactive', cwd: 'apps/mobile' },
    { name: 'preview', command: 'npm run -s preview' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

await result.catch(() => {
  process.exitCode = 1;
});
