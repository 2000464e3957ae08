import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { mountOnFirstOpen } from './mountOnFirstOpen';

const Overlay = mountOnFirstOpen(({ isOpen }: { isOpen: boolean }) => (
  <Text>{isOpen ? 'Open' : 'Closed'}</Text>
));

test('a component that has never opened is not mounted', () => {
  render(<Overlay isOpen={false} />);

  expect(screen.toJSON()).toBeNull();
});

test('a component mounts when it opens', () => {
  render(<Overlay isOpen={false} />);

  screen.rerender(<Overlay isOpen />);

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a component stays mounted after it closes', () => {
  render(<Overlay isOpen />);

  screen.rerender(<Overlay isOpen={false} />);

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});
