import { z } from 'zod';

import { createFakeNativeServices } from '../../test/createFakeNativeServices';
import { createAccountStorage } from './accountStorage';
import { defineAccountStore, loadAccountStores } from './accountStores';

function defineCounterStore(name) {
  return defineAccountStore({
    initialState: { count: 0 },
    persistence: { name, schema: z.object({ count: z.number() }) },
  });
}

const counterStore = defineCounterStore('counter');
let storage;

beforeEach(() => {
  storage = createAccountStorage(createFakeNativeServices().keyValueStorage, 'user-1');
});

async function loadStore(definition) {
  return (await loadAccountStores(storage)).getStore(definition);
}

test('a persisted store survives a restart', async () => {
  (await loadStore(counterStore)).setState({ count: 3 });

  expect((await loadStore(counterStore)).getState()).toEqual({ count: 3 });
});

test('a store that is unused in one run keeps its state', async () => {
  (await loadStore(counterStore)).setState({ count: 3 });

  (await loadStore(defineCounterStore('other'))).setState({ count: 1 });

  expect((await loadStore(counterStore)).getState()).toEqual({ count: 3 });
});

test('a stored state that fails its schema gives the initial state', async () => {
  (await loadStore(counterStore)).setState({ count: 'three' });

  expect((await loadStore(counterStore)).getState()).toEqual({ count: 0 });
});

describe('removeEntries', () => {
  const draftStore = defineAccountStore({
    initialState: {},
    persistence: { name: 'drafts', schema: z.record(z.string(), z.string()) },
  });

  beforeEach(async () => (await loadStore(draftStore)).setState({ deleted: 'A', kept: 'B' }));

  test('changes a store that is in use', async () => {
    const stores = await loadAccountStores(storage);
    const store = stores.getStore(draftStore);

    stores.removeEntries(new Set(['deleted']));

    expect(store.getState()).toEqual({ kept: 'B' });
  });

  test('changes the stored state of an unused store', async () => {
    (await loadAccountStores(storage)).removeEntries(new Set(['deleted']));

    expect((await loadStore(draftStore)).getState()).toEqual({ kept: 'B' });
  });
});
