import { ApiError, type ApiErrorCode } from './apiError';

const ERROR_TEXTS: Record<ApiErrorCode, string> = {
  network_error: 'Can’t reach Branchlight. Check your connection.',
  invalid_request: 'That couldn’t be sent. Check it and try again.',
  unauthorized: 'Session ended. Sign in again.',
  not_found: 'That has been deleted.',
  conflict: 'That has just changed. Try again.',
  payload_too_large: 'That’s too large to send.',
  too_many_requests: 'Too many requests. Wait a moment and try again.',
  service_unavailable: 'Branchlight is unavailable right now. Try again shortly.',
  internal_error: 'Something went wrong. Try again.',

  sign_in_failed: 'Sign-in failed, try again',

  root_branch_not_deletable: 'To remove the first branch, delete the chat.',
  reply_not_complete: 'That needs a finished answer.',
  too_few_excerpts: 'A merge needs at least 2 parts.',

  too_many_replies: 'Too many replies are running. Wait for one to finish.',
  model_busy: 'Model busy, retry',
  model_timeout: 'The model timed out',
  model_unavailable: 'This model isn’t available',
  provider_error: 'The model couldn’t answer',
  context_too_long: 'That’s too long for this model',
  empty_reply: 'The model gave no answer',
  content_refused: 'The model declined this request',
  reply_interrupted: 'The reply was interrupted',

  insufficient_credits: 'Not enough credits',
  key_required: 'This model needs your own key',
  invalid_key: 'The provider did not accept your key',
  quota_exhausted: 'Your key has run out of quota',
  purchase_refused: 'The purchase couldn’t be verified',
  purchase_pending: 'The purchase is waiting for approval',
  purchase_revoked: 'The store refunded this purchase',
  purchase_account_mismatch: 'A purchase belongs to another account',
  store_unavailable: 'Couldn’t reach the store. Try again.',

  attachment_unsupported: 'That kind of file isn’t supported',
  attachment_unreadable: 'That file couldn’t be read',
  attachment_empty: 'That file has nothing to read',
  attachment_encrypted: 'That file is protected by a password',
  attachment_over_limit: 'That file has too many pages or pixels',

  import_in_progress: 'Another import is still running.',
  import_unsupported: 'That file isn’t a ChatGPT, Claude or Branchlight export.',
  import_version_unsupported:
    'That export is from a version of Branchlight that can’t be read here.',
  import_damaged: 'That file is damaged or incomplete. Download the export again.',
  import_encrypted: 'That zip has a password. Unzip it and choose conversations.json.',
  import_nested_archive: 'That zip holds another zip. Unzip it and choose the one inside.',
  import_expands_too_far:
    'That zip holds over 1 GB of chats, or too many files. Unzip it and import one conversations file at a time.',
  import_too_deep: 'That file’s data is nested more than 64 levels deep.',
  import_text_too_long: 'That file has a single text of over 16 million characters.',
};

/** Returns the user-facing text for `code`. A newer server can send a code that is not listed. */
export function getErrorCodeText(code: ApiErrorCode): string {
  return code in ERROR_TEXTS ? ERROR_TEXTS[code] : ERROR_TEXTS.internal_error;
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof ApiError ? error.code : 'internal_error');
}

/** Explains why a query has no data. A query that is paused offline has no `error`. */
export function getQueryErrorText(error: Error | null): string {
  return error ? getErrorText(error) : ERROR_TEXTS.network_error;
}
