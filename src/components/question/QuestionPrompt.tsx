import { memo } from 'react';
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
  /** Leaves out the figure's own card. */
  isInsideCard?: boolean;
}

export const QuestionPrompt = memo(
  ({ question, questionNumber, isInsideCard }: QuestionPromptProps) => {
    const { stem, imageAsset, assets } = question;
    const figure = imageAsset ? assets.figures[imageAsset] : null;
    const FigureContainer = isInsideCard || figure?.kind === 'table' ? Column : SurfaceCard;
    return (
      <Column gap="md">
        <Row gap="md" align="flex-start">
          {questionNumber !== undefined && <TextTile text={questionNumber} tone="selected" />}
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
