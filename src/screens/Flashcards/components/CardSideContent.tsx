import { memo } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { FigureView } from '../../../components/content/FigureView';
import { RichText } from '../../../components/content/RichText';
import type { DisplaySide } from '../../../types/cards';
import { CardPhoto } from './CardPhoto';

const MAX_HEADLINE_LENGTH = 60;

/** The text, figure and photo of one side of a card. */
export const CardSideContent = memo(({ side }: { side: DisplaySide }) => {
  const { text, markdown, figure, assets, imageUri } = side;
  const isShort = text.length <= MAX_HEADLINE_LENGTH;
  return (
    <Column gap="lg">
      {markdown !== null && (
        <RichText markdown={markdown} assets={assets} fontSize={isShort ? 21 : 18} isCentered />
      )}
      {markdown === null && text !== '' && (
        <AppText
          variant={isShort ? 'title2' : 'heading'}
          font={isShort ? 'bold' : 'medium'}
          isCentered
        >
          {text}
        </AppText>
      )}
      {figure && <FigureView figure={figure} assets={assets} opensFullScreen={false} />}
      {imageUri !== null && <CardPhoto fileName={imageUri} />}
    </Column>
  );
});
