import { TestClient } from '../../../test/TestClient';
import { createStatement } from '../../services/database/statements';
import { cardsTable } from '../../services/database/tables';
import type { PackCard } from '../../types/content';
import type { Card } from '../../types/records';
import { createRange } from '../../utils/collections';
import { findPackDeck, loadPackCards } from '../content/contentPack';
import { listCards } from './cardRepository';
import { copyPackDeck, deleteDeck } from './deckRepository';
import { loadDisplayCard, searchDisplayCards } from './displayCards';

let client: TestClient;

beforeEach(async () => {
  client = await TestClient.createGuest();
});

it('stores no part of an import that fails', async () => {
  const { database } = client.scope;
  await database.runTransaction(() => [
    createStatement('CREATE UNIQUE INDEX unique_fronts ON cards (front_text)'),
  ]);

  await expect(client.createDeck('Ions', [...createRange(200).map(String), '0'])).rejects.toThrow(
    'UNIQUE',
  );

  expect([await client.listDeckNames(), await client.listFrontTexts()]).toEqual([[], []]);
});

it('deletes the media of a deleted deck', async () => {
  const deckId = await client.createDeck('Ions');
  await client.addCard(deckId, { frontImageUri: 'photo.jpg' });
  await deleteDeck(client.device.services, client.scope, deckId);

  expect([...client.device.mediaFileNames]).toEqual([]);
});

it('keeps an edited card in its position', async () => {
  const deckId = await client.createDeck('Ions', ['a', 'b', 'c']);
  await client.editCard((await client.listAllCards())[0], { frontText: 'z' });

  expect((await listCards(client.scope, deckId)).map(card => card.frontText)).toEqual([
    'z',
    'b',
    'c',
  ]);
});

it.each([
  ['ÉCOLE', ['école']],
  ['%', ['50%']],
  ['*', ['a*b']],
  ['[x^-1]', ['[x^-1]']],
  ["'", ["it's"]],
])('searches for %s as literal text', async (searchText, expectedTexts) => {
  const deckId = await client.createDeck('Mixed', ['école', '50%', 'a*b', '[x^-1]', "it's"]);

  expect(
    (await listCards(client.scope, deckId, { searchText })).map(card => card.frontText),
  ).toEqual(expectedTexts);
});

describe('a copy of a ready-made card', () => {
  let packCard: PackCard;
  let copiedCard: Card;

  beforeEach(async () => {
    packCard = (await loadPackCards('geometry')).find(card => card.back.imageAsset);
    await copyPackDeck(client.scope, findPackDeck('geometry'));
    copiedCard = await cardsTable.findRecord(client.scope, 'source_card_id = ?', [packCard.id]);
  });

  async function editBack() {
    await client.editCard(copiedCard, { backText: 'My words' });
    return (await searchDisplayCards(client.scope, copiedCard.deckId, 'My words', 1))[0];
  }

  it('shows the typeset side', async () => {
    expect((await loadDisplayCard(client.scope, copiedCard.id)).back.markdown).toBe(
      packCard.back.markdown,
    );
  });

  it('shows plain text only on the side that was edited', async () => {
    expect(await editBack()).toMatchObject({
      front: { markdown: packCard.front.markdown },
      back: { markdown: null, text: 'My words' },
    });
  });

  it('keeps the figure of an edited side', async () => {
    expect((await editBack()).back.figure).toBe(packCard.assets.figures.back);
  });
});
