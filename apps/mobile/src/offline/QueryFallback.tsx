import { EmptyState, ErrorState, ScreenScrollView } from '@branchlight/design';
import type { ReactElement, ReactNode } from 'react';

import { getErrorText } from '../api/errorText';

interface QueryFallbackProps {
  query: { isPaused: boolean; error: Error | null; refetch: () => Promise<unknown> };
  errorTitle: string;
  /** The loading state, unless the caller shows an edge-to-edge one itself. */
  children?: ReactElement;
}

/** The body of a screen whose query has no data: it is loading, waiting for a connection or failed. */
export function QueryFallback({ query, errorTitle, children }: QueryFallbackProps): ReactElement {
  function renderState(): ReactNode {
    if (query.isPaused) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title="Waiting for a connection"
          message="This will appear as soon as you’re connected."
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          title={errorTitle}
          message={getErrorText(query.error)}
          onRetry={() => void query.refetch()}
        />
      );
    }
    return children;
  }

  return <ScreenScrollView>{renderState()}</ScreenScrollView>;
}
