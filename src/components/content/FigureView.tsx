import { memo } from 'react';
import { View } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import type { ContentAssets, Figure } from '../../types/content';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Flex';
import { Touchable } from '../atoms/Touchable';
import { DrawingView } from './DrawingView';
import { FigureViewer } from './FigureViewer';
import { TableView } from './TableView';

interface FigureViewProps {
  figure: Figure;
  assets: ContentAssets;
  /** False where a tap already has a meaning, as on a flashcard. */
  opensFullScreen?: boolean;
}

function FigureBody({ figure, assets, opensFullScreen = true }: FigureViewProps) {
  const viewer = useOverlay();
  if (figure.kind === 'table') {
    return <TableView table={figure} assets={assets} />;
  }
  if (!opensFullScreen) {
    return <DrawingView drawing={figure} />;
  }
  return (
    <>
      <Touchable aria-label={`Enlarge figure. ${figure.description}`} onPress={viewer.onOpen}>
        <View aria-hidden>
          <DrawingView drawing={figure} />
        </View>
      </Touchable>
      <FigureViewer drawing={figure} {...viewer} />
    </>
  );
}

export const FigureView = memo((props: FigureViewProps) => {
  const { label, caption } = props.figure;
  return (
    <Column gap="xs">
      {(label !== null || caption !== null) && (
        <AppText variant="label" color="textSecondary">
          {label !== null && <AppText variant="label" font="bold">{`${label}  `}</AppText>}
          {caption}
        </AppText>
      )}
      <FigureBody {...props} />
    </Column>
  );
});
