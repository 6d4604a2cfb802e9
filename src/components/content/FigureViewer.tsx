import { useState } from 'react';
import { PixelRatio, ScrollView, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createStylesHook, spacing } from '../../theme';
import type { DrawingFigure } from '../../types/content';
import { SegmentedControl } from '../molecules/SegmentedControl';
import { Overlay, type OverlayControl } from '../organisms/Overlay';
import { ScreenFrame } from '../templates/ScreenFrame';
import { DrawingView } from './DrawingView';

/** Android draws an SVG into one bitmap, and crashes on a very large one. */
const MAX_EDGE_PX = 4096;

const ZOOM_OPTIONS = [
  { value: 1, label: 'Fit' },
  { value: 1.5, label: '1.5×' },
  { value: 2.5, label: '2.5×' },
];

function ZoomableDrawing({ drawing, onClose }: { drawing: DrawingFigure; onClose: () => void }) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const { width, height, onLayout } = useLayoutSize();
  const fitScale = Math.min(width / drawing.viewBox.width, height / drawing.viewBox.height);
  const maxScale =
    MAX_EDGE_PX / PixelRatio.get() / Math.max(drawing.viewBox.width, drawing.viewBox.height);
  const scale = Math.min(zoom * fitScale, maxScale);
  return (
    <ScreenFrame
      header={{
        title: drawing.label ?? 'Figure',
        subtitle: drawing.caption ?? undefined,
        backIcon: 'close',
        onBack: onClose,
      }}
      footer={
        <SegmentedControl label="Zoom" options={ZOOM_OPTIONS} value={zoom} onChange={setZoom} />
      }
    >
      <ScrollView
        onLayout={onLayout}
        style={styles.viewport}
        contentContainerStyle={styles.growing}
      >
        <ScrollView horizontal contentContainerStyle={[styles.growing, styles.centered]}>
          <View style={{ width: drawing.viewBox.width * scale }}>
            <DrawingView drawing={drawing} maxScale={scale} />
          </View>
        </ScrollView>
      </ScrollView>
    </ScreenFrame>
  );
}

/** Shows a drawing full screen. */
export function FigureViewer({
  drawing,
  isOpen,
  onClose,
}: OverlayControl & { drawing: DrawingFigure }) {
  const styles = useStyles();
  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="center">
      {() => (
        <View style={styles.fullScreen}>
          <ZoomableDrawing drawing={drawing} onClose={onClose} />
        </View>
      )}
    </Overlay>
  );
}

const useStyles = createStylesHook(() => ({
  fullScreen: { flex: 1, alignSelf: 'stretch' },
  viewport: { flex: 1, margin: spacing.sm },
  growing: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
}));
