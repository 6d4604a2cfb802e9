import { describe, it } from 'vitest';
import { MediaService } from '../src/media/media.service.js';
import { createCard, createImageFile } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

const server = setUpTestServer();
const file = createImageFile();

async function signInWithFile() {
  const device = await server.signIn();
  await device.uploadMedia(file).expect(200);
  return device;
}

function purgeMedia(): Promise<void> {
  return server.app.get(MediaService).purgeUnreferencedMedia();
}

/** Runs the purge as if it had run `dayCount` days ago. */
async function purgeMediaDaysAgo(dayCount: number): Promise<void> {
  await purgeMedia();
  await server.query(
    'UPDATE media SET unreferenced_since = unreferenced_since - make_interval(days => $1)',
    [dayCount],
  );
}

describe('the daily media purge', () => {
  it('keeps media that has been unreferenced for 29 days', async () => {
    const device = await signInWithFile();
    await purgeMediaDaysAgo(29);

    await purgeMedia();

    await device.downloadMedia(file.id).expect(200);
  });

  it('erases media 30 days after the deletion of its card', async () => {
    const device = await signInWithFile();
    const card = createCard({ frontImageUri: file.id });
    await device.syncChanges({ cards: [card] });
    await device.syncChanges({ tombstones: [{ entity: 'cards', id: card.id }] });
    await purgeMediaDaysAgo(30);

    await purgeMedia();

    await device.downloadMedia(file.id).expect(404);
  });

  it.each(['frontImageUri', 'frontAudioUri', 'backImageUri', 'backAudioUri'])(
    'keeps media that %s references',
    async field => {
      const device = await signInWithFile();
      await device.syncChanges({ cards: [createCard({ [field]: file.id })] });
      await purgeMediaDaysAgo(30);

      await purgeMedia();

      await device.downloadMedia(file.id).expect(200);
    },
  );

  it('keeps media whose card arrives on the last day', async () => {
    const device = await signInWithFile();
    await purgeMediaDaysAgo(30);
    await device.syncChanges({ cards: [createCard({ frontImageUri: file.id })] });

    await purgeMedia();

    await device.downloadMedia(file.id).expect(200);
  });

  it('keeps media that is uploaded again on the last day', async () => {
    const device = await signInWithFile();
    await purgeMediaDaysAgo(30);
    await device.uploadMedia(file).expect(200);

    await purgeMedia();

    await device.downloadMedia(file.id).expect(200);
  });

  it('ignores a reference from another account', async () => {
    const owner = await signInWithFile();
    const otherAccount = await server.signIn();
    await otherAccount.syncChanges({ cards: [createCard({ frontImageUri: file.id })] });
    await purgeMediaDaysAgo(30);

    await purgeMedia();

    await owner.downloadMedia(file.id).expect(404);
  });
});
