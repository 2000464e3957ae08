import { format } from 'node:util';

import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// React Native defines these globals, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);
globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);

// Garbage collection timers of the query cache must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// A test that expects an error or a warning replaces the method with `jest.spyOn`.
const consoleMessages: string[] = [];
for (const methodName of ['error', 'warn'] as const) {
  console[methodName] = (...values: unknown[]) => {
    consoleMessages.push(String(new Error(format(...values)).stack));
  };
}

beforeEach(() => onlineManager.setOnline(true));
// The library's own cleanup first yields to timers, which then update components outside `act`.
// Importing `pure` above registers this hook before it.
afterEach(cleanupAsync);
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
