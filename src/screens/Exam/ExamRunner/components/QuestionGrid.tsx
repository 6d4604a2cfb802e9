import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Row } from '../../../../components/atoms/Flex';
import { useStore } from '../../../../hooks/useStore';
import { SectionSession } from '../../../../modules/exam/SectionSession';
import { createRange, splitIntoChunks } from '../../../../utils/collections';
import { useStyles } from '../styles';
import { GridCell } from './GridCell';

interface QuestionGridProps {
  session: SectionSession;
  columnCount: number;
  onSelect: (questionIndex: number) => void;
}

/** The rows above the current question that are in view when the grid opens. */
const CONTEXT_ROW_COUNT = 3;

const GridRows = memo(
  ({
    session,
    columnCount,
    topRowIndex,
    onSelect,
  }: QuestionGridProps & { topRowIndex: number }) => {
    const styles = useStyles();
    const list = useRef<FlashListRef<number[]>>(null);
    const [isLoaded, setIsLoaded] = useState(false);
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

    useEffect(() => {
      if (isLoaded) {
        list.current?.scrollToIndex({ index: topRowIndex, animated: false });
      }
    }, [isLoaded, topRowIndex]);

    return (
      <View style={styles.grid}>
        <FlashList ref={list} data={rows} renderItem={renderRow} onLoad={() => setIsLoaded(true)} />
      </View>
    );
  },
);

/** A cell for each question, scrolled to keep the current one in view. */
export function QuestionGrid(props: QuestionGridProps) {
  const topRowIndex = useStore(props.session, state =>
    Math.max(0, Math.floor(state.questionIndex / props.columnCount) - CONTEXT_ROW_COUNT),
  );
  return <GridRows {...props} topRowIndex={useDeferredValue(topRowIndex)} />;
}
