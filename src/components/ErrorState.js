import { EmptyState } from './EmptyState';

export function ErrorState({
  title = 'This could not be opened',
  message = 'Your saved work is safe on this phone.',
  onRetry,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={{ title: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
