import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
