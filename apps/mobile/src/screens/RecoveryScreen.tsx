import { ErrorState, Screen, ScreenScrollView } from '@branchlight/design';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState
          title="Something went wrong"
          message="Branchlight couldn’t show that screen. Your chats and drafts are safe."
          onRetry={resetErrorBoundary}
        />
      </ScreenScrollView>
    </Screen>
  );
}
