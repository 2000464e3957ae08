import { showToast } from '@branchlight/design';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { lightFormat } from 'date-fns';

import { useApiClient } from '../../api/apiClient';
import { getExportFile } from '../../api/exportsApi';
import type { Conversation } from '../../api/schema';
import { useNativeServices } from '../../native/NativeServicesProvider';
import { createFileName } from './createFileName';

/** Downloads and shares the export of a conversation, or of the account for null. */
export function useShareExport(): UseMutationResult<void, Error, Conversation | null> {
  const apiClient = useApiClient();
  const { sharing } = useNativeServices();

  return useMutation({
    mutationFn(conversation) {
      const subject = conversation?.title ?? lightFormat(new Date(), 'yyyy-MM-dd');
      const fileName = createFileName(`Branchlight ${subject}`, 'json');
      return sharing.shareRemoteFile(getExportFile(apiClient, conversation?.id ?? null, fileName));
    },
    onError: () =>
      showToast({
        type: 'error',
        title: 'Couldn’t export',
        message: 'Check your connection and try again.',
      }),
  });
}
