import sharp from 'sharp';

/** Returns a JPEG of the app's logo, with the given stored size and EXIF orientation. */
export function createPhoto(width = 800, height = 600, orientation = 1): Promise<Buffer> {
  return sharp('assets/logo.svg')
    .resize(width, height)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
