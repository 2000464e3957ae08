import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../api/apiClient';
import { getAttachmentFile } from '../api/attachmentApi';
import type { Attachment } from '../api/schema';
import type { LocalFile } from '../native/files';
import { useNativeServices } from '../native/NativeServicesProvider';

/** Loads an attachment's content into the device's file cache. */
export function useAttachmentFile(attachment: Attachment): UseQueryResult<LocalFile> {
  const apiClient = useApiClient();
  const { fileCache } = useNativeServices();
  return useQuery({
    queryKey: ['attachmentFile', attachment.id],
    queryFn: () => fileCache.loadFile(getAttachmentFile(apiClient, attachment)),
    staleTime: Infinity,
  });
}
