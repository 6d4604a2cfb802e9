import { useNavigation } from '@react-navigation/native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Button } from '../../../../components/atoms/Button';
import { EmptyState } from '../../../../components/molecules/EmptyState';
import { useBreakpoint, useColors } from '../../../../theme';

function Illustration() {
  const colors = useColors();
  const { isShort } = useBreakpoint();
  return (
    <Svg aria-hidden width={256} height={isShort ? 100 : 212} viewBox="0 0 256 212">
      <Circle cx={124} cy={106} r={104} fill={colors.surfaceMuted} />
      <Rect
        x={2}
        y={40}
        width={226}
        height={144}
        rx={16}
        fill={colors.surface}
        stroke={colors.border}
      />
      <Path d="M22 80H208M22 118H208M22 156H208" stroke={colors.border} />
      <Path
        d="M36 152L84 124L128 130L212 52"
        fill="none"
        stroke={colors.borderStrong}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle
        cx={36}
        cy={152}
        r={11.5}
        fill={colors.brand}
        stroke={colors.accentLight}
        strokeWidth={9}
      />
      <G fill={colors.surface} stroke={colors.borderStrong} strokeWidth={2}>
        <Circle cx={84} cy={124} r={6} />
        <Circle cx={128} cy={130} r={6} />
      </G>
      <Circle cx={212} cy={52} r={40} fill={colors.brand} />
      <G fill="none" strokeWidth={6}>
        <Circle cx={212} cy={52} r={27} stroke={colors.accent} />
        <Circle cx={212} cy={52} r={15.5} stroke={colors.accentLight} />
      </G>
      <Circle cx={212} cy={52} r={7} fill={colors.accent} />
    </Svg>
  );
}

export function EmptyProgress() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration />}
      title="Take a test to see progress"
      message="Your scores and concept mastery will appear here after your first test."
    >
      <Button label="Start a full exam" onPress={() => navigation.navigate('ExamSetup')} />
      <Button
        label="Try one subject"
        tone="neutral"
        onPress={() => navigation.navigate('ExamSetup', { subject: 'english' })}
      />
    </EmptyState>
  );
}
