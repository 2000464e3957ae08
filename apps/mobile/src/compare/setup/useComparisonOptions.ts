import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';

import { resolveComparedModelIds } from '../../models/modelSelection';
import { useModels } from '../../models/useModels';
import {
  defineAccountStore,
  useAccountStore,
  useAccountStoreApi,
} from '../../offline/accountStores';

const optionsSchema = z.object({ modelIds: z.array(z.string()), isBlind: z.boolean() });

type StoredOptions = z.infer<typeof optionsSchema>;

interface ComparisonOptions extends StoredOptions {
  setModelIds: (modelIds: string[]) => void;
  setIsBlind: (isBlind: boolean) => void;
}

const comparisonOptionsStore = defineAccountStore<StoredOptions>({
  initialState: { modelIds: [], isBlind: false },
  persistence: { name: 'comparisonOptions', schema: optionsSchema },
});

/** Starts from the user's last choice, without the models that are no longer usable. */
export function useComparisonOptions(): ComparisonOptions {
  const store = useAccountStoreApi(comparisonOptionsStore);
  const stored = useAccountStore(comparisonOptionsStore, (options) => options);
  const { data: models = [] } = useModels();
  const [isEdited, setIsEdited] = useState(false);
  const modelIds = useMemo(
    () => (isEdited ? stored.modelIds : resolveComparedModelIds(models, stored.modelIds)),
    [isEdited, models, stored.modelIds],
  );
  const setModelIds = useCallback(
    (nextModelIds: string[]) => {
      store.setState({ modelIds: nextModelIds });
      setIsEdited(true);
    },
    [store],
  );

  return {
    modelIds,
    isBlind: stored.isBlind,
    setModelIds,
    setIsBlind: (isBlind) => store.setState({ isBlind }),
  };
}
