import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook, radii, sizes, spacing, useBreakpoint, type Tone } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Button } from '../atoms/Button';
import { Column } from '../atoms/Flex';
import type { IconName } from '../atoms/icons';
import { IconTile } from '../atoms/IconTile';
import { Overlay, type OverlayControl } from './Overlay';

interface DialogProps extends OverlayControl {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  actions: { label: string; tone?: Tone; onPress: () => void }[];
  cancelLabel: string;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  icon,
  tone = 'warning',
  title,
  message,
  actions,
  cancelLabel,
  children,
}: DialogProps) {
  const styles = useStyles();
  const { isShort } = useBreakpoint();
  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="center">
      {closeAndRun => (
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          {!isShort && <IconTile icon={icon} tone={tone} size={56} isRound />}
          <Column gap="xs">
            <AppText variant="title2" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </Column>
          {children}
          <Column gap="sm">
            {actions.map(action => (
              <Button key={action.label} {...action} onPress={() => closeAndRun(action.onPress)} />
            ))}
            <Button label={cancelLabel} tone="neutral" onPress={onClose} />
          </Column>
        </ScrollView>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '88%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
