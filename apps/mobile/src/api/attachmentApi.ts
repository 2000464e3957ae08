import type { RemoteFile } from '../native/files';
import { getRequestTarget, type ApiClient } from './apiClient';
import type { Attachment } from './schema';
import { uploadForm, type UploadOptions } from './uploadForm';

/** Covers the whole request: 20 MB at about 35 kB/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

export function uploadAttachment(
  apiClient: ApiClient,
  form: FormData,
  options: UploadOptions,
): Promise<Attachment> {
  return uploadForm(apiClient, '/attachments', form, { ...options, timeoutMs: UPLOAD_TIMEOUT_MS });
}

export async function getAttachment(
  apiClient: ApiClient,
  attachmentId: string,
): Promise<Attachment> {
  const { data } = await apiClient.get<Attachment>(`/attachments/${attachmentId}/metadata`);
  return data;
}

export function getAttachmentFile(apiClient: ApiClient, attachment: Attachment): RemoteFile {
  return {
    ...getRequestTarget(apiClient, `/attachments/${attachment.id}`),
    name: attachment.fileName,
    mimeType: attachment.mime,
  };
}
