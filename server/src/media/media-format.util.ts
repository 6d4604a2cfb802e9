interface MediaFormat {
  contentType: string;
  /** The MIME types that file-type reports for content of this format. */
  detectedTypes: string[];
}

const IMAGE_FORMAT: MediaFormat = { contentType: 'image/jpeg', detectedTypes: ['image/jpeg'] };

// file-type reads only the container's brand, and reports the generic brands as video/mp4.
const AUDIO_FORMAT: MediaFormat = {
  contentType: 'audio/mp4',
  detectedTypes: ['audio/x-m4a', 'audio/mp4', 'video/mp4'],
};

export function getMediaFormat(mediaId: string): MediaFormat {
  return mediaId.endsWith('.jpg') ? IMAGE_FORMAT : AUDIO_FORMAT;
}
