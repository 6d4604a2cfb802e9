import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, TONES, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSmall?: boolean;
}

export const Badge = memo(({ label, tone = 'muted', icon, isSmall }: BadgeProps) => {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        isSmall && styles.small,
        tone === 'surface' && { boxShadow: `0 0 0 1px ${colors.border}` },
        { backgroundColor: colors[fill] },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText variant={isSmall ? 'caption' : 'label'} font="semiBold" color={content}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
