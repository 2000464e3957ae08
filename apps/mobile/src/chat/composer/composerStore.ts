import { useCallback } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import {
  defineAccountStore,
  useAccountStore,
  useAccountStoreApi,
} from '../../offline/accountStores';

const targetSchema = z.object({ type: z.enum(['branch', 'edit']), messageId: z.string() });

const optionsSchema = z.object({
  /** Null is Auto. Undefined means no choice yet, so the persona's default model applies. */
  textModelId: z.string().nullish(),
  imageModelId: z.string().nullable(),
  generatesImage: z.boolean(),
  /** The message that the next prompt branches from or is a new version of. */
  target: targetSchema.nullable(),
});

type ComposerOptions = z.infer<typeof optionsSchema>;
export type ComposerTarget = z.infer<typeof targetSchema>;

const DEFAULT_OPTIONS: ComposerOptions = {
  imageModelId: null,
  generatesImage: false,
  target: null,
};

/** Keyed by conversation id. */
const composerStore = defineAccountStore<Record<string, ComposerOptions | undefined>>({
  initialState: {},
  persistence: { name: 'composerOptions', schema: z.record(z.string(), optionsSchema) },
});

export function useComposerOption<Name extends keyof ComposerOptions>(
  conversationId: string,
  name: Name,
): ComposerOptions[Name] {
  return useAccountStore(
    composerStore,
    (state) => (state[conversationId] ?? DEFAULT_OPTIONS)[name],
  );
}

export function useSetComposerOptions(
  conversationId: string,
): (changes: Partial<ComposerOptions>) => void {
  const store = useAccountStoreApi(composerStore);
  return useCallback(
    (changes) => {
      const previous = store.getState()[conversationId] ?? DEFAULT_OPTIONS;
      const options = { ...previous, ...changes };
      // Every change to a persisted store is written to the device.
      if (!shallow(previous, options)) {
        store.setState({ [conversationId]: options });
      }
    },
    [store, conversationId],
  );
}
