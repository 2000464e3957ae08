import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { createConnectionMonitor } from './connectionMonitor';

jest.useFakeTimers();

function startMonitor({ isHealthy }) {
  const { network } = createFakeNativeServices();
  const checkHealth = jest.fn().mockResolvedValue(isHealthy);
  const monitor = createConnectionMonitor(checkHealth);
  monitor.subscribeToNetwork(network);
  return { ...monitor, network, checkHealth };
}

test('a device without a network is offline', () => {
  const { network, statusStore } = startMonitor({ isHealthy: true });

  network.setConnected(false);

  expect(statusStore.getState()).toBe('offline');
});

test('one failed request leaves a healthy server online', async () => {
  const { probeServer, statusStore } = startMonitor({ isHealthy: true });

  await probeServer();

  expect(statusStore.getState()).toBe('online');
});

test('a server that fails its health check is unreachable', async () => {
  const { probeServer, statusStore } = startMonitor({ isHealthy: false });

  await probeServer();

  expect(statusStore.getState()).toBe('unreachable');
});

test('an unreachable server is online again once it answers', async () => {
  const { checkHealth, probeServer, statusStore } = startMonitor({ isHealthy: false });
  await probeServer();

  checkHealth.mockResolvedValue(true);
  await jest.runOnlyPendingTimersAsync();

  expect(statusStore.getState()).toBe('online');
});
