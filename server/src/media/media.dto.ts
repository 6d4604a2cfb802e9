import { ApiProperty } from '@nestjs/swagger';
import { z } from 'zod';
import { mediaIdSchema } from '../validation/field.schema.js';

export const MAX_MEDIA_BYTES = 5 * 1024 * 1024;

/** Documents the multipart body, which MediaFilePipe validates. */
export class UploadMediaRequest {
  @ApiProperty({
    type: 'string',
    format: 'binary',
    description: 'A JPEG image or an MP4 audio clip whose filename is the media id',
  })
  file: unknown;
}

export const uploadMediaResponseSchema = z
  .object({ id: mediaIdSchema })
  .meta({ id: 'UploadMediaResponse' });

export type UploadMediaResponse = z.infer<typeof uploadMediaResponseSchema>;

export interface MediaFile {
  id: string;
  content: Buffer;
}
