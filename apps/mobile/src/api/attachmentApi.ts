import type { RemoteFile } from '../native/files';
import { getRequestTarget, type ApiClient } from './apiClient';
import type { Attachment } from './schema';

/** Covers the whole request: 20 MB at about 35 kB/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

interface UploadOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadAttachment(
  apiClient: ApiClient,
  form: FormData,
  { signal, onProgress }: UploadOptions,
): Promise<Attachment> {
  const response = await apiClient.postForm<Attachment>('/attachments', form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  return response.data;
}

export function getAttachmentFile(apiClient: ApiClient, attachment: Attachment): RemoteFile {
  return {
    ...getRequestTarget(apiClient, `/attachments/${attachment.id}`),
    name: attachment.fileName,
    mimeType: attachment.mime,
  };
}
