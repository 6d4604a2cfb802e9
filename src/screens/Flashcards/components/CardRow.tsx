import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Flex';
import { Icon } from '../../../components/atoms/Icon';
import { SurfaceCard } from '../../../components/atoms/SurfaceCard';
import { ListRow } from '../../../components/molecules/ListRow';
import { Sheet } from '../../../components/organisms/Sheet';
import { useOverlay } from '../../../hooks/useOverlay';
import type { DisplayCard, DisplaySide } from '../../../types/cards';
import { joinDetails } from '../../../utils/format';
import { AudioClip } from './AudioClip';
import { CardSideContent } from './CardSideContent';

function summarizeSide({ text, imageUri, audioUri }: DisplaySide): string {
  return text.replace(/\n+/g, '\n') || joinDetails(imageUri && 'Photo', audioUri && 'Audio');
}

export function CardRow({ card, onPress }: { card: DisplayCard; onPress: () => void }) {
  const sides = [card.front, card.back];
  const mediaIcons = (
    <>
      {sides.some(side => side.imageUri) && <Icon name="image" size={16} color="textSecondary" />}
      {sides.some(side => side.audioUri) && (
        <Icon name="microphone" size={16} color="textSecondary" />
      )}
    </>
  );
  return (
    <ListRow
      title={summarizeSide(card.front)}
      subtitle={summarizeSide(card.back)}
      maxLineCount={2}
      accessory={mediaIcons}
      onPress={onPress}
    />
  );
}

/** A row that opens both sides of its card in a sheet. */
export function CardPreviewRow({ card }: { card: DisplayCard }) {
  const sheet = useOverlay();
  return (
    <>
      <CardRow card={card} onPress={sheet.onOpen} />
      <Sheet {...sheet} title="Card">
        {() => (
          <Column gap="md">
            {[card.front, card.back].map((side, index) => (
              <SurfaceCard key={index}>
                <AppText variant="label" color="textSecondary">
                  {index === 0 ? 'Front' : 'Back'}
                </AppText>
                <CardSideContent side={side} />
                {side.audioUri !== null && (
                  <AudioClip fileName={side.audioUri} durationSec={side.audioSec ?? 1} />
                )}
              </SurfaceCard>
            ))}
          </Column>
        )}
      </Sheet>
    </>
  );
}
