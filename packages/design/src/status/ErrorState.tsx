import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title: string;
  message: string;
  onRetry: () => void;
};

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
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
