import {
  EmptyState,
  radius,
  Screen,
  ScreenScrollView,
  Skeleton,
  StackHeader,
} from '@branchlight/design';
import type { ReactElement } from 'react';

import { useStackNavigation } from '../navigation/routes';
import { ConversationUnavailable } from './ConversationUnavailable';
import type { useConversationTree } from './useConversationTree';

interface MissingMessageViewProps {
  title: string;
  treeResult: ReturnType<typeof useConversationTree>;
}

/** Replaces a screen whose conversation is loading or unavailable, or whose message is gone. */
export function MissingMessageView({
  title,
  treeResult: { status, error, refetch },
}: MissingMessageViewProps): ReactElement {
  const navigation = useStackNavigation();
  const closeScreen = (): void => navigation.goBack();

  return (
    <Screen header={<StackHeader title={title} backVariant="close" onBack={closeScreen} />}>
      {status === 'loading' && (
        <ScreenScrollView>
          {[1, 2, 3].map((cardNumber) => (
            <Skeleton key={cardNumber} height={96} borderRadius={radius.card} />
          ))}
        </ScreenScrollView>
      )}
      {status === 'ready' && (
        <ScreenScrollView>
          <EmptyState
            icon="trash-can-outline"
            tone="neutral"
            title="No longer in this chat"
            message="The branch that this was on has been deleted."
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        </ScreenScrollView>
      )}
      {status !== 'loading' && status !== 'ready' && (
        <ConversationUnavailable status={status} error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
