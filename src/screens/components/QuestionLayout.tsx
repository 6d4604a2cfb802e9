import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PassagePane } from '../../components/question/PassagePane';
import { SplitPane } from '../../components/question/SplitPane';
import { PageColumn } from '../../components/templates/PageColumn';
import { useStore } from '../../hooks/useStore';
import { useRuntime } from '../../modules/runtime/RuntimeContext';
import { spacing } from '../../theme';
import type { QuestionItem } from '../../types/content';
import { TextSizeButton } from './TextSizeButton';

interface QuestionLayoutProps {
  item: QuestionItem;
  passageOverline?: string;
  questionNumbers: Record<string, number>;
  /** A new value returns the question pane to its top. */
  scrollKey: string;
  children: ReactNode;
}

/** A question's content together with its passage, as the exam runner and drills show it. */
export function QuestionLayout({
  item,
  passageOverline,
  questionNumbers,
  scrollKey,
  children,
}: QuestionLayoutProps) {
  const { settingsStore } = useRuntime();
  const fontScale = useStore(settingsStore, settings => settings.passageFontScale);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const { passage, question } = item;
  const passagePane = passage && (
    <PassagePane
      key={passage.id}
      passage={passage}
      overline={passageOverline}
      activeAnchorId={question.anchorId}
      questionNumbers={questionNumbers}
      fontScale={fontScale}
      accessory={TEXT_SIZE_BUTTON}
    />
  );
  return (
    <SplitPane passage={passagePane}>
      <ScrollView ref={scrollView}>
        <PageColumn gap="md" style={styles.question}>
          {children}
        </PageColumn>
      </ScrollView>
    </SplitPane>
  );
}

/** One element, so that the memoized passage does not re-render because of it. */
const TEXT_SIZE_BUTTON = <TextSizeButton />;

const styles = StyleSheet.create({
  question: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
