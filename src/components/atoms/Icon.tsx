import { memo } from 'react';
import { useColors, type ColorName } from '../../theme';
import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

const ICON_STYLE = { flexShrink: 0 };

export const Icon = memo(
  ({ name, size = 20, color = 'text', fill, strokeWidth = 2 }: IconProps) => {
    const colors = useColors();
    const LucideIcon = ICONS[name];
    return (
      <LucideIcon
        aria-hidden
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
        style={ICON_STYLE}
      />
    );
  },
);
