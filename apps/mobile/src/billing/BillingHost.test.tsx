import { Button } from '@branchlight/design';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createBillingApp, STORE_PURCHASE } from '../../test/billingFixtures';
import { ApiError, type ApiErrorCode } from '../api/apiError';
import { BillingHost } from './BillingHost';
import { usePaymentPrompts } from './usePaymentPrompts';

function RefusedRequestButton({ code }: { code: ApiErrorCode }) {
  const { showRequestError } = usePaymentPrompts();
  return <Button label="Send" onPress={() => showRequestError(new ApiError(code, 'Refused'))} />;
}

async function createCreditingApp() {
  const app = await createBillingApp();
  app.apiMock.onPost('/credits/verify').reply(200, { creditsAdded: 2500, creditBalance: 2500 });
  return app;
}

async function sendRefusedRequest(code: ApiErrorCode) {
  const app = await createCreditingApp();
  app.render(
    <>
      <RefusedRequestButton code={code} />
      <BillingHost />
    </>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

describe('an unfinished purchase', () => {
  test('is credited at launch', async () => {
    const app = await createCreditingApp();
    app.services.billing.restore.mockResolvedValue([STORE_PURCHASE]);

    app.render(<BillingHost />);

    expect(await screen.findByText('2,500 credits added')).toBeOnTheScreen();
  });

  test('is credited when the connection returns', async () => {
    const app = await createCreditingApp();
    app.render(<BillingHost />);
    await waitFor(() => expect(app.services.billing.restore).toHaveBeenCalled());
    act(() => app.services.network.setConnected(false));
    app.services.billing.restore.mockResolvedValue([STORE_PURCHASE]);

    act(() => app.services.network.setConnected(true));

    expect(await screen.findByText('2,500 credits added')).toBeOnTheScreen();
  });

  test('is credited when the store approves it while the app runs', async () => {
    const app = await createCreditingApp();
    app.render(<BillingHost />);
    await waitFor(() => expect(app.services.billing.restore).toHaveBeenCalled());
    app.services.billing.restore.mockResolvedValue([STORE_PURCHASE]);

    act(() => app.services.billing.subscribe.mock.lastCall?.[0]());

    expect(await screen.findByText('2,500 credits added')).toBeOnTheScreen();
  });
});

describe('a refused request', () => {
  test('offers packs when credits run out, and closes after a purchase', async () => {
    await sendRefusedRequest('insufficient_credits');

    await userEvent.press(await screen.findByRole('button', { name: /^Buy 2,500 credits/ }));

    await waitFor(() => expect(screen.queryByText('Not enough credits')).not.toBeOnTheScreen());
  });

  test('offers a key when credits run out', async () => {
    await sendRefusedRequest('insufficient_credits');

    await userEvent.press(await screen.findByRole('button', { name: /Add a key/ }));

    expect(await screen.findByRole('button', { name: 'Add key for OpenAI' })).toBeOnTheScreen();
  });

  test('opens the provider keys when the model needs one', async () => {
    await sendRefusedRequest('key_required');

    expect(await screen.findByRole('button', { name: 'Add key for OpenAI' })).toBeOnTheScreen();
  });

  test('shows a toast for any other cause', async () => {
    await sendRefusedRequest('model_busy');

    expect(await screen.findByText('Model busy, retry')).toBeOnTheScreen();
  });
});
