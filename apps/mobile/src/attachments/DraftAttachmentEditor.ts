import { showToast } from '@branchlight/design';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import { getAttachment, uploadAttachment } from '../api/attachmentApi';
import { getErrorText } from '../api/errorText';
import type { Attachment } from '../api/schema';
import type { FilePicker, PickedFile } from '../native/files';
import { applyAttachmentLimits } from './attachmentLimits';
import type {
  DraftAttachment,
  DraftAttachmentState,
  UnstoredDraftAttachment,
  UploadState,
} from './draftAttachmentStore';

/** The server rejected the file's content, so a retry would fail too. */
const REJECTED_FILE_STATUSES = [413, 415, 422];

interface EditorDependencies {
  apiClient: ApiClient;
  filePicker: FilePicker;
  drafts: StoreApi<DraftAttachmentState>;
  uploads: StoreApi<UploadState>;
}

/** Changes one draft's attachments. All state is in the stores, so uploads outlive the screen. */
export class DraftAttachmentEditor {
  constructor(
    private readonly draftKey: string,
    private readonly dependencies: EditorDependencies,
  ) {}

  /** Uploads one file at a time, leaving the phone's other connections to reply streams. */
  async addFiles(files: PickedFile[]): Promise<void> {
    const { acceptedFiles, refusalTexts } = applyAttachmentLimits(files, this.getItems().length);
    if (refusalTexts.length > 0) {
      showToast({ type: 'error', title: 'Not attached', message: refusalTexts.join(' ') });
    }

    const addedItems = acceptedFiles.map((file): UnstoredDraftAttachment => ({
      id: createUuid(),
      uploadState: 'local',
      file,
    }));
    this.setItems([...this.getItems(), ...addedItems]);
    for (const item of addedItems) {
      if (this.getItems().includes(item)) {
        await this.uploadItem(item);
      }
    }
  }

  async uploadItem(item: UnstoredDraftAttachment): Promise<void> {
    this.replaceItem({ ...item, uploadState: 'uploading' });
    try {
      const attachment = await this.sendFile(item);
      this.replaceItem({ id: item.id, uploadState: 'stored', attachment });
      void this.dependencies.filePicker.releaseFile(item.file);
    } catch (error) {
      if (error instanceof ApiError && REJECTED_FILE_STATUSES.includes(error.status ?? 0)) {
        this.removeItem(item.id);
        const title = `Can’t attach ${item.file.name}`;
        showToast({ type: 'error', title, message: getErrorText(error) });
      } else {
        this.replaceItem({ ...item, uploadState: 'failed' });
      }
    }
  }

  removeItem(id: string): void {
    const { filePicker, uploads } = this.dependencies;
    const removedItem = this.getItems().find((item) => item.id === id);
    this.setItems(this.getItems().filter((item) => item !== removedItem));
    if (removedItem && removedItem.uploadState !== 'stored') {
      uploads.getState()[id]?.abort();
      void filePicker.releaseFile(removedItem.file);
    }
  }

  removeAllItems(): void {
    this.getItems().forEach((item) => this.removeItem(item.id));
  }

  /** Puts `attachments`, which are already uploaded, before the draft's other items. */
  restoreAttachments(attachments: Attachment[]): void {
    const restoredItems = attachments.map((attachment): DraftAttachment => ({
      id: attachment.id,
      uploadState: 'stored',
      attachment,
    }));
    const otherItems = this.getItems().filter(
      (item) => !attachments.some(({ id }) => id === item.id),
    );
    this.setItems([...restoredItems, ...otherItems]);
    for (const attachment of attachments.filter(({ messageId }) => messageId === null)) {
      void this.removeIfExpired(attachment);
    }
  }

  /** The server deletes an upload that stays unsent for too long, and then refuses its prompt. */
  private async removeIfExpired({ id, fileName }: Attachment): Promise<void> {
    try {
      await getAttachment(this.dependencies.apiClient, id);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        this.removeItem(id);
        showToast({ type: 'error', title: `${fileName} has expired`, message: 'Attach it again.' });
      }
    }
  }

  private async sendFile({ id, file }: UnstoredDraftAttachment): Promise<Attachment> {
    const { apiClient, filePicker, uploads } = this.dependencies;
    const controller = new AbortController();
    const reportProgress = (progress: number): void =>
      uploads.setState({ [id]: { progress, abort: () => controller.abort() } });

    reportProgress(0);
    try {
      const form = await filePicker.createUploadForm(file);
      form.append('id', id);
      return await uploadAttachment(apiClient, form, {
        signal: controller.signal,
        onProgress: reportProgress,
      });
    } finally {
      uploads.setState({ [id]: undefined });
    }
  }

  private getItems(): DraftAttachment[] {
    return this.dependencies.drafts.getState()[this.draftKey] ?? [];
  }

  private setItems(items: DraftAttachment[]): void {
    this.dependencies.drafts.setState({ [this.draftKey]: items.length > 0 ? items : undefined });
  }

  private replaceItem(replacement: DraftAttachment): void {
    this.setItems(this.getItems().map((item) => (item.id === replacement.id ? replacement : item)));
  }
}
