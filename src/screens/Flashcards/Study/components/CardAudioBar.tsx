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
  const audioSide = useStore(flipStore, ({ isFlipped }) => {
    const visibleSide = isFlipped ? card?.back : card?.front;
    return visibleSide?.audioUri ? visibleSide : null;
  });
  // A clip ignores the iPhone's silent switch, so it never starts without a tap.
  const playsOnMount = useStore(flipStore, state => audioSide !== null && state.hasFlipped);
  return (
    <Column justify="center" style={!isShort && styles.bar}>
      {audioSide?.audioUri ? (
        <AudioClip
          fileName={audioSide.audioUri}
          durationSec={audioSide.audioSec ?? 1}
          playsOnMount={playsOnMount}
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
