import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CoveringScreenCountContext } from './CoveringScreenCountProvider';
import { DeferredWhileCovered } from './DeferredWhileCovered';

jest.useFakeTimers();

function createScreen(text: string, coveringScreenCount: number) {
  return (
    <CoveringScreenCountContext value={coveringScreenCount}>
      <DeferredWhileCovered>
        <Text>{text}</Text>
      </DeferredWhileCovered>
    </CoveringScreenCountContext>
  );
}

function changeContent(coveringScreenCount: number) {
  render(createScreen('Old', coveringScreenCount));
  screen.rerender(createScreen('New', coveringScreenCount));
}

test('the top screen renders a change at once', () => {
  changeContent(0);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('the screen below it does not render a change at once', () => {
  changeContent(1);

  expect(screen.getByText('Old')).toBeOnTheScreen();
});

test('the screen below it renders a change when the thread is idle', () => {
  changeContent(1);

  act(() => jest.runAllTimers());

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a deeper screen does not render a change when the thread is idle', () => {
  changeContent(2);

  act(() => jest.runAllTimers());

  expect(screen.getByText('Old')).toBeOnTheScreen();
});

test('a deeper screen is current as soon as it is the top screen', () => {
  changeContent(2);

  screen.rerender(createScreen('New', 0));

  expect(screen.getByText('New')).toBeOnTheScreen();
});
