import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';

interface MediaFormat {
  description: string;
  contentType: string;
  /** Can reject if `content` is truncated or corrupt. */
  matchesContent(content: Buffer): Promise<boolean>;
}

// file-type reads only the container's brand, and reports the generic brands as video/mp4.
const MP4_MIME_TYPES = ['audio/x-m4a', 'audio/mp4', 'video/mp4'];

async function isJpeg(content: Buffer): Promise<boolean> {
  const fileType = await fileTypeFromBuffer(content);
  return fileType?.mime === 'image/jpeg';
}

async function isAacInMp4(content: Buffer): Promise<boolean> {
  const fileType = await fileTypeFromBuffer(content);
  if (fileType === undefined || !MP4_MIME_TYPES.includes(fileType.mime)) {
    return false;
  }
  const { format } = await parseBuffer(content, 'audio/mp4', { skipCovers: true });
  return format.codec === 'MPEG-4/AAC' && !format.hasVideo;
}

const IMAGE_FORMAT: MediaFormat = {
  description: 'a JPEG image',
  contentType: 'image/jpeg',
  matchesContent: isJpeg,
};

const AUDIO_FORMAT: MediaFormat = {
  description: 'AAC audio in an MP4 container',
  contentType: 'audio/mp4',
  matchesContent: isAacInMp4,
};

export function getMediaFormat(mediaId: string): MediaFormat {
  return mediaId.endsWith('.jpg') ? IMAGE_FORMAT : AUDIO_FORMAT;
}
