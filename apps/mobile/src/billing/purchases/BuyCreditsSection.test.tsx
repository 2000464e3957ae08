import { act, screen, userEvent } from '@testing-library/react-native';

import { createBillingApp } from '../../../test/billingFixtures';
import { BuyCreditsSection } from './BuyCreditsSection';

const PACK_NAME = 'Buy 2,500 credits for €4,99';

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'Payment pending'],
] as const)('a %s purchase has its own notice and sends no receipt', async (status, notice) => {
  const app = await createBillingApp();
  app.services.billing.buy.mockResolvedValue({ status });
  app.render(<BuyCreditsSection />);

  await userEvent.press(await screen.findByRole('button', { name: PACK_NAME }));

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(app.apiMock.history.post).toEqual([]);
});

test('explains a payment that the store declines', async () => {
  const app = await createBillingApp();
  app.services.billing.buy.mockRejectedValue(new Error('Response code 3'));
  app.render(<BuyCreditsSection />);

  await userEvent.press(await screen.findByRole('button', { name: PACK_NAME }));

  expect(await screen.findByText('The payment didn’t go through')).toBeOnTheScreen();
});

test('loads the packs on retry after the store was unavailable', async () => {
  const app = await createBillingApp();
  app.services.billing.listPacks.mockRejectedValueOnce(new Error('Service disconnected'));
  app.render(<BuyCreditsSection />);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: PACK_NAME })).toBeEnabled();
});

test('disables the packs while offline', async () => {
  const app = await createBillingApp();
  app.render(<BuyCreditsSection />);
  const packButton = await screen.findByRole('button', { name: PACK_NAME });

  act(() => app.services.network.setConnected(false));

  expect(packButton).toBeDisabled();
});

test('says so when there is nothing to restore', async () => {
  const app = await createBillingApp();
  app.render(<BuyCreditsSection />);

  await userEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});
