import { runWhenIdle } from './runWhenIdle';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function setIdleDelay(delayMs: number) {
  jest
    .spyOn(globalThis, 'requestIdleCallback')
    .mockImplementation((callback) => setTimeout(callback, delayMs));
  jest.spyOn(globalThis, 'cancelIdleCallback').mockImplementation(clearTimeout);
}

test('the callback runs after the timeout if the thread stays busy', () => {
  const callback = jest.fn();
  setIdleDelay(60_000);

  runWhenIdle(callback);
  jest.advanceTimersByTime(300);

  expect(callback).toHaveBeenCalled();
});

test.each([0, 60_000])('the callback runs once if the thread is idle after %i ms', (delayMs) => {
  const callback = jest.fn();
  setIdleDelay(delayMs);

  runWhenIdle(callback);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});
