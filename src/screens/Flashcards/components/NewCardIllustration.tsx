import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';

export function NewCardIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={120} height={72} viewBox="-60 -32 120 72">
      <Rect
        x={-54}
        y={-24}
        width={64}
        height={52}
        rx={10}
        fill={colors.accentLight}
        transform="rotate(-11)"
      />
      <Rect
        x={-10}
        y={-24}
        width={64}
        height={52}
        rx={10}
        fill={colors.accent}
        transform="rotate(11)"
      />
      <Rect
        x={-37}
        y={-30}
        width={74}
        height={58}
        rx={12}
        fill={colors.brand}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Path
        d="M-12-1H12M0-13V11"
        stroke={colors.accentLight}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
