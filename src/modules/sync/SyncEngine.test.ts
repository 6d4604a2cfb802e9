import { waitFor } from '@testing-library/react-native';
import { setClock, shiftClock } from '../../../test/clock';
import { FakeApi } from '../../../test/fakes/FakeApi';
import { TestClient } from '../../../test/TestClient';
import { cardReviewsTable, cardsTable, decksTable } from '../../services/database/tables';
import { createRange } from '../../utils/collections';
import { signOut } from '../account/signIn';
import { readToken } from '../account/tokens';
import { updateUserGoals } from '../account/users';
import { findPackDeck } from '../content/contentPack';
import { deleteCard } from '../decks/cardRepository';
import { deleteDeck, updateDeck } from '../decks/deckRepository';
import { loadAttemptReport, loadExamHistory } from '../exam/history';

let api: FakeApi;
let phone: TestClient;
let tablet: TestClient;

beforeEach(async () => {
  api = new FakeApi();
  phone = await TestClient.createSignedIn(api);
  await phone.syncNow();
  tablet = await TestClient.createSignedIn(api);
});

async function syncBoth() {
  for (const client of [phone, tablet, phone]) {
    await client.syncNow();
  }
}

async function shareDeck() {
  const deckId = await phone.createDeck('Ions', ['Sulfate']);
  await syncBoth();
  return { deckId, card: (await phone.listAllCards())[0] };
}

describe('decks and cards', () => {
  it('removes a deleted deck from a device with an unchanged copy', async () => {
    const { deckId } = await shareDeck();
    await deleteDeck(phone.device.services, phone.scope, deckId);
    await syncBoth();

    expect([await phone.listDeckNames(), await tablet.listDeckNames()]).toEqual([[], []]);
  });

  it('purges a soft-deleted row only once the server acknowledges it', async () => {
    await deleteCard(phone.scope, (await shareDeck()).card);
    const rowCountBeforeSync = (await cardsTable.findRecords(phone.scope)).length;
    await phone.syncNow();

    expect([rowCountBeforeSync, (await cardsTable.findRecords(phone.scope)).length]).toEqual([
      1, 0,
    ]);
  });

  it('keeps both of two concurrent edits to a card', async () => {
    const { card } = await shareDeck();
    await phone.editCard(card, { frontText: 'From phone' });
    await tablet.editCard(card, { frontText: 'From tablet' });
    await syncBoth();

    expect(await phone.listFrontTexts()).toEqual(['From phone', 'From tablet']);
  });

  it('recovers a card that was added to a deck deleted elsewhere', async () => {
    const { deckId } = await shareDeck();
    await deleteDeck(phone.device.services, phone.scope, deckId);
    await tablet.addCard(deckId, { frontText: 'Nitrate' });
    await syncBoth();

    expect([await phone.listDeckNames(), await phone.listFrontTexts()]).toEqual([
      ['Recovered cards'],
      ['Nitrate'],
    ]);
  });

  it('delivers a later edit to a device whose clock is a year ahead', async () => {
    setClock('2028-01-08');
    const { deckId } = await shareDeck();
    setClock('2027-01-08');
    await updateDeck(tablet.scope, deckId, { name: 'Renamed', subject: '' });
    await syncBoth();

    expect(await phone.listDeckNames()).toEqual(['Renamed']);
  });

  it('keeps a rename that is made while a sync is in flight', async () => {
    const deckId = await phone.createDeck('Ions');
    const releaseResponses = api.delayResponses();
    const sync = phone.syncNow();
    await waitFor(() => expect(api.listRecords('decks')).toHaveLength(1));
    await updateDeck(phone.scope, deckId, { name: 'Renamed', subject: '' });
    releaseResponses();
    await sync;
    await tablet.syncNow();

    expect([await phone.listDeckNames(), await tablet.listDeckNames()]).toEqual([
      ['Renamed'],
      ['Renamed'],
    ]);
  });

  it('transfers more rows than fit in one page', async () => {
    await phone.createDeck('Large', createRange(1200).map(String));
    await syncBoth();

    expect(await tablet.listAllCards()).toHaveLength(1200);
  });

  it('backs up an edit without its NUL character', async () => {
    await phone.editCard((await shareDeck()).card, { frontText: 'Sulfate\u0000 ion' });
    await syncBoth();

    expect(await tablet.listFrontTexts()).toEqual(['Sulfate ion']);
  });

  it('backs up the other changes when one card is rejected', async () => {
    await phone.createDeck('Ions', ['Sulfate', 'Nitrate']);
    api.rejectedIds.add((await phone.listAllCards())[0].id);
    await syncBoth();

    expect([await phone.listFrontTexts(), await tablet.listFrontTexts()]).toEqual([
      ['Nitrate', 'Sulfate'],
      ['Sulfate'],
    ]);
  });
});

