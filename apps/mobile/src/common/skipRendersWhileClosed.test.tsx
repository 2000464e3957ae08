import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { skipRendersWhileClosed } from './skipRendersWhileClosed';

const Sheet = skipRendersWhileClosed(({ title }: { isOpen: boolean; title: string }) => (
  <Text>{title}</Text>
));

test('renders nothing before it first opens', () => {
  render(<Sheet isOpen={false} title="Old" />);

  expect(screen.queryByText('Old')).not.toBeOnTheScreen();
});

test('ignores new props while it stays closed', () => {
  render(<Sheet isOpen title="Old" />);
  screen.rerender(<Sheet isOpen={false} title="Old" />);

  screen.rerender(<Sheet isOpen={false} title="New" />);

  expect(screen.getByText('Old')).toBeOnTheScreen();
});

test.each([
  ['renders new props when it opens', false, true],
  ['renders new props while it stays open', true, true],
  ['renders new props when it closes', true, false],
])('%s', (_, wasOpen, isOpen) => {
  render(<Sheet isOpen={wasOpen} title="Old" />);

  screen.rerender(<Sheet isOpen={isOpen} title="New" />);

  expect(screen.getByText('New')).toBeOnTheScreen();
});
