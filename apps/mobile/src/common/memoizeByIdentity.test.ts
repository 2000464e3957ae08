import { memoizeByIdentity } from './memoizeByIdentity';

const copyItems = memoizeByIdentity((items: number[]) => [...items]);

test('the same object returns its cached result', () => {
  const items = [1, 2];

  expect(copyItems(items)).toBe(copyItems(items));
});

test('an equal object has its own result', () => {
  expect(copyItems([1, 2])).not.toBe(copyItems([1, 2]));
});
