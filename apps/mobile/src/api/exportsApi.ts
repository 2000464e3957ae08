import type { RemoteFile } from '../native/files';
import { getRequestTarget, type ApiClient } from './apiClient';

/** Returns the export of one conversation, or of the account if `conversationId` is null. */
export function getExportFile(
  apiClient: ApiClient,
  conversationId: string | null,
  name: string,
): RemoteFile {
  const path = conversationId === null ? '/me/export' : `/conversations/${conversationId}/export`;
  return { ...getRequestTarget(apiClient, path), name, mimeType: 'application/json' };
}
