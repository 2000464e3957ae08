import { TextInput } from '@branchlight/design';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, View } from 'react-native';

import { createTestApp } from '../../test/createTestApp';
import { DictationButton } from './DictationButton';
import { DictationStatus } from './DictationStatus';
import { useDictation } from './useDictation';

const SETTINGS_HINT = 'Enable microphone in Settings';
const Stack = createNativeStackNavigator();

function TestComposer() {
  const [text, setText] = useState('');
  const dictation = useDictation({ text, onChangeText: setText });
  return (
    <>
      <DictationStatus dictation={dictation} />
      <TextInput aria-label="Message" value={text} onChangeText={setText} />
      <DictationButton dictation={dictation} isDisabled={false} />
    </>
  );
}

async function renderComposer() {
  const app = await createTestApp();
  AppState.addEventListener.mockClear();
  app.render(
    <Stack.Navigator>
      <Stack.Screen name="Composer" component={TestComposer} />
      <Stack.Screen name="Other" component={View} />
    </Stack.Navigator>,
  );
  return { ...app.services, navigation: app.navigation };
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(appState)));
}

function getInput() {
  return screen.getByLabelText('Message');
}

/** Presses the microphone, and returns a function that answers the permission prompt. */
async function openPermissionPrompt(speech) {
  let resolvePermission;
  speech.requestPermission.mockReturnValue(new Promise((resolve) => (resolvePermission = resolve)));
  await pressButton('Dictate');
  return (permission) => act(async () => resolvePermission(permission));
}

describe('recording', () => {
  test('replaces each partial transcript after the typed text', async () => {
    const { speech } = await renderComposer();
    fireEvent.changeText(getInput(), 'Question:');
    await pressButton('Dictate');

    act(() => speech.emitTranscript('witch'));
    act(() => speech.emitTranscript('which one'));

    expect(getInput()).toHaveDisplayValue('Question: which one');
  });

  test('shows that it is listening until it is finished', async () => {
    await renderComposer();
    await pressButton('Dictate');
    expect(screen.getByText('Listening…')).toBeOnTheScreen();

    await pressButton('Finish dictating');

    expect(screen.queryByText('Listening…')).toBeNull();
  });

  test('does not overwrite what the user types meanwhile', async () => {
    const { speech } = await renderComposer();
    await pressButton('Dictate');

    fireEvent.changeText(getInput(), 'Typed');
    act(() => speech.emitTranscript('spoken'));

    expect(getInput()).toHaveDisplayValue('Typed');
  });

  test('stops when the app goes to the background', async () => {
    const { speech } = await renderComposer();
    await pressButton('Dictate');

    await changeAppState('background');

    expect(speech.isRecording()).toBe(false);
  });

  test('stops when another screen opens', async () => {
    const { speech, navigation } = await renderComposer();
    await pressButton('Dictate');

    act(() => navigation.navigate('Other'));

    expect(speech.isRecording()).toBe(false);
  });

  test('reports a failure and keeps the dictated text', async () => {
    const { speech } = await renderComposer();
    await pressButton('Dictate');
    act(() => speech.emitTranscript('so far'));

    act(() => speech.emitError('failed'));

    expect(await screen.findByText('Dictation stopped')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('so far');
  });
});

describe('permission', () => {
  test('is not requested before the first use', async () => {
    const { speech } = await renderComposer();

    expect(speech.requestPermission).not.toHaveBeenCalled();
  });

  test('a denial shows the hint and records nothing', async () => {
    const { speech } = await renderComposer();
    speech.requestPermission.mockResolvedValue('denied');

    await pressButton('Dictate');

    expect(screen.getByText(SETTINGS_HINT)).toBeOnTheScreen();
    expect(speech.startSession).not.toHaveBeenCalled();
  });

  test('the hint opens Settings', async () => {
    const { speech, links } = await renderComposer();
    speech.requestPermission.mockResolvedValue('denied');
    await pressButton('Dictate');

    await pressButton(SETTINGS_HINT);

    expect(links.openAppSettings).toHaveBeenCalled();
  });

  test('the hint disappears after a grant in Settings', async () => {
    const { speech } = await renderComposer();
    speech.requestPermission.mockResolvedValue('denied');
    await pressButton('Dictate');

    speech.checkPermission.mockResolvedValue('granted');
    await changeAppState('active');

    expect(screen.queryByText(SETTINGS_HINT)).toBeNull();
  });

  test('recording starts although the prompt sent the app to the background', async () => {
    const { speech } = await renderComposer();
    const answerPrompt = await openPermissionPrompt(speech);

    await changeAppState('background');
    await answerPrompt('granted');

    expect(speech.isRecording()).toBe(true);
  });

  test('a grant that arrives after leaving the screen records nothing', async () => {
    const { speech, navigation } = await renderComposer();
    const answerPrompt = await openPermissionPrompt(speech);

    act(() => navigation.navigate('Other'));
    await answerPrompt('granted');

    expect(speech.startSession).not.toHaveBeenCalled();
  });
});
