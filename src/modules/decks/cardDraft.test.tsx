import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../../test/screens';
import { TestClient } from '../../../test/TestClient';
import type { Card } from '../../types/records';
import { continueAsGuest, signOut } from '../account/signIn';
import { readCardDraft } from './cardDraft';
import { deleteDeck } from './deckRepository';

let client: TestClient;
let card: Card;

beforeEach(async () => {
  client = await TestClient.createSignedIn();
  await client.addCard(await client.createDeck('Ions'), { backImageUri: 'original.jpg' });
  [card] = await client.listAllCards();
});

function readDraft() {
  return readCardDraft(client.device.services.keyValueStore, client.user.id);
}

async function createTextCard(frontText: string) {
  await client.createDeck('Acids', [frontText]);
  return (await client.listAllCards()).find(other => other.frontText === frontText);
}

async function discardRestoredDraft() {
  await launchApp(client.device);
  await screen.findByLabelText('Front text');
  await pressButton('Close');
  await pressButton('Discard changes');
}

describe('a draft without changes', () => {
  beforeEach(() => client.saveDraft(card));

  it('is removed at launch', async () => {
    await launchApp(client.device);

    await waitFor(async () => expect(await readDraft()).toBeNull());
  });

  it('keeps the file of a deleted card only until the next launch', async () => {
    await deleteDeck(client.device.services, client.scope, card.deckId);
    await launchApp(client.device);

    await waitFor(() => expect([...client.device.mediaFileNames]).toEqual([]));
  });
});

it('deletes the files of a draft that the draft of another card replaced', async () => {
  await client.saveDraft(card, { backImageUri: 'unsaved.jpg' });
  await client.saveDraft(await createTextCard('HCl'), { frontText: 'HBr' });
  await discardRestoredDraft();

  await waitFor(() => expect([...client.device.mediaFileNames]).toEqual(['original.jpg']));
});

describe('when a guest signs in to an account that has a changed draft', () => {
  let guestCard: Card;

  beforeEach(async () => {
    await client.saveDraft(card, { frontText: 'Account text', backImageUri: 'unsaved.jpg' });
    await signOut(client.runtime);
    await continueAsGuest(client.runtime);
    guestCard = await createTextCard('HCl');
  });

  it('restores the guest’s draft if it has changes', async () => {
    await client.saveDraft(guestCard, { frontText: 'Guest text' });
    await client.signIn();
    await launchApp(client.device);

    expect(await screen.findByLabelText('Front text')).toHaveDisplayValue('Guest text');
  });

  it('keeps the account’s draft if the guest’s has no changes', async () => {
    await client.saveDraft(guestCard);
    await client.signIn();

    expect((await readDraft()).values.front.text).toBe('Account text');
  });

  it('deletes the files of the replaced draft', async () => {
    await client.saveDraft(guestCard, { frontText: 'Guest text' });
    await client.signIn();
    await discardRestoredDraft();

    await waitFor(() => expect([...client.device.mediaFileNames]).toEqual(['original.jpg']));
  });
});
