import { z } from 'zod';

import type { Attachment } from '../api/schema';
import type { PickedFile } from '../native/files';
import { defineAccountStore, useAccountStore } from '../offline/accountStores';

/** `local` waits for an earlier upload. */
export interface UnstoredDraftAttachment {
  id: string;
  uploadState: 'local' | 'uploading' | 'failed';
  file: PickedFile;
}

interface StoredDraftAttachment {
  id: string;
  uploadState: 'stored';
  attachment: Attachment;
}

export type DraftAttachment = UnstoredDraftAttachment | StoredDraftAttachment;

/** Keyed by draft key. */
export type DraftAttachmentState = Record<string, DraftAttachment[] | undefined>;

/** Keyed by draft attachment id. */
export type UploadState = Record<string, { progress: number; abort: () => void } | undefined>;

const NO_ATTACHMENTS: DraftAttachment[] = [];

const draftAttachmentSchema = z.union([
  z.object({
    id: z.string(),
    uploadState: z.literal('stored'),
    attachment: z.custom<Attachment>(),
  }),
  z.object({
    id: z.string(),
    // No upload survives a restart.
    uploadState: z.literal('failed').catch('failed'),
    file: z.object({
      uri: z.string(),
      name: z.string(),
      mimeType: z.string(),
      sizeBytes: z.number(),
    }),
  }),
]);

export const draftAttachmentStore = defineAccountStore<DraftAttachmentState>({
  initialState: {},
  persistence: {
    name: 'draftAttachments',
    schema: z.record(z.string(), z.array(draftAttachmentSchema)),
  },
});

/** Separate from the drafts, so that progress events cause no writes to storage. */
export const uploadStore = defineAccountStore<UploadState>({ initialState: {} });

export function useDraftAttachmentList(draftKey: string): DraftAttachment[] {
  return useAccountStore(draftAttachmentStore, (state) => state[draftKey] ?? NO_ATTACHMENTS);
}
