import { useCallback, useEffect, useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Flex';
import { IconButton } from '../../../components/atoms/IconButton';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useStore } from '../../../hooks/useStore';
import { useMediaUri } from '../../../modules/media/useMediaUri';
import { useRuntime } from '../../../modules/runtime/RuntimeContext';
import { createStylesHook, radii, spacing } from '../../../theme';
import { MediaUnavailable } from './MediaUnavailable';

interface AudioClipProps {
  fileName: string;
  durationSec: number;
  playsOnMount?: boolean;
  /** Playback would interrupt a recording, because both use one audio session. */
  isDisabled?: boolean;
}

function ClipPlayer({
  uri,
  durationSec,
  playsOnMount,
  isDisabled,
}: Omit<AudioClipProps, 'fileName'> & { uri: string }) {
  const styles = useStyles();
  const { playback, services } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const positionMs = useStore(playback, state =>
    state.playingUri === uri ? state.positionMs : null,
  );

  const playClip = useCallback(
    () => playback.playClip(uri).catch(() => setHasFailed(true)),
    [playback, uri],
  );
  const stopClip = useCallback(() => {
    playback.stopClip(uri).catch(services.reporter.recordError);
  }, [playback, services, uri]);

  useEffect(() => {
    if (playsOnMount) {
      playClip();
    }
    return stopClip;
  }, [playClip, playsOnMount, stopClip]);

  useAppStateChange(isActive => !isActive && stopClip());

  if (hasFailed) {
    return <MediaUnavailable icon="microphone" />;
  }
  return (
    <Row gap="md" style={styles.player}>
      {positionMs === null ? (
        <IconButton
          icon="play"
          label="Play audio"
          tone="selected"
          iconFill="onSelected"
          disabled={isDisabled}
          onPress={playClip}
        />
      ) : (
        <IconButton
          icon="stop"
          label="Stop audio"
          tone="selected"
          iconFill="onSelected"
          onPress={stopClip}
        />
      )}
      <Column grows>
        <ProgressBar
          fraction={(positionMs ?? 0) / 1000 / durationSec}
          color="selected"
          trackColor="surface"
          height={6}
        />
      </Column>
      <AppText variant="label" font="bold">{`${durationSec} s`}</AppText>
    </Row>
  );
}

export function AudioClip({ fileName, ...playerProps }: AudioClipProps) {
  const uri = useMediaUri(fileName);
  if (uri === null) {
    return <MediaUnavailable icon="microphone" />;
  }
  return uri && <ClipPlayer key={uri} uri={uri} {...playerProps} />;
}

const useStyles = createStylesHook(colors => ({
  player: {
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
