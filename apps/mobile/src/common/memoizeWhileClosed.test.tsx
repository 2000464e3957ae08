import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { memoizeWhileClosed } from './memoizeWhileClosed';

const Sheet = memoizeWhileClosed(({ title }: { isOpen: boolean; title: string }) => (
  <Text>{title}</Text>
));

test.each([
  ['ignores new props while it stays closed', false, false, 'Old'],
  ['renders new props when it opens', false, true, 'New'],
  ['renders new props while it stays open', true, true, 'New'],
  ['renders new props when it closes', true, false, 'New'],
])('%s', (_, wasOpen, isOpen, expectedTitle) => {
  render(<Sheet isOpen={wasOpen} title="Old" />);

  screen.rerender(<Sheet isOpen={isOpen} title="New" />);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
