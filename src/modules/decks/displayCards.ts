import type { UserScope } from '../../services/database/Table';
import type { DisplayCard, DisplaySide } from '../../types/cards';
import type { PackCard } from '../../types/content';
import type { Card } from '../../types/records';
import { findPackDeck, loadPackCard, loadPackCards } from '../content/contentPack';
import {
  createTextCardValues,
  toCardFormValues,
  type CardFormValues,
  type CardSideName,
} from './cardContent';
import { findCard, listCards } from './cardRepository';

/** A copied side keeps the pack's figure, and its typeset text until the text is edited. */
function toDisplaySide(
  values: CardFormValues,
  sideName: CardSideName,
  source: PackCard | null,
): DisplaySide {
  const side = values[sideName];
  if (!source) {
    return { ...side, markdown: null, figure: null, assets: { formulas: [], figures: {} } };
  }
  const { markdown, plainText, imageAsset } = source[sideName];
  return {
    ...side,
    assets: source.assets,
    markdown: side.text === plainText ? markdown : null,
    figure: imageAsset ? source.assets.figures[imageAsset] : null,
  };
}

function toDisplayCard(
  id: string,
  originalCardId: string,
  values: CardFormValues,
  source: PackCard | null,
): DisplayCard {
  return {
    id,
    originalCardId,
    front: toDisplaySide(values, 'front', source),
    back: toDisplaySide(values, 'back', source),
  };
}

export function convertPackCard(card: PackCard): DisplayCard {
  return toDisplayCard(
    card.id,
    card.id,
    createTextCardValues(card.front.plainText, card.back.plainText),
    card,
  );
}

async function convertOwnCard(card: Card): Promise<DisplayCard> {
  const source = card.sourceCardId ? await loadPackCard(card.sourceCardId) : null;
  return toDisplayCard(card.id, card.originalCardId, toCardFormValues(card), source);
}

/** Loads a ready-made or own card. Returns null if it has been deleted. */
export async function loadDisplayCard(
  scope: UserScope,
  cardId: string,
): Promise<DisplayCard | null> {
  const packCard = await loadPackCard(cardId);
  if (packCard) {
    return convertPackCard(packCard);
  }
  const card = await findCard(scope, cardId);
  return card && convertOwnCard(card);
}

export async function searchDisplayCards(
  scope: UserScope,
  deckId: string,
  searchText: string,
  limit: number,
): Promise<DisplayCard[]> {
  if (!findPackDeck(deckId)) {
    return Promise.all((await listCards(scope, deckId, { searchText, limit })).map(convertOwnCard));
  }
  const matchesSearch = ({ front, back }: PackCard) =>
    `${front.plainText}\n${back.plainText}`.toLowerCase().includes(searchText.toLowerCase());
  return (await loadPackCards(deckId)).filter(matchesSearch).slice(0, limit).map(convertPackCard);
}
