import { EmptyState, ErrorState, ScreenScrollView } from '@branchlight/design';
import type { ReactElement } from 'react';

import { getErrorText } from '../api/errorText';
import { useStackNavigation } from '../navigation/routes';
import type { UnavailableStatus } from './useConversationTree';

interface ConversationUnavailableProps {
  status: UnavailableStatus;
  error: Error | null;
  onRetry: () => void;
}

export function ConversationUnavailable({
  status,
  error,
  onRetry,
}: ConversationUnavailableProps): ReactElement {
  const navigation = useStackNavigation();
  const backAction = {
    label: 'Go to Chats',
    onPress: () => navigation.popTo('Tabs', { screen: 'Chats' }),
  };

  return (
    <ScreenScrollView>
      {status === 'notDownloaded' && (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Not downloaded yet"
          message="This chat isn’t on this device. It will open as soon as you’re connected."
          action={backAction}
        />
      )}
      {status === 'deleted' && (
        <EmptyState
          icon="trash-can-outline"
          tone="neutral"
          title="This chat was deleted"
          message="Its messages and branches are no longer available."
          action={backAction}
        />
      )}
      {status === 'failed' && (
        <ErrorState
          title="Couldn’t open this chat"
          message={getErrorText(error)}
          onRetry={onRetry}
        />
      )}
    </ScreenScrollView>
  );
}
