import { memo, type Ref } from 'react';
import { View } from 'react-native';
import type { Question } from '../../types/content';
import { Column, Row } from '../atoms/Flex';
import { SurfaceCard } from '../atoms/SurfaceCard';
import { TextTile } from '../atoms/TextTile';
import { FigureView } from '../content/FigureView';
import { RichText } from '../content/RichText';

interface QuestionPromptProps {
  question: Question;
  /** Shown beside the stem when given. */
  questionNumber?: number;
  /** Receives the view of the number, where a screen reader starts the question. */
  numberRef?: Ref<View>;
  /** Leaves out the figure's own card. */
  isInsideCard?: boolean;
}

export const QuestionPrompt = memo(
  ({ question, questionNumber, numberRef, isInsideCard }: QuestionPromptProps) => {
    const { stem, imageAsset, assets } = question;
    const figure = imageAsset ? assets.figures[imageAsset] : null;
    const FigureContainer = isInsideCard || figure?.kind === 'table' ? Column : SurfaceCard;
    return (
      <Column gap="md">
        <Row gap="md" align="flex-start">
          {questionNumber !== undefined && (
            <View
              ref={numberRef}
              accessible
              role="heading"
              aria-label={`Question ${questionNumber}`}
            >
              <TextTile text={questionNumber} tone="selected" />
            </View>
          )}
          <Column grows>
            <RichText markdown={stem} assets={assets} />
          </Column>
        </Row>
        {figure && (
          <FigureContainer>
            <FigureView figure={figure} assets={assets} />
          </FigureContainer>
        )}
      </Column>
    );
  },
);
