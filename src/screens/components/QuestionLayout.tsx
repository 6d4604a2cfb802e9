import { createRef, useContext, useDeferredValue, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { InertContext } from '../../components/atoms/InertView';
import { Pager } from '../../components/organisms/Pager';
import { PassagePane } from '../../components/question/PassagePane';
import { SplitPane } from '../../components/question/SplitPane';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useStore } from '../../hooks/useStore';
import { useRuntime } from '../../modules/runtime/RuntimeContext';
import type { QuestionItem } from '../../types/content';
import { createRange, groupBy } from '../../utils/collections';
import { TextSizeButton } from './TextSizeButton';

export interface PassageContext {
  /** A line above the passage's title. */
  overline?: string;
  /** The question number of each anchor. */
  questionNumbers: Record<string, number>;
}

interface QuestionLayoutProps {
  items: QuestionItem[];
  /** One entry for each of `items`. */
  passageContexts: PassageContext[];
  currentIndex: number;
  /** `numberRef` goes to the `QuestionPrompt`. */
  renderQuestion: (questionIndex: number, numberRef: Ref<View>) => ReactNode;
}

/** One element, so that the memoized passage does not re-render because of it. */
const TEXT_SIZE_BUTTON = <TextSizeButton />;

/** Returns `currentIndex`, which a background pass then joins with its two neighbors. */
function useMountedIndexes(currentIndex: number, itemCount: number): number[] {
  const deferredIndex = useDeferredValue<number | null>(currentIndex, null);
  return createRange(itemCount).filter(
    index =>
      index === currentIndex || (deferredIndex !== null && Math.abs(index - deferredIndex) <= 1),
  );
}

/**
 * The current question together with its passage, as the exam runner and drills show it. Its
 * neighbors are laid out off screen, so moving to one of them renders almost nothing.
 */
export function QuestionLayout({
  items,
  passageContexts,
  currentIndex,
  renderQuestion,
}: QuestionLayoutProps) {
  const { settingsStore } = useRuntime();
  const fontScale = useStore(settingsStore, settings => settings.passageFontScale);
  const mountedIndexes = useMountedIndexes(currentIndex, items.length);

  const [numberRefs] = useState(() => items.map(() => createRef<View>()));
  const isInert = useContext(InertContext);
  useAccessibilityFocus(numberRefs[currentIndex], !isInert);

  const indexesByPassageId = groupBy(mountedIndexes, index => items[index].question.passageId);
  const passagePages = [...indexesByPassageId.values()].flatMap(indexes => {
    const index = indexes.includes(currentIndex) ? currentIndex : indexes[0];
    const { passage, question } = items[index];
    if (!passage) {
      return [];
    }
    const content = (
      <PassagePane
        {...passageContexts[index]}
        passage={passage}
        activeAnchorId={question.anchorId}
        fontScale={fontScale}
        accessory={TEXT_SIZE_BUTTON}
      />
    );
    return { key: passage.id, content };
  });
  const questionPages = mountedIndexes.map(index => ({
    key: String(index),
    content: renderQuestion(index, numberRefs[index]),
  }));

  const { passage } = items[currentIndex];
  return (
    <SplitPane passage={passage && <Pager pages={passagePages} currentKey={passage.id} />}>
      <Pager pages={questionPages} currentKey={String(currentIndex)} />
    </SplitPane>
  );
}
