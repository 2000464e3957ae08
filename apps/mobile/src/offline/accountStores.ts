import { showToast } from '@branchlight/design';
import { createContext } from 'react';
import { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import { parseStoredJson } from '../common/parseStoredJson';
import { useRequiredContext } from '../common/useRequiredContext';
import type { AccountStorage } from './accountStorage';

const STORAGE_NAME = 'stores';

const persistedStatesSchema: z.ZodType<Record<string, object>> = z.record(
  z.string(),
  z.looseObject({}),
);

export interface AccountStoreDefinition<State> {
  initialState: State;
  /** Makes the store survive a restart. `name` identifies it in storage and must not change. */
  persistence?: { name: string; schema: z.ZodType<State> };
}

/** The client-side stores of one account. Each is created on first use. */
export interface AccountStores {
  getStore: <State>(definition: AccountStoreDefinition<State>) => StoreApi<State>;
  /** Removes the entries keyed by one of `recordIds` from every persisted store, in use or not. */
  removeEntries: (recordIds: Set<string>) => void;
}

export function defineAccountStore<State>(
  definition: AccountStoreDefinition<State>,
): AccountStoreDefinition<State> {
  return definition;
}

/** Reads all persisted states up front, so that a store has its state on its first render. */
export async function loadAccountStores(storage: AccountStorage): Promise<AccountStores> {
  const storedText = await storage.getItem(STORAGE_NAME);
  const persistedStates = parseStoredJson(storedText, persistedStatesSchema) ?? {};
  const stores = new Map<object, unknown>();
  const persistedStoresByName = new Map<string, StoreApi<object>>();

  function saveState(name: string, state: object): void {
    persistedStates[name] = state;
    storage.setItem(STORAGE_NAME, JSON.stringify(persistedStates)).catch(() => {
      showToast({
        type: 'error',
        title: 'Couldn’t save on this device',
        message: 'Free up some storage to keep your changes.',
      });
    });
  }

  function replaceState(name: string, state: object): void {
    const store = persistedStoresByName.get(name);
    if (store) {
      store.setState(state, true);
    } else {
      saveState(name, state);
    }
  }

  function createAccountStore<State>(definition: AccountStoreDefinition<State>): StoreApi<State> {
    const { initialState, persistence } = definition;
    const restoredState = persistence?.schema.safeParse(persistedStates[persistence.name]).data;
    const store = createStore<State>(() => restoredState ?? initialState);
    if (persistence) {
      const persistedStore = store as StoreApi<State & object>;
      persistedStoresByName.set(persistence.name, persistedStore);
      persistedStore.subscribe((state) => saveState(persistence.name, state));
    }
    return store;
  }

  return {
    getStore<State>(definition: AccountStoreDefinition<State>) {
      if (!stores.has(definition)) {
        stores.set(definition, createAccountStore(definition));
      }
      return stores.get(definition) as StoreApi<State>;
    },
    removeEntries(recordIds) {
      for (const [name, state] of Object.entries(persistedStates)) {
        const keptEntries = Object.entries(state).filter(([key]) => !recordIds.has(key));
        if (keptEntries.length < Object.keys(state).length) {
          replaceState(name, Object.fromEntries(keptEntries));
        }
      }
    },
  };
}

export const AccountStoresContext = createContext<AccountStores | null>(null);

/** Returns the signed-in account's store without subscribing to it. */
export function useAccountStoreApi<State>(
  definition: AccountStoreDefinition<State>,
): StoreApi<State> {
  return useRequiredContext(AccountStoresContext, 'AccountProvider').getStore(definition);
}

/** Subscribes to the part of the signed-in account's store that `selector` returns. */
export function useAccountStore<State, Selection>(
  definition: AccountStoreDefinition<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useAccountStoreApi(definition), selector);
}
