import { describe, expect, it } from 'vitest';
import { createAudioFile, createImageFile, createList } from './support/factories.js';
import { setUpTestServer } from './support/test-server.js';

describe('upload and download', () => {
  const server = setUpTestServer();

  it.each([
    ['a JPEG', createImageFile(), 'image/jpeg'],
    ['a JPEG of exactly 5 MiB', createImageFile(5_242_880), 'image/jpeg'],
    ['AAC in an MP4 with the brand M4A', createAudioFile('aac.m4a'), 'audio/mp4'],
    ['AAC in an MP4 with the brand mp42', createAudioFile('aac-mp42.mp4'), 'audio/mp4'],
  ])('restores %s on another device', async (_description, file, contentType) => {
    const [phone, tablet] = await server.signInOnTwoDevices();
    await phone.uploadMedia(file).expect(200, { id: file.id });

    const { body } = await tablet
      .downloadMedia(file.id)
      .expect(200)
      .expect('Content-Type', contentType);

    expect(file.content.equals(body)).toBe(true);
  });

  it('keeps the first content when an id is uploaded again', async () => {
    const device = await server.signIn();
    const file = createImageFile(100);
    await device.uploadMedia(file).expect(200);

    await device.uploadMedia({ ...createImageFile(200), id: file.id }).expect(200);

    expect((await device.downloadMedia(file.id)).body).toHaveLength(100);
  });

  it('refuses a file above 5 MiB', async () => {
    const device = await server.signIn();

    const { body } = await device.uploadMedia(createImageFile(5_242_881)).expect(413);

    expect(body.code).toBe('payload_too_large');
  });

  it.each([
    ['HTML', Buffer.from('<!doctype html>')],
    ['MP4', createAudioFile().content],
    ['empty', Buffer.alloc(0)],
  ])('refuses %s content under a .jpg id', async (_description, content) => {
    const device = await server.signIn();

    const { body } = await device.uploadMedia({ ...createImageFile(), content }).expect(415);

    expect(body.code).toBe('unsupported_media');
  });

  it.each([
    ['Opus in an MP4', createAudioFile('opus.mp4').content],
    ['MP3 in an MP4', createAudioFile('mp3.mp4').content],
    ['AAC and video in an MP4', createAudioFile('aac-with-video.mp4').content],
    ['AAC in an ADTS stream', createAudioFile('aac-adts.aac').content],
    ['AAC in a QuickTime file', createAudioFile('aac-quicktime.mov').content],
    ['a truncated MP4', createAudioFile().content.subarray(0, 500)],
    ['a JPEG', createImageFile().content],
  ])('refuses %s under an .m4a id', async (_description, content) => {
    const device = await server.signIn();

    await device.uploadMedia({ ...createAudioFile(), content }).expect(415, {
      statusCode: 415,
      code: 'unsupported_media',
      message: 'file: content must be AAC audio in an MP4 container',
    });
  });

  it('rejects a filename that is not a media id', async () => {
    const device = await server.signIn();

    const { body } = await device
      .uploadMedia({ ...createImageFile(), id: 'photo.jpg' })
      .expect(400);

    expect(body.message).toBe('filename: must be <uuid>.jpg or <uuid>.m4a');
  });

  it('rejects a part that is not named file', async () => {
    const device = await server.signIn();
    const { id, content } = createImageFile();

    await device.createRequest('post', '/media').attach('photo', content, id).expect(400);
  });

  it('names the missing file of a JSON body', async () => {
    const device = await server.signIn();

    const { body } = await device.createRequest('post', '/media').send({}).expect(400);

    expect(body.message).toMatch(/^file: /);
  });

  it.each([
    ['without a boundary', 'multipart/form-data'],
    ['that is truncated', 'multipart/form-data; boundary=b'],
  ])('rejects a multipart body %s', async (_description, contentType) => {
    const device = await server.signIn();
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';

    await device.createRequest('post', '/media').type(contentType).send(body).expect(400);
  });

  it.each([
    ['an unknown id', createImageFile().id],
    ['a malformed id', '%00.jpg'],
  ])('returns not_found for %s', async (_description, mediaId) => {
    const device = await server.signIn();

    const { body } = await device.downloadMedia(mediaId).expect(404);

    expect(body.code).toBe('not_found');
  });
});

describe('a quota of 1,000 bytes', () => {
  const server = setUpTestServer({ MEDIA_QUOTA_BYTES: '1000' });

  it('refuses the file that would exceed the quota', async () => {
    const device = await server.signIn();
    await device.uploadMedia(createImageFile(600)).expect(200);

    const { body } = await device.uploadMedia(createImageFile(401)).expect(413);

    expect(body.code).toBe('media_quota_exceeded');
  });

  it('accepts a repeated upload when the quota is used up', async () => {
    const device = await server.signIn();
    const file = createImageFile(1000);
    await device.uploadMedia(file).expect(200);

    await device.uploadMedia(file).expect(200);
  });

  it('accepts 2 of 6 concurrent uploads of 400 bytes', async () => {
    const device = await server.signIn();

    const responses = await Promise.all(
      createList(6, () => device.uploadMedia(createImageFile(400))),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
  });
});
