import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useColors } from '../../../../theme';
import { createRange } from '../../../../utils/collections';
import { buildPolylinePath, buildTicksPath, type Point } from '../../../../utils/svgPaths';
import { useStyles } from '../styles';

const TICK_TURNS = createRange(35).map(index => (index + 1) / 36);
const BUBBLE_LETTERS = [...'ABCDFGHJ'];
const FILLED_LETTERS = 'BH';
const TREND_POINTS: Point[] = [
  [18, 58],
  [42, 47],
  [64, 38],
  [90, 20],
];

function AnswerSheet() {
  const colors = useColors();
  return (
    <G transform="translate(-172 80) rotate(-7)">
      <Rect width={150} height={82} rx={16} fill={colors.onBrand} />
      {BUBBLE_LETTERS.map((letter, index) => {
        const isFilled = FILLED_LETTERS.includes(letter);
        return (
          <G
            key={letter}
            transform={`translate(${27 + (index % 4) * 32} ${25 + Math.floor(index / 4) * 32})`}
          >
            <Circle
              r={12}
              fill={isFilled ? colors.brand : 'none'}
              stroke={isFilled ? colors.brand : colors.borderStrong}
            />
            <SvgText
              y={4}
              fontSize={11}
              fontFamily={fonts.bold}
              textAnchor="middle"
              fill={isFilled ? colors.accentLight : colors.brandTrack}
            >
              {letter}
            </SvgText>
          </G>
        );
      })}
    </G>
  );
}

export function WelcomeIllustration() {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="-180 -180 360 360" style={StyleSheet.absoluteFill}>
        <Circle r={176} fill={colors.brandMuted} opacity={0.3} />
        <Circle r={150} fill={colors.brandMuted} opacity={0.45} />
        <G strokeWidth={8} strokeLinecap="round">
          <Path d={buildTicksPath(TICK_TURNS.slice(0, 29), 116, 134)} stroke={colors.accent} />
          <Path d={buildTicksPath(TICK_TURNS.slice(29), 116, 134)} stroke={colors.accentLight} />
          <Path d={buildTicksPath([0], 108, 142)} stroke={colors.onBrand} />
        </G>
        <Circle r={88} fill="none" stroke={colors.brandTrack} strokeWidth={10} />
        <Circle r={68} fill={colors.accentLight} />
        <SvgText
          y={25}
          fontSize={70}
          fontFamily={fonts.extraBold}
          textAnchor="middle"
          fill={colors.onAccent}
        >
          36
        </SvgText>

        <G transform="translate(41 -38) rotate(-44)">
          <Rect x={120} y={-14} width={37} height={28} rx={9} fill={colors.accent} />
          <Path d="M0 0L30-14H134V14H30Z" fill={colors.onBrand} />
          <Path d="M0 0L30-14V14Z" fill={colors.warningFill} opacity={0.5} />
          <Path d="M0 0L12-5.6V5.6Z" fill={colors.brand} />
          <Path d="M30 5H122V14H30ZM122-14H134V14H122Z" fill={colors.onBrandSecondary} />
        </G>

        <G transform="translate(-175 -148) rotate(-11)">
          <Rect x={10} y={-6} width={76} height={62} rx={14} fill={colors.brandTrack} />
          <Rect width={76} height={60} rx={14} fill={colors.accent} />
          <Path
            d="M38 22q-3-5-9-5h-8v23h10q5 0 7 5q2-5 7-5h10v-23h-8q-6 0-9 5v23"
            fill="none"
            stroke={colors.onAccent}
            strokeWidth={2.6}
            strokeLinejoin="round"
          />
        </G>

        <AnswerSheet />

        <G transform="translate(70 70) rotate(7)">
          <Rect width={106} height={78} rx={16} fill={colors.brandTrack} />
          <Path
            d={buildPolylinePath(TREND_POINTS)}
            fill="none"
            stroke={colors.accentLight}
            strokeWidth={3.5}
          />
          {TREND_POINTS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={5} fill={colors.accentLight} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
