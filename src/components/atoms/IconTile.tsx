import { memo } from 'react';
import { radii, TONES, useColors, type Tone } from '../../theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(({ icon, tone = 'neutral', size = 40, isRound }: IconTileProps) => {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const borderRadius = isRound ? radii.pill : size * 0.3;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size={Math.max(16, size / 2)} color={content} />
    </Column>
  );
});
