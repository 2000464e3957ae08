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
