import { createBillingApp, STORE_PURCHASE } from '../../../test/billingFixtures';
import { buyPack, submitUnfinishedPurchases } from './purchaseFlow';

async function setUpFlow() {
  const { apiClient, apiMock, services } = await createBillingApp();
  apiMock.onPost('/credits/verify').reply(200, { creditsAdded: 2500, creditBalance: 2500 });
  return { apiClient, apiMock, billing: services.billing };
}

test('binds the purchase to the signed-in account', async () => {
  const { apiClient, billing } = await setUpFlow();

  await buyPack(apiClient, billing, 'small');

  expect(billing.buy).toHaveBeenCalledWith('small', 'user-1');
});

test('finishes a purchase that the server has credited', async () => {
  const { apiClient, billing } = await setUpFlow();

  const outcome = await buyPack(apiClient, billing, 'small');

  expect(outcome).toEqual({ status: 'credited', creditsAdded: 2500 });
  expect(billing.finish).toHaveBeenCalledWith(STORE_PURCHASE);
});

test('starts no payment while the server is unreachable', async () => {
  const { apiClient, apiMock, billing } = await setUpFlow();
  apiMock.onGet('/me').networkError();

  await expect(buyPack(apiClient, billing, 'small')).rejects.toMatchObject({
    code: 'network_error',
  });
  expect(billing.buy).not.toHaveBeenCalled();
});

test.each([
  ['store_unavailable', 'unconfirmed'],
  ['purchase_pending', 'pending'],
  ['purchase_refused', 'refused'],
  ['purchase_account_mismatch', 'otherAccount'],
])('leaves the purchase unfinished after %s', async (code, expectedStatus) => {
  const { apiClient, apiMock, billing } = await setUpFlow();
  apiMock.onPost('/credits/verify').reply(409, { code });

  expect(await buyPack(apiClient, billing, 'small')).toEqual({ status: expectedStatus });
  expect(billing.finish).not.toHaveBeenCalled();
});

test('finishes a purchase that the store has refunded', async () => {
  const { apiClient, apiMock, billing } = await setUpFlow();
  apiMock.onPost('/credits/verify').reply(409, { code: 'purchase_revoked' });

  await buyPack(apiClient, billing, 'small');

  expect(billing.finish).toHaveBeenCalledWith(STORE_PURCHASE);
});

test('reports the credits even when finishing fails', async () => {
  const { apiClient, billing } = await setUpFlow();
  billing.finish.mockRejectedValue(new Error('Service disconnected'));

  expect(await buyPack(apiClient, billing, 'small')).toMatchObject({ status: 'credited' });
});

test('one refused purchase does not block the other unfinished ones', async () => {
  const { apiClient, apiMock, billing } = await setUpFlow();
  billing.restore.mockResolvedValue([
    { ...STORE_PURCHASE, id: '0', receipt: 'bad' },
    STORE_PURCHASE,
  ]);
  apiMock
    .onPost('/credits/verify')
    .reply(({ data }) =>
      String(data).includes('"bad"')
        ? [422, { code: 'purchase_refused' }]
        : [200, { creditsAdded: 1 }],
    );

  await submitUnfinishedPurchases(apiClient, billing);

  expect(billing.finish.mock.calls).toEqual([[STORE_PURCHASE]]);
});
