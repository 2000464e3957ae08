import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';
import { createContext } from 'react';

import { useRequiredContext } from '../common/useRequiredContext';
import { convertAxiosError, type ApiError } from './apiError';
import type { ErrorBody } from './schema';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  apiUrl: string;
  sessionToken?: string;
  /** Observes every failed request before the caller receives the error. */
  onError?: (error: ApiError) => void;
}

interface RequestTarget {
  url: string;
  headers: Record<string, string>;
}

/** Creates an axios instance whose failed requests reject with `ApiError`. */
export function createApiClient({ apiUrl, sessionToken, onError }: ApiClientOptions): ApiClient {
  const apiClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  if (sessionToken !== undefined) {
    apiClient.defaults.headers.common.Authorization = `Bearer ${sessionToken}`;
  }
  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error) || !isAxiosError<ErrorBody>(error)) {
      throw error;
    }
    const apiError = convertAxiosError(error);
    onError?.(apiError);
    throw apiError;
  });
  return apiClient;
}

/** Returns the URL and headers for a request that native code makes, such as a download. */
export function getRequestTarget(apiClient: ApiClient, path: string): RequestTarget {
  return {
    url: apiClient.getUri({ url: path }),
    headers: { Authorization: String(apiClient.defaults.headers.common.Authorization) },
  };
}

export const ApiClientContext = createContext<ApiClient | null>(null);

/** Returns the client of the signed-in account. */
export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'AccountProvider');
}
