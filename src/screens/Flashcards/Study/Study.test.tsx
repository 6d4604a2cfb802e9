import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openDeck, pressButton } from '../../../../test/screens';
import { TestClient } from '../../../../test/TestClient';
import type { CardContent } from '../../../modules/decks/cardContent';
import { cardReviewsTable } from '../../../services/database/tables';

let client: TestClient;

async function studyCards(...contents: Partial<CardContent>[]) {
  const deckId = await client.createDeck('Ions');
  for (const content of contents) {
    await client.addCard(deckId, content);
  }
  await openDeck(client.device, 'Ions');
  await pressButton('Study');
  await screen.findByLabelText(/^Front:/);
}

async function flipCard() {
  const card = await screen.findByLabelText(/^(Front|Back):/);
  await act(async () =>
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );
}

beforeEach(async () => {
  client = await TestClient.createGuest();
});

it('exposes only the visible side to a screen reader', async () => {
  await studyCards({ frontText: 'Sulfate', backText: 'SO₄' }, { frontText: 'Nitrate' });

  expect(screen.getAllByLabelText(/^(Front|Back):/).map(card => card.props['aria-label'])).toEqual([
    'Front: Sulfate',
  ]);
  expect(screen.queryByText('SO₄')).not.toBeOnTheScreen();
});

it('announces the other side on a flip', async () => {
  await studyCards({ backText: 'SO₄' });
  await flipCard();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Back: SO₄');
});

it('shows typed text as typed, not as Markdown', async () => {
  await studyCards({ frontText: '**2*3** $x$' });

  expect(screen.getByLabelText('Front: **2*3** $x$')).toHaveTextContent(/\*\*2\*3\*\* \$x\$/);
});

it('plays the clip of the side that a flip reveals', async () => {
  await studyCards({
    frontAudioUri: 'front.m4a',
    frontAudioSec: 1,
    backAudioUri: 'back.m4a',
    backAudioSec: 1,
  });
  await flipCard();

  await waitFor(() => expect(client.device.playingUri).toBe('file:///media/back.m4a'));
});

it('plays no clip before the first tap', async () => {
  await studyCards({ frontAudioUri: 'front.m4a', frontAudioSec: 1 });
  await screen.findByRole('button', { name: 'Play audio' });

  expect(client.device.playingUri).toBeNull();
});

it('shows "Media unavailable" for a missing file', async () => {
  jest.spyOn(client.device.services.mediaStore, 'getUri').mockResolvedValue(null);
  await studyCards({ frontAudioUri: 'front.m4a', frontAudioSec: 1 });

  expect(await screen.findByText('Media unavailable')).toBeOnTheScreen();
});

it('removes the review of an undone grade', async () => {
  await studyCards({}, {});
  await pressButton('Knew it');
  await pressButton('Undo');

  expect(await cardReviewsTable.findRecords(client.scope)).toEqual([]);
});

describe('when the last card is marked "Still learning"', () => {
  beforeEach(async () => {
    await studyCards({ frontText: 'Sulfate' }, { frontText: 'Nitrate' });
    await pressButton('Knew it');
    await screen.findByText('Card 2 of 2');
    await pressButton('Still learning');
  });

  it('the card returns', async () => {
    expect(await screen.findByText('Another look')).toBeOnTheScreen();
  });

  it('the round can still be ended', async () => {
    await pressButton('End round');

    expect(screen.getByLabelText('Still learning: 1')).toBeOnTheScreen();
  });

  it('"Study missed cards" studies that card alone', async () => {
    await pressButton('End round');
    await pressButton('Study missed cards');

    expect(await screen.findByLabelText('Front: Nitrate')).toBeOnTheScreen();
    expect(screen.getByText('Card 1 of 1')).toBeOnTheScreen();
  });
});
