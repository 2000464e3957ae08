import { stringifyInBatches } from './stringifyInBatches';

const createItems = (length) => Array.from({ length }, (_, index) => ({ text: `"${index}"` }));

test.each([0, 1, 200, 201, 1000])('matches JSON.stringify for %i items', async (itemCount) => {
  const value = { state: { items: createItems(itemCount), error: null, meta: undefined }, id: 1 };

  expect(await stringifyInBatches(value)).toBe(JSON.stringify(value));
});

test('other tasks run while a long array is serialised', async () => {
  const runOtherTask = jest.fn();
  setTimeout(runOtherTask, 0);

  await stringifyInBatches(createItems(1000));

  expect(runOtherTask).toHaveBeenCalled();
});
