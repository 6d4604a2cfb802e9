import { Button } from '../atoms/Button';
import type { IconName } from '../atoms/icons';
import { IconTile } from '../atoms/IconTile';
import { EmptyState } from '../molecules/EmptyState';
import type { ScreenHeaderProps } from '../molecules/ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface MessageScreenProps {
  header: ScreenHeaderProps & { onBack: () => void };
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of a screen that has nothing to show, and leads back. */
export function MessageScreen({ header, icon, title, message }: MessageScreenProps) {
  return (
    <ScrollScreen header={header}>
      <EmptyState
        illustration={<IconTile icon={icon} tone="accentLight" size={72} isRound />}
        title={title}
        message={message}
      >
        <Button label="Done" onPress={header.onBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
