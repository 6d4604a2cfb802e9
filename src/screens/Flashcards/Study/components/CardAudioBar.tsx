import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column } from '../../../../components/atoms/Flex';
import { useStore } from '../../../../hooks/useStore';
import { sizes, useBreakpoint } from '../../../../theme';
import type { DisplayCard } from '../../../../types/cards';
import { AudioClip } from '../../components/AudioClip';
import { FlipStore } from '../FlipStore';

interface CardAudioBarProps {
  card: DisplayCard | null | undefined;
  flipStore: FlipStore;
}

/** Plays the clip of the visible side. Without one, it explains the swipe. */
export function CardAudioBar({ card, flipStore }: CardAudioBarProps) {
  const { isShort } = useBreakpoint();
  const visibleSide = useStore(flipStore, ({ isFlipped }) =>
    isFlipped ? card?.back : card?.front,
  );
  // A clip ignores the iPhone's silent switch, so it never starts without a tap.
  const hasFlipped = useStore(flipStore, state => state.hasFlipped);
  return (
    <Column justify="center" style={!isShort && styles.bar}>
      {visibleSide?.audioUri ? (
        <AudioClip
          fileName={visibleSide.audioUri}
          durationSec={visibleSide.audioSec ?? 1}
          playsOnMount={hasFlipped}
        />
      ) : (
        !isShort && (
          <AppText variant="label" color="textSecondary" isCentered>
            Swipe right if you knew it, left to see it again.
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: sizes.button } });
