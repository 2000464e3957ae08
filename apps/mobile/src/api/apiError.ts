import type { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './schema';

/** `network_error` means that no response from the API arrived. */
export type ApiErrorCode = ErrorCode | 'network_error';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** A response without an error body, such as a proxy's error page, did not come from the API. */
export function convertAxiosError(error: AxiosError<Partial<ErrorBody> | null>): ApiError {
  const { response } = error;
  if (response?.data?.code === undefined) {
    return new ApiError('network_error', error.message);
  }
  return new ApiError(response.data.code, response.data.message ?? error.message, response.status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Reports whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'network_error' || error.status === 429 || error.status === 503)
  );
}

/** A rejection handler for a request whose purpose is already met if its record is gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
