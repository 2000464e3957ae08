import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { findPython, SERVER_DIRECTORY } from '../../scripts/prerequisites';
import { test as baseTest, expect } from './fixtures';

const SERVER_START_TIMEOUT_MS = 90_000;

/** Runs a test against its own API, whose real provider adapters call loopback providers. */
export const test = baseTest.extend({
  apiPort: async ({ request }, use) => {
    const port = await getPort();
    const server = spawn(
      findPython(),
      ['-m', 'test.e2e_server', '--port', String(port), '--loopback-providers'],
      { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
    );
    const serverExit = once(server, 'exit');
    try {
      await expect(() =>
        request.get(`http://127.0.0.1:${port}/health`, { failOnStatusCode: true }),
      ).toPass({ timeout: SERVER_START_TIMEOUT_MS });
      await use(port);
    } finally {
      server.kill();
      await serverExit;
    }
  },
});
