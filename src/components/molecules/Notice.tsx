import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, TONES, useColors, type Tone } from '../../theme';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import type { IconName } from '../atoms/icons';
import { TextButton } from '../atoms/TextButton';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'warning', icon = 'alert', action }: NoticeProps) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  useAnnouncement(tone === 'neutral' ? undefined : message);
  return (
    <Row wraps style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} color={content} />
      <AppText
        role="alert"
        variant="label"
        font="semiBold"
        color={content}
        grows
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextButton {...action} color={content} trailingIcon="chevronRight" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  message: { minWidth: '50%', paddingVertical: spacing.md },
});
