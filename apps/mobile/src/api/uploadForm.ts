import type { ApiClient } from './apiClient';

export interface UploadOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadForm<Result>(
  apiClient: ApiClient,
  path: string,
  form: FormData,
  { signal, onProgress, timeoutMs }: UploadOptions & { timeoutMs: number },
): Promise<Result> {
  const response = await apiClient.postForm<Result>(path, form, {
    signal,
    timeout: timeoutMs,
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
  return response.data;
}
