import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '../content/Text';
import { ActionSheet } from './ActionSheet';
import { Sheet } from './Sheet';
import { TextInputDialog } from './TextInputDialog';
import { showToast, ToastHost } from './ToastHost';

function OpenSheet({ title, onClose = () => {}, children = null }) {
  const [isOpen, setIsOpen] = useState(true);
  function closeSheet() {
    onClose();
    setIsOpen(false);
  }
  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
      {children}
    </Sheet>
  );
}

describe('Sheet', () => {
  test('closes on the Android back button', async () => {
    render(<OpenSheet title="Model" />);

    fireEvent(screen.getByText('Model'), 'requestClose');

    await waitFor(() => expect(screen.queryByText('Model')).not.toBeOnTheScreen());
  });

  test('closes on a press outside it', async () => {
    const onClose = jest.fn();
    render(<OpenSheet title="Model" onClose={onClose} />);

    await userEvent.press(screen.getByTestId('scrim'));

    expect(onClose).toHaveBeenCalled();
  });

  test('stays open on a press outside it while the keyboard is visible', async () => {
    const onClose = jest.fn();
    render(<OpenSheet title="Memory" onClose={onClose} />);
    KeyboardController.isVisible.mockReturnValueOnce(true);

    await userEvent.press(screen.getByTestId('scrim'));

    expect(onClose).not.toHaveBeenCalled();
  });

  test('waits for an open sibling to close', async () => {
    render(
      <>
        <OpenSheet title="First" />
        <OpenSheet title="Second" />
      </>,
    );
    expect(screen.queryByText('Second')).not.toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  test('opens over the sheet that contains it', () => {
    render(
      <OpenSheet title="Outer">
        <OpenSheet title="Inner" />
      </OpenSheet>,
    );

    expect(screen.getByText('Inner')).toBeOnTheScreen();
  });

  test('closes together with the sheet that it contains', async () => {
    render(
      <OpenSheet title="Outer">
        <OpenSheet title="Inner" />
      </OpenSheet>,
    );

    fireEvent(screen.getByText('Outer'), 'requestClose');

    await waitFor(() => expect(screen.queryByText('Outer')).not.toBeOnTheScreen());
  });

  test('keeps its last content during the exit transition', () => {
    render(
      <Sheet isOpen title="Message" onClose={jest.fn()}>
        <Text>Selected message</Text>
      </Sheet>,
    );

    screen.rerender(<Sheet isOpen={false} title="" onClose={jest.fn()} />);

    expect(screen.getByText('Selected message')).toBeOnTheScreen();
  });

  test('hands a toast to the screen when it closes', async () => {
    render(
      <>
        <ToastHost />
        <OpenSheet title="Memory" onClose={() => showToast({ type: 'success', title: 'Saved' })} />
      </>,
    );

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    await waitFor(() => expect(screen.queryByText('Memory')).not.toBeOnTheScreen());

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

test('ActionSheet runs the chosen action once it has closed', async () => {
  const onPress = jest.fn(() => screen.queryByText('Message'));
  function OpenActionSheet() {
    const [isOpen, setIsOpen] = useState(true);
    const actions = [{ label: 'Share', icon: 'share', onPress }];
    return (
      <ActionSheet
        isOpen={isOpen}
        title="Message"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    );
  }
  render(<OpenActionSheet />);

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});

describe('TextInputDialog', () => {
  function renderDialog(onSubmit = jest.fn()) {
    render(
      <TextInputDialog
        isOpen
        title="Rename"
        label="Name"
        initialValue="Main"
        characterLimit={5}
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    );
  }

  async function submitText(text) {
    const onSubmit = jest.fn();
    renderDialog(onSubmit);
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    return onSubmit;
  }

  test('focuses its field only after the modal is shown', async () => {
    renderDialog();
    const field = screen.getByLabelText('Name');
    expect(field).toHaveProp('autoFocus', false);

    fireEvent(field, 'show');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });

  test('announces an error to a screen reader', async () => {
    await submitText('');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Name can’t be empty',
    );
  });

  test('submits trimmed text, counting an emoji as one character', async () => {
    expect(await submitText(' 🌿🌿🌿🌿🌿 ')).toHaveBeenCalledWith('🌿🌿🌿🌿🌿');
  });

  test.each([
    ['  ', 'Name can’t be empty'],
    ['Too long', 'Shorten this to 5 characters'],
  ])('refuses "%s" with the reason', async (text, expectedError) => {
    expect(await submitText(text)).not.toHaveBeenCalled();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
