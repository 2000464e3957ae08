import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createBillingApp, createProviderInfo } from '../../../test/billingFixtures';
import { KeyEntrySheet } from './KeyEntrySheet';

const API_KEY = 'sk-user-secret-7f3a';

async function renderKeyEntry() {
  const app = await createBillingApp();
  app.render(<KeyEntrySheet providerId="openai" onClose={jest.fn()} />);
  return { ...app, keyField: await screen.findByLabelText('API key') };
}

async function submitKey(key: string) {
  fireEvent.changeText(screen.getByLabelText('API key'), key);
  await userEvent.press(screen.getByRole('button', { name: 'Test and save' }));
}

test('masks the key while it is entered', async () => {
  const { keyField } = await renderKeyEntry();

  expect(keyField).toHaveProp('secureTextEntry', true);
});

test('sends no request for a blank key', async () => {
  const { apiMock } = await renderKeyEntry();

  await submitKey('  ');

  expect(await screen.findByText('Paste your key here.')).toBeOnTheScreen();
  expect(apiMock.history.put).toEqual([]);
});

test('keeps a rejected key in the field, beside the reason', async () => {
  const { apiMock, keyField } = await renderKeyEntry();
  apiMock.onPut('/provider-keys/openai').reply(422, { code: 'invalid_key' });

  await submitKey(API_KEY);

  expect(await screen.findByText(/OpenAI did not accept this key/)).toBeOnTheScreen();
  expect(keyField).toHaveDisplayValue(API_KEY);
});

test('confirms a saved key', async () => {
  const { apiMock } = await renderKeyEntry();
  apiMock
    .onPut('/provider-keys/openai', { key: API_KEY, useKey: true, shouldTest: true })
    .reply(200, createProviderInfo({}).key);

  await submitKey(API_KEY);

  expect(await screen.findByText('OpenAI key saved')).toBeOnTheScreen();
});
