import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { conceptLoaders, deckLoaders, questionLoaders } from '../../content/dist';
import { Column } from '../../src/components/atoms/Flex';
import { Separator } from '../../src/components/atoms/Separator';
import { SurfaceCard } from '../../src/components/atoms/SurfaceCard';
import { RichText } from '../../src/components/content/RichText';
import { Section } from '../../src/components/molecules/Section';
import { ChoiceRationales } from '../../src/components/question/AnswerExplanation';
import { ChoiceList } from '../../src/components/question/ChoiceList';
import { QuestionPrompt } from '../../src/components/question/QuestionPrompt';
import { PageColumn } from '../../src/components/templates/PageColumn';
import { convertPackCard } from '../../src/modules/decks/displayCards';
import { LessonParts } from '../../src/screens/Concepts/components/LessonBody';
import { CardSideContent } from '../../src/screens/Flashcards/components/CardSideContent';
import type { Question } from '../../src/types/content';
import '../preview.css';

function ignoreChoice() {}

function renderQuestion(question: Question) {
  const answer = { question, questionNumber: 1, chosenIndex: null };
  return (
    <Column gap="md">
      <QuestionPrompt {...answer} />
      <ChoiceList
        {...answer}
        eliminatedIndexes={[]}
        onSelect={ignoreChoice}
        onToggleElimination={ignoreChoice}
      />
      <SurfaceCard>
        <RichText markdown={question.explanation} assets={question.assets} />
        <ChoiceRationales {...answer} />
      </SurfaceCard>
    </Column>
  );
}

/** Returns each item of a question chunk, a subject's lessons or a deck, drawn as the app draws it. */
async function renderChunk(chunkId: string): Promise<[id: string, element: ReactNode][]> {
  if (chunkId in questionLoaders) {
    const { passages, questions } = (await questionLoaders[chunkId]()).default;
    return [
      ...passages.map((passage): [string, ReactNode] => [
        passage.id,
        <RichText markdown={passage.body} assets={passage.assets} />,
      ]),
      ...questions.map((question): [string, ReactNode] => [question.id, renderQuestion(question)]),
    ];
  }
  const [kind, id] = chunkId.split('/');
  if (kind === 'lessons') {
    return (await conceptLoaders[id]()).default.map(concept => [
      concept.id,
      <LessonParts concept={concept} />,
    ]);
  }
  return (await deckLoaders[id]()).default.map(convertPackCard).map(card => [
    card.id,
    <SurfaceCard>
      <CardSideContent side={card.front} />
      <Separator />
      <CardSideContent side={card.back} />
    </SurfaceCard>,
  ]);
}

async function main() {
  const items = await renderChunk(
    new URLSearchParams(location.search).get('chunk') ?? 'classic-1-math',
  );
  createRoot(document.getElementById('root') as HTMLElement).render(
    <SafeAreaProvider>
      <ScrollView>
        <PageColumn gap="md">
          {items.map(([id, element]) => (
            <Section key={id} title={id}>
              <Column testID={id}>{element}</Column>
            </Section>
          ))}
        </PageColumn>
      </ScrollView>
    </SafeAreaProvider>,
  );
}

main();
