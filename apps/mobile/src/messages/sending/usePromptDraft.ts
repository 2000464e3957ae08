import { useMemo } from 'react';
import { z } from 'zod';

import {
  defineAccountStore,
  useAccountStore,
  useAccountStoreApi,
} from '../../offline/accountStores';

interface PromptDraft {
  text: string;
  /** Text that has left the input, but that the server has not yet accepted. */
  submittedText: string;
}

interface PromptDraftActions {
  getText: () => string;
  setText: (text: string) => void;
  /** Clears the text and passes it to `send`. Gives it back and returns false if `send` rejects. */
  submitText: (send: (text: string) => Promise<unknown>) => Promise<boolean>;
}

const EMPTY_DRAFT: PromptDraft = { text: '', submittedText: '' };

// Stored `submittedText` means that the app was closed during a request.
const draftSchema = z
  .object({ text: z.string(), submittedText: z.string() })
  .transform(restoreSubmittedText);

/** Keyed by conversation id. */
const promptDraftStore = defineAccountStore<Record<string, PromptDraft | undefined>>({
  initialState: {},
  persistence: { name: 'promptDrafts', schema: z.record(z.string(), draftSchema) },
});

function restoreSubmittedText({ text, submittedText }: PromptDraft): PromptDraft {
  return { text: [submittedText, text].filter(Boolean).join('\n\n'), submittedText: '' };
}

/** Returns the draft's actions without subscribing to its text. */
export function usePromptDraftActions(conversationId: string): PromptDraftActions {
  const store = useAccountStoreApi(promptDraftStore);

  return useMemo(() => {
    const getDraft = (): PromptDraft => store.getState()[conversationId] ?? EMPTY_DRAFT;
    const setDraft = (draft: PromptDraft): void =>
      store.setState({ [conversationId]: draft.text || draft.submittedText ? draft : undefined });

    return {
      getText: () => getDraft().text,
      setText: (text) => setDraft({ ...getDraft(), text }),
      async submitText(send) {
        const submittedText = getDraft().text;
        setDraft({ text: '', submittedText });
        try {
          await send(submittedText);
          setDraft({ ...getDraft(), submittedText: '' });
          return true;
        } catch {
          setDraft(restoreSubmittedText({ ...getDraft(), submittedText }));
          return false;
        }
      },
    };
  }, [store, conversationId]);
}

export function usePromptDraft(conversationId: string): PromptDraftActions & { text: string } {
  const text = useAccountStore(promptDraftStore, (drafts) => drafts[conversationId]?.text ?? '');
  return { ...usePromptDraftActions(conversationId), text };
}
