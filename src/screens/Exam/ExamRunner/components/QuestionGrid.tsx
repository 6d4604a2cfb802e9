import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Row } from '../../../../components/atoms/Flex';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { useBreakpoint } from '../../../../theme';
import { createRange, splitIntoChunks } from '../../../../utils/collections';
import { useStyles } from '../styles';
import { GridCell } from './GridCell';

interface QuestionGridProps {
  session: SectionSession;
  columnCount: number;
  isOnScreen: boolean;
  onSelect: (questionIndex: number) => void;
}

const GridRows = memo(
  ({
    session,
    columnCount,
    isOnScreen,
    topRowIndex,
    onSelect,
  }: QuestionGridProps & { topRowIndex: number }) => {
    const styles = useStyles();
    const list = useRef<FlashListRef<number[]>>(null);
    const isLoaded = useRef(false);
    const questionCount = session.exam.items.length;

    const rows = useMemo(() => {
      const cellCount = Math.ceil(questionCount / columnCount) * columnCount;
      return splitIntoChunks(createRange(cellCount), columnCount);
    }, [columnCount, questionCount]);

    const renderRow = useCallback(
      ({ item: questionIndexes }: { item: number[] }) => (
        <Row style={styles.gridRow}>
          {questionIndexes.map(index =>
            index < questionCount ? (
              <GridCell key={index} session={session} questionIndex={index} onSelect={onSelect} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Row>
      ),
      [onSelect, questionCount, session, styles],
    );

    const scrollToTopRow = useCallback(() => {
      list.current?.scrollToIndex({ index: topRowIndex, animated: false });
    }, [topRowIndex]);

    useEffect(() => {
      if (isLoaded.current && !isOnScreen) {
        scrollToTopRow();
      }
    }, [isOnScreen, scrollToTopRow]);

    function handleLoad() {
      isLoaded.current = true;
      scrollToTopRow();
    }

    return (
      <View style={styles.grid}>
        <FlashList ref={list} data={rows} renderItem={renderRow} onLoad={handleLoad} />
      </View>
    );
  },
);

/** A cell for each question. While it is off screen, it scrolls to the current one. */
export function QuestionGrid(props: QuestionGridProps) {
  // The rows above the current question that are in view when the grid opens.
  const contextRowCount = useBreakpoint().isShort ? 1 : 3;
  const topRowIndex = useStore(props.session, state =>
    Math.max(0, Math.floor(state.questionIndex / props.columnCount) - contextRowCount),
  );
  return <GridRows {...props} topRowIndex={useDeferredValue(topRowIndex)} />;
}
