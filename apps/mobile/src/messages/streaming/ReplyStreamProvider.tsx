import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useApiClient } from '../../api/apiClient';
import { useRequiredContext } from '../../common/useRequiredContext';
import { useAccountStoreApi } from '../../offline/accountStores';
import { useReleaseNewConversation } from '../newConversationStore';
import { liveReplyStore } from './liveReplies';
import { ReplyStreamManager } from './ReplyStreamManager';

interface ReplyStreamProviderProps {
  children: ReactNode;
}

const ReplyStreamContext = createContext<ReplyStreamManager | null>(null);

/** Mounted once for each signed-in account, so that replies outlive the screen that started them. */
export function ReplyStreamProvider({ children }: ReplyStreamProviderProps): ReactElement {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const liveReplies = useAccountStoreApi(liveReplyStore);
  const manager = useMemo(
    () => new ReplyStreamManager(apiClient, { queryClient, liveReplies }),
    [apiClient, queryClient, liveReplies],
  );

  useEffect(() => manager.activate(), [manager]);
  useReleaseNewConversation();

  return <ReplyStreamContext value={manager}>{children}</ReplyStreamContext>;
}

export function useReplyStreamManager(): ReplyStreamManager {
  return useRequiredContext(ReplyStreamContext, 'ReplyStreamProvider');
}
