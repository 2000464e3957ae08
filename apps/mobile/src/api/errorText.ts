import { ApiError, type ApiErrorCode } from './apiError';

const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Try again.';

const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'Can’t reach Branchlight. Check your connection.',
};

/** Returns the user-facing text for `code`. A newer server can send a code that is not listed. */
export function getErrorCodeText(code: ApiErrorCode): string {
  return ERROR_TEXTS[code] ?? UNEXPECTED_ERROR_TEXT;
}

export function getErrorText(error: unknown): string {
  return error instanceof ApiError ? getErrorCodeText(error.code) : UNEXPECTED_ERROR_TEXT;
}
