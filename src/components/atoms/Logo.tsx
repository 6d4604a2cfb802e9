import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

export const Logo = memo(({ size = 36 }: { size?: number }) => {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={280} fill={colors.brand} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M806.84,392.88A318 318 0 1 1 631.12,217.16"
          stroke={colors.accent}
          strokeWidth={76}
        />
        <Path
          d="M702.95,491.93A192 192 0 1 1 532.07,321.05"
          stroke={colors.accentLight}
          strokeWidth={64}
        />
      </G>
      <Circle cx={512} cy={512} r={92} fill={colors.accent} />
      <G transform="translate(512 512) rotate(-45)">
        <Path
          d="M0 0L124-50H420V50H124Z"
          fill={colors.brand}
          stroke={colors.brand}
          strokeWidth={36}
          strokeLinejoin="round"
        />
        <Path d="M0 0L116-47V47ZM134-50H362V50H134Z" fill={colors.onBrand} />
        <Path
          d="M380-50h34a30 30 0 0 1 30 30v40a30 30 0 0 1-30 30h-34Z"
          fill={colors.accentLight}
        />
      </G>
    </Svg>
  );
});
