import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { createAccountStorage, eraseAccountStorage } from './accountStorage';

const LARGE_TEXT = `a${'🌳語'.repeat(500_000)}`;

function createStorage() {
  const { keyValueStorage } = createFakeNativeServices();
  return { keyValueStorage, storage: createAccountStorage(keyValueStorage, 'user-1') };
}

async function readAllValues(keyValueStorage) {
  return Object.values(await keyValueStorage.getMany(await keyValueStorage.getAllKeys()));
}

test('a value of several megabytes reads back whole', async () => {
  const { storage } = createStorage();

  await storage.setItem('chat', LARGE_TEXT);

  expect(await storage.getItem('chat')).toBe(LARGE_TEXT);
});

test('each stored chunk is under 1 MB', async () => {
  const { keyValueStorage, storage } = createStorage();

  await storage.setItem('chat', '語'.repeat(1_000_000));

  const byteLengths = (await readAllValues(keyValueStorage)).map((value) =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteLengths)).toBeLessThan(1_000_000);
});

test('no chunk ends inside a surrogate pair', async () => {
  const { keyValueStorage, storage } = createStorage();

  await storage.setItem('chat', `a${'🌳'.repeat(400_000)}`);

  const values = await readAllValues(keyValueStorage);
  expect(values.filter((value) => !value.isWellFormed())).toHaveLength(0);
});

test('a shorter value leaves no chunk of the previous one', async () => {
  const { keyValueStorage, storage } = createStorage();
  await storage.setItem('chat', LARGE_TEXT);

  await storage.setItem('chat', 'short');

  expect(await readAllValues(keyValueStorage)).toEqual(['1', 'short']);
});

test('a change at the end of a long value writes only the count and the last chunk', async () => {
  const { keyValueStorage, storage } = createStorage();
  await storage.setItem('chat', LARGE_TEXT);
  const setMany = jest.spyOn(keyValueStorage, 'setMany');

  await storage.setItem('chat', `${LARGE_TEXT} and more`);

  expect(Object.keys(setMany.mock.lastCall[0])).toHaveLength(2);
  expect(await storage.getItem('chat')).toBe(`${LARGE_TEXT} and more`);
});

test.each([
  ['removed', (storage) => storage.removeItem('chat')],
  ['replaced by a short one', (storage) => storage.setItem('chat', 'short')],
])('a long value that was %s is written whole again', async (_, changeValue) => {
  const { storage } = createStorage();
  await storage.setItem('chat', LARGE_TEXT);
  await changeValue(storage);

  await storage.setItem('chat', LARGE_TEXT);

  expect(await storage.getItem('chat')).toBe(LARGE_TEXT);
});

test('a long value is written whole although another name has the same text', async () => {
  const { storage } = createStorage();
  await storage.setItem('chat', LARGE_TEXT);

  await storage.setItem('copy', LARGE_TEXT);

  expect(await storage.getItem('copy')).toBe(LARGE_TEXT);
});

test('another account cannot read a value', async () => {
  const { keyValueStorage, storage } = createStorage();

  await storage.setItem('chat', 'private');

  expect(await createAccountStorage(keyValueStorage, 'user-2').getItem('chat')).toBeNull();
});

test('a write after close stores nothing', async () => {
  const { keyValueStorage, storage } = createStorage();
  await storage.close();

  await storage.setItem('chat', 'late');

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});

test('lists each name of the account once', async () => {
  const { keyValueStorage, storage } = createStorage();
  await storage.setItem('chat', LARGE_TEXT);
  await createAccountStorage(keyValueStorage, 'user-10').setItem('draft', 'private');

  expect(await storage.listNames()).toEqual(['chat']);
});

test('erasing keeps the settings of the device', async () => {
  const { keyValueStorage, storage } = createStorage();
  await storage.setItem('chat', 'erased');
  await keyValueStorage.setMany({ 'device/themePreference': 'dark' });

  await eraseAccountStorage(keyValueStorage);

  expect(await readAllValues(keyValueStorage)).toEqual(['dark']);
});
