import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createBillingApp, createProviderInfo } from '../../../test/billingFixtures';
import type { ProviderInfo } from '../../api/schema';
import { ProviderList } from './ProviderList';

async function renderProvider(provider: ProviderInfo) {
  const app = await createBillingApp();
  app.server.providers = [provider];
  app.render(<ProviderList />);
  await screen.findByText('OpenAI');
  return app;
}

test('restores the payment mode when the change fails', async () => {
  const { apiMock } = await renderProvider(createProviderInfo({ useKey: true }));
  apiMock.onPatch('/provider-keys/openai').reply(500, { code: 'internal_error' });

  await userEvent.press(screen.getByRole('radio', { name: 'Credits' }));

  await screen.findByText('Something went wrong. Try again.');
  await waitFor(() => expect(screen.getByRole('radio', { name: 'My key' })).toBeChecked());
});

test('does not offer credits for a provider that accepts none', async () => {
  await renderProvider({ ...createProviderInfo({}), acceptsCredits: false });

  expect(screen.queryByRole('radio', { name: 'Credits' })).not.toBeOnTheScreen();
});

test.each([
  ['accepted', 'Your OpenAI key works'],
  ['rejected', 'OpenAI did not accept your key'],
  ['quota_exhausted', 'Your OpenAI quota is used up'],
  ['provider_busy', 'OpenAI is busy'],
])('reports the key test outcome %s in its own words', async (outcome, expectedText) => {
  const { apiMock } = await renderProvider(createProviderInfo({}));
  apiMock.onPost('/provider-keys/openai/test').reply(200, { outcome });

  await userEvent.press(screen.getByRole('button', { name: /key ending in 7f3a/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Test key' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
