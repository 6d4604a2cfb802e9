import { Button } from '../atoms/Button';
import { IconTile } from '../atoms/IconTile';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'This didn’t load',
  message = 'Your saved work is still on this device. Try again.',
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      illustration={<IconTile icon="alert" tone="danger" size={64} isRound />}
      title={title}
      message={message}
    >
      <Button label="Try again" icon="retry" onPress={onRetry} />
    </EmptyState>
  );
}
