import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HorizontalScroller } from './HorizontalScroller';

const VIEWPORT_WIDTH = 300;

function renderScroller() {
  const onRender = jest.fn();
  render(
    <Profiler id="scroller" onRender={onRender}>
      <HorizontalScroller>
        <Text>Content</Text>
      </HorizontalScroller>
    </Profiler>,
    { wrapper: GestureHandlerRootView },
  );
  return onRender;
}

function resizeContent(width: number, height = 20) {
  const content = screen.getByText('Content');
  fireEvent(content, 'layout', { nativeEvent: { layout: { width: VIEWPORT_WIDTH, height } } });
  fireEvent(content, 'contentSizeChange', width, height);
}

function isScrollEnabled() {
  return screen.UNSAFE_getByType(ScrollView).props.scrollEnabled;
}

test('content that is wider than the viewport scrolls', () => {
  renderScroller();

  resizeContent(500);

  expect(isScrollEnabled()).toBe(true);
});

test('content that fits again stops scrolling', () => {
  renderScroller();
  resizeContent(500);

  resizeContent(VIEWPORT_WIDTH);

  expect(isScrollEnabled()).toBe(false);
});

test('overflowing content that only grows taller causes no render', () => {
  const onRender = renderScroller();
  resizeContent(500, 20);
  onRender.mockClear();

  resizeContent(500, 40);

  expect(onRender).not.toHaveBeenCalled();
});
