import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import glyphPaths from '../../../content/dist/glyphs.json';
import { useColors } from '../../theme';
import type { DrawingFigure } from '../../types/content';
import { buildDrawingSvg } from '../../utils/drawingSvg';

interface DrawingViewProps {
  drawing: DrawingFigure;
  /** The most that the drawing grows beyond its natural size to fill its container. */
  maxScale?: number;
}

export function DrawingView({
  drawing,
  maxScale = drawing.kind === 'graph' ? 1.35 : 1,
}: DrawingViewProps) {
  const colors = useColors();
  const svg = useMemo(() => buildDrawingSvg(drawing, colors, glyphPaths), [drawing, colors]);
  const { width, height } = drawing.viewBox;
  return (
    <View
      accessible
      role="img"
      aria-label={drawing.description}
      style={[styles.drawing, { maxWidth: width * maxScale }]}
    >
      <View style={{ aspectRatio: width / height }}>
        <SvgXml xml={svg} width="100%" height="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { width: '100%', alignSelf: 'center' } });
