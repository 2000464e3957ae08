import type { ApiClient } from './apiClient';
import type { ImportJob, ImportJobPage } from './schema';
import { uploadForm, type UploadOptions } from './uploadForm';

/** Covers the whole request: 500 MB at about 75 kB/s. */
const UPLOAD_TIMEOUT_MS = 7_200_000;

export function createImport(
  apiClient: ApiClient,
  form: FormData,
  options: UploadOptions,
): Promise<ImportJob> {
  return uploadForm(apiClient, '/imports', form, { ...options, timeoutMs: UPLOAD_TIMEOUT_MS });
}

export async function getLatestImport(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<ImportJob | null> {
  const { data } = await apiClient.get<ImportJobPage>('/imports', { signal });
  return data.items[0] ?? null;
}