describe('history', () => {
  describe('after each device reviews 10 cards offline, 5 of them the same', () => {
    beforeEach(async () => {
      const { cardIds } = findPackDeck('chemistry');
      for (const index of createRange(10)) {
        await phone.reviewCard(cardIds[index], 'knew');
        await tablet.reviewCard(cardIds[index + 5], 'learning');
      }
      await syncBoth();
    });

    it('both have 20 reviews', async () => {
      expect(await cardReviewsTable.findRecords(phone.scope)).toHaveLength(20);
      expect(await cardReviewsTable.findRecords(tablet.scope)).toHaveLength(20);
    });

    it('both have the same 15 schedules', async () => {
      const listSchedules = ({ scope }: TestClient) =>
        scope.database.query('SELECT card_id, due_at FROM card_schedules ORDER BY card_id');
      const phoneSchedules = await listSchedules(phone);

      expect(phoneSchedules).toHaveLength(15);
      expect(await listSchedules(tablet)).toEqual(phoneSchedules);
    });
  });

  it('uploads nothing of an exam that is in progress', async () => {
    await phone.submitSections([1]);
    await phone.syncNow();

    expect([...api.listRecords('attempts'), ...api.listRecords('responses')]).toEqual([]);
  });

  it('restores a completed exam whole', async () => {
    await phone.submitSections([5], { subject: 'math', timeMultiplier: 1.5 });
    await syncBoth();
    const [{ attempt }] = await loadExamHistory(phone.scope);

    expect(await loadAttemptReport(tablet.scope, attempt.id)).toEqual(
      await loadAttemptReport(phone.scope, attempt.id),
    );
  });

  it('shares the target score and test date', async () => {
    await updateUserGoals(phone.runtime.userStore, phone.user.id, () => ({
      targetScore: 30,
      testDate: '2027-02-27',
    }));
    await syncBoth();

    expect(tablet.user).toMatchObject({ targetScore: 30, testDate: '2027-02-27' });
  });
});

describe('media', () => {
  beforeEach(async () => {
    await phone.addCard(await phone.createDeck('Ions'), { backImageUri: 'photo.jpg' });
  });

  it('downloads the files of a pulled card', async () => {
    await syncBoth();

    expect([...tablet.device.mediaFileNames]).toEqual(['photo.jpg']);
  });

  it('backs up the rows when an upload fails', async () => {
    api.mediaFailure = 'unreachable';
    await syncBoth();

    expect(await tablet.listFrontTexts()).toEqual(['Front']);
  });

  it('completes a failed upload in the next sync', async () => {
    api.mediaFailure = 'unreachable';
    await phone.syncNow();
    api.mediaFailure = null;
    await phone.syncNow();

    expect([...api.mediaIds]).toEqual(['photo.jpg']);
  });

  it('does not upload a refused file again before the next launch', async () => {
    api.mediaFailure = 'unsupported_media';
    await phone.syncNow();
    api.mediaFailure = null;
    await phone.syncNow();

    expect(api.mediaIds.size).toBe(0);
  });

  it('reports a full backup', async () => {
    api.mediaFailure = 'media_quota_exceeded';

    expect(await phone.syncNow()).toBe('quotaExceeded');
  });

  it('deletes the files of a card that was deleted elsewhere', async () => {
    await syncBoth();
    await deleteCard(phone.scope, (await phone.listAllCards())[0]);
    await syncBoth();

    expect([...tablet.device.mediaFileNames]).toEqual([]);
  });

  describe('after two files exceeded the quota', () => {
    beforeEach(async () => {
      await phone.addCard(await phone.createDeck('Acids'), { backAudioUri: 'clip.m4a' });
      api.mediaFailure = 'media_quota_exceeded';
      await phone.syncNow();
      api.mediaFailure = null;
    });

    it('uploads neither in the next sync', async () => {
      await phone.syncNow();

      expect([...api.mediaIds]).toEqual([]);
    });

    it('still reports a full backup', async () => {
      expect(await phone.syncNow()).toBe('quotaExceeded');
    });

    it('uploads both in a sync that retries transfers', async () => {
      await phone.syncNow({ retriesTransfers: true });

      expect([...api.mediaIds].sort()).toEqual(['clip.m4a', 'photo.jpg']);
    });
  });

  describe('after a download got a 404 because the upload was unfinished', () => {
    beforeEach(async () => {
      api.mediaFailure = 'unreachable';
      await syncBoth();
      api.mediaFailure = null;
      await phone.syncNow();
    });

    it('skips the file in the next sync', async () => {
      await tablet.syncNow();

      expect([...tablet.device.mediaFileNames]).toEqual([]);
    });

    it('downloads the file in a sync that retries transfers', async () => {
      await tablet.syncNow({ retriesTransfers: true });

      expect([...tablet.device.mediaFileNames]).toEqual(['photo.jpg']);
    });
  });
});

