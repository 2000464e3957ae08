import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { ConversationTree } from '../messages/conversationTree';
import { defineAccountStore, useAccountStore, useAccountStoreApi } from '../offline/accountStores';
import { MAX_EXCERPT_COUNT } from './mergeLimits';

const excerptSchema = z.object({ id: z.string(), sourceMessageId: z.string(), text: z.string() });
const traySchema = z.object({
  /** Changes with every edit, so that submitting the same tray twice merges it once. */
  mergeId: z.string(),
  excerpts: z.array(excerptSchema),
  instructions: z.string(),
  modelId: z.string().nullable(),
});

export type TrayExcerpt = z.infer<typeof excerptSchema>;
type ExcerptContent = Omit<TrayExcerpt, 'id'>;
type StoredTray = z.infer<typeof traySchema>;

export interface MergeTray extends StoredTray {
  /** The number of excerpts that `excerpts` omits because their source was deleted. */
  droppedCount: number;
  isFull: boolean;
  findExcerpt: (content: ExcerptContent) => TrayExcerpt | undefined;
  /** Skips those already in the tray. Adds none and returns false if the rest do not fit. */
  addExcerpts: (contents: ExcerptContent[]) => boolean;
  removeExcerpt: (excerptId: string) => void;
  updateTray: (changes: Partial<Omit<StoredTray, 'mergeId'>>) => void;
  clearTray: () => void;
}

const EMPTY_TRAY: StoredTray = { mergeId: '', excerpts: [], instructions: '', modelId: null };

/** Keyed by conversation id. */
const mergeTrayStore = defineAccountStore<Record<string, StoredTray | undefined>>({
  initialState: {},
  persistence: { name: 'mergeTrays', schema: z.record(z.string(), traySchema) },
});

export function useMergeTray(conversationId: string, tree: ConversationTree): MergeTray {
  const store = useAccountStoreApi(mergeTrayStore);
  const tray = useAccountStore(mergeTrayStore, (trays) => trays[conversationId] ?? EMPTY_TRAY);
  const excerpts = tray.excerpts.filter(
    (excerpt) => !tree.isComplete || tree.messagesById.has(excerpt.sourceMessageId),
  );

  function updateTray(changes: Partial<StoredTray>): void {
    const currentTray = store.getState()[conversationId] ?? EMPTY_TRAY;
    store.setState({ [conversationId]: { ...currentTray, ...changes, mergeId: createUuid() } });
  }

  function findExcerpt({ sourceMessageId, text }: ExcerptContent): TrayExcerpt | undefined {
    return excerpts.find(
      (excerpt) => excerpt.sourceMessageId === sourceMessageId && excerpt.text === text,
    );
  }

  function addExcerpts(contents: ExcerptContent[]): boolean {
    const additions = contents
      .filter((content) => !findExcerpt(content))
      .map(({ sourceMessageId, text }) => ({ id: createUuid(), sourceMessageId, text }));
    const hasCapacity = excerpts.length + additions.length <= MAX_EXCERPT_COUNT;
    if (hasCapacity) {
      updateTray({ excerpts: [...tray.excerpts, ...additions] });
    }
    return hasCapacity;
  }

  return {
    ...tray,
    excerpts,
    droppedCount: tray.excerpts.length - excerpts.length,
    isFull: excerpts.length >= MAX_EXCERPT_COUNT,
    findExcerpt,
    addExcerpts,
    removeExcerpt: (excerptId) =>
      updateTray({ excerpts: tray.excerpts.filter(({ id }) => id !== excerptId) }),
    updateTray,
    clearTray: () => store.setState({ [conversationId]: undefined }),
  };
}
