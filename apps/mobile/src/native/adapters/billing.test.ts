import { NativeStoreBilling } from '../specs/NativeStoreBilling';
import { storeBilling } from './billing';

jest.mock('../specs/NativeStoreBilling', () => ({
  NativeStoreBilling: {
    purchaseProduct: jest.fn(),
    observeTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
  },
}));

const nativeModule = jest.mocked(NativeStoreBilling);

test('a paid transaction becomes a purchase of its pack', async () => {
  const transaction = { id: '7', productId: 'small', receipt: 'signed-7' };
  nativeModule.purchaseProduct.mockResolvedValue({ status: 'purchased', transaction });

  expect(await storeBilling.buy('small', 'user-1')).toEqual({
    status: 'purchased',
    purchase: { id: '7', packId: 'small', receipt: 'signed-7' },
  });
});

test.each(['pending', 'cancelled'] as const)('a %s result has no purchase', async (status) => {
  nativeModule.purchaseProduct.mockResolvedValue({ status });

  expect(await storeBilling.buy('small', 'user-1')).toEqual({ status });
});

test('a listener receives an update that arrives as soon as observation starts', () => {
  const listener = jest.fn();
  nativeModule.observeTransactions.mockImplementation(() => {
    void nativeModule.onTransactionUpdate.mock.lastCall?.[0]();
  });

  storeBilling.subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
