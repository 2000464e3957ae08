import { useApiClient } from '../api/apiClient';
import type { Attachment } from '../api/schema';
import { useNativeServices } from '../native/NativeServicesProvider';
import { useAccountStoreApi } from '../offline/accountStores';
import { DraftAttachmentEditor } from './DraftAttachmentEditor';
import { draftAttachmentStore, uploadStore, useDraftAttachmentList } from './draftAttachmentStore';

interface DraftAttachments {
  storedAttachments: Attachment[];
  count: number;
  /** False while an upload is waiting, running or failed. */
  isReady: boolean;
  clear: () => void;
  restore: (attachments: Attachment[]) => void;
}

/** Returns what a composer needs to send the attachments of the draft `draftKey`. */
export function useDraftAttachments(draftKey: string): DraftAttachments {
  const items = useDraftAttachmentList(draftKey);
  const editor = useDraftAttachmentEditor(draftKey);
  const storedAttachments = items.flatMap((item) =>
    item.uploadState === 'stored' ? [item.attachment] : [],
  );

  return {
    storedAttachments,
    count: items.length,
    isReady: storedAttachments.length === items.length,
    clear: () => editor.removeAllItems(),
    restore: (attachments) => editor.restoreAttachments(attachments),
  };
}

export function useDraftAttachmentEditor(draftKey: string): DraftAttachmentEditor {
  return new DraftAttachmentEditor(draftKey, {
    apiClient: useApiClient(),
    filePicker: useNativeServices().filePicker,
    drafts: useAccountStoreApi(draftAttachmentStore),
    uploads: useAccountStoreApi(uploadStore),
  });
}
