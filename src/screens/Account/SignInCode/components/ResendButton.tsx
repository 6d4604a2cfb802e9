import { AppText } from '../../../../components/atoms/AppText';
import { TextButton } from '../../../../components/atoms/TextButton';
import { useCountdown } from '../../../../hooks/useCountdown';
import { formatClock } from '../../../../utils/format';

interface ResendButtonProps {
  availableAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAtMs, isSending, onPress }: ResendButtonProps) {
  const remainingSec = useCountdown(availableAtMs);
  if (remainingSec === 0 && !isSending) {
    return <TextButton label="Send a new code" onPress={onPress} />;
  }
  return (
    <AppText variant="label" color="textSecondary" isTabular>
      {isSending ? 'Sending a new code' : `Send a new code in ${formatClock(remainingSec)}`}
    </AppText>
  );
}
