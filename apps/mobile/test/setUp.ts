import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Animations of React Native's `Animated`, such as a toast's, finish at once.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
setUpTests();
configure({ asyncUtilTimeout: 20_000 });

// The query cache notifies components from a timer, which is outside a test's own `act` calls.
notifyManager.setBatchNotifyFunction((notifyObservers) => act(notifyObservers));

// Garbage collection timers of the query cache must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => onlineManager.setOnline(true));
// The library's own cleanup first yields to timers, which then update components outside `act`.
// Importing `pure` above registers this hook before it.
afterEach(cleanupAsync);
