import { createPackOffers } from './packOffers';

const PACKS = [
  { id: 'small', creditAmount: 100 },
  { id: 'large', creditAmount: 300 },
];
const SMALL_PRICE = { id: 'small', displayPrice: '¥500', price: 500 };
const LARGE_PRICE = { id: 'large', displayPrice: '¥1,000', price: 1000 };

test('keeps the catalogue’s order whatever order the store answers in', () => {
  const offers = createPackOffers(PACKS, [LARGE_PRICE, SMALL_PRICE]);

  expect(offers.map(({ displayPrice }) => displayPrice)).toEqual(['¥500', '¥1,000']);
});

test('omits a pack that the store does not sell', () => {
  expect(createPackOffers(PACKS, [LARGE_PRICE]).map(({ id }) => id)).toEqual(['large']);
});

test('calculates the saving from the store’s prices', () => {
  const offers = createPackOffers(PACKS, [SMALL_PRICE, LARGE_PRICE]);

  expect(offers.map(({ savingPercent }) => savingPercent)).toEqual([0, 33]);
});
