import { memo } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { FigureView } from '../../../components/content/FigureView';
import { RichText } from '../../../components/content/RichText';
import { useBreakpoint } from '../../../theme';
import type { DisplaySide } from '../../../types/cards';
import { CardPhoto } from './CardPhoto';

const MAX_HEADLINE_LENGTH = 60;

/** The text, figure and photo of one side of a card. */
export const CardSideContent = memo(({ side }: { side: DisplaySide }) => {
  const { text, markdown, figure, assets, imageUri } = side;
  const isHeadline = text.length <= MAX_HEADLINE_LENGTH;
  const bodyFontSize = useBreakpoint().isNarrow ? 16 : 18;
  return (
    <Column gap="lg">
      {markdown !== null && (
        <RichText
          markdown={markdown}
          assets={assets}
          fontSize={isHeadline ? bodyFontSize + 3 : bodyFontSize}
          isCentered
        />
      )}
      {markdown === null && text !== '' && (
        <AppText
          variant={isHeadline ? 'title2' : 'heading'}
          font={isHeadline ? 'bold' : 'medium'}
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
