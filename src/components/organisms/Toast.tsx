import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Reveal } from '../atoms/Reveal';
import { Notice, type NoticeProps } from '../molecules/Notice';

/** Below the header, where it covers neither the back button nor the keyboard and main action. */
const TOP_OFFSET = 62;

export function Toast({
  action,
  onDismiss,
  ...noticeProps
}: NoticeProps & { onDismiss: () => void }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_OFFSET;

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <View style={[styles.container, action ? styles.interactive : styles.passive, { top }]}>
      <View style={styles.frame}>
        <Reveal>
          <View style={styles.shadow}>
            <Notice
              tone="selected"
              icon="check"
              {...noticeProps}
              action={action && { ...action, onPress: runAction }}
            />
          </View>
        </Reveal>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  frame: { width: '100%', maxWidth: sizes.maxDialogWidth },
  shadow: { borderRadius: radii.input, boxShadow: `0 6px 20px ${colors.shadow}` },
}));
