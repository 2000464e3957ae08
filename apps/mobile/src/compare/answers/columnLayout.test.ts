import { calculateColumnLayout } from './columnLayout';

test.each([
  { viewportWidth: 240, columnCount: 2, expectedCount: 1 },
  { viewportWidth: 390, columnCount: 3, expectedCount: 1 },
  { viewportWidth: 820, columnCount: 2, expectedCount: 2 },
  { viewportWidth: 820, columnCount: 4, expectedCount: 3 },
  { viewportWidth: 1180, columnCount: 4, expectedCount: 4 },
])(
  'shows $expectedCount of $columnCount columns in $viewportWidth pt',
  ({ viewportWidth, columnCount, expectedCount }) => {
    expect(calculateColumnLayout(viewportWidth, columnCount).visibleCount).toBe(expectedCount);
  },
);