describe('a sync that renews the token', () => {
  beforeEach(() => shiftClock(2, 'day'));

  it('stores the new token', async () => {
    const { tokenStore } = phone.device.services;
    const oldToken = await readToken(tokenStore, phone.user.id);
    await phone.syncNow();

    expect(await readToken(tokenStore, phone.user.id)).not.toBe(oldToken);
  });

  it('reports a failed upload as pending', async () => {
    await phone.addCard(await phone.createDeck('Ions'), { backImageUri: 'photo.jpg' });
    api.mediaFailure = 'unreachable';

    expect(await phone.syncNow()).toBe('pending');
  });
});

describe('a token that has expired by the device clock', () => {
  beforeEach(async () => {
    await phone.addCard(await phone.createDeck('Ions'), { backImageUri: 'photo.jpg' });
    shiftClock(1, 'year');
  });

  it('leaves the backup pending while offline', async () => {
    api.failure = 'unreachable';

    expect(await phone.syncNow()).toBe('pending');
  });

  it('sends no file if the server refuses it', async () => {
    const uploadMedia = jest.spyOn(api, 'uploadMedia');
    api.failure = 'unauthorized';
    await phone.syncNow();

    expect(uploadMedia).not.toHaveBeenCalled();
  });

  it('uploads files if the server accepts it', async () => {
    await phone.syncNow();

    expect([...api.mediaIds]).toEqual(['photo.jpg']);
  });
});

describe('failures', () => {
  it('asks for a sign-in after a 401 and keeps the local data', async () => {
    await phone.createDeck('Ions');
    api.failure = 'unauthorized';

    expect([await phone.syncNow(), await phone.listDeckNames()]).toEqual(['needsSignIn', ['Ions']]);
  });

  it('uploads everything again when the database epoch changes', async () => {
    await shareDeck();
    api.restoreEmptyBackup();
    await phone.syncNow();

    expect([api.listRecords('user').length, api.listRecords('cards').length]).toEqual([1, 1]);
  });

  it('discards a 410 that arrives after sign-out', async () => {
    await phone.createDeck('Ions');
    const { scope } = phone;
    const requestCount = api.syncRequestCount;
    api.failure = 'account_deleted';
    const releaseResponses = api.delayResponses();
    const sync = phone.syncNow();
    await waitFor(() => expect(api.syncRequestCount).toBe(requestCount + 1));
    await signOut(phone.runtime);
    releaseResponses();

    expect([await sync, (await decksTable.findRecords(scope)).length]).toEqual(['canceled', 1]);
  });

  it('runs simultaneous requests as one sync', async () => {
    api.syncRequestCount = 0;
    await Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow()]);

    expect(api.syncRequestCount).toBe(1);
  });
});
