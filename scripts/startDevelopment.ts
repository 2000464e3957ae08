import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';

import { findPython, SERVER_DIRECTORY } from './prerequisites';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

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
