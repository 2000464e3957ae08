import { render, screen, userEvent } from '@testing-library/react-native';

import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

jest.mock('./Touchable', () => ({
  Touchable: jest.fn(jest.requireActual('./Touchable').Touchable),
}));

const PROPS = { icon: 'close', label: 'Close' } as const;

test('a press calls the latest onPress', async () => {
  const onPress = jest.fn();
  render(<IconButton {...PROPS} onPress={jest.fn()} />);
  screen.rerender(<IconButton {...PROPS} onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a new onPress does not render the button again', () => {
  render(<IconButton {...PROPS} onPress={jest.fn()} />);
  jest.mocked(Touchable).mockClear();

  screen.rerender(<IconButton {...PROPS} onPress={jest.fn()} />);

  expect(Touchable).not.toHaveBeenCalled();
});
