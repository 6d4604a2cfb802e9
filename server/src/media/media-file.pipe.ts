import { Injectable, type PipeTransform } from '@nestjs/common';
import type { UploadedMultipartFile } from '@nestjs/platform-fastify/multipart';
import { z } from 'zod';
import { ApiException } from '../errors/api.exception.js';
import { mediaIdSchema } from '../validation/field.schema.js';
import { parseRequestInput } from '../validation/issue.util.js';
import { getMediaFormat } from './media-format.util.js';
import type { MediaFile } from './media.dto.js';

const uploadSchema = z.object({
  file: z.instanceof(Buffer, { error: 'must be a multipart file part' }),
  filename: mediaIdSchema,
});

/** Checks that an upload is named by a media id and that its content matches the extension. */
@Injectable()
export class MediaFilePipe implements PipeTransform {
  async transform(upload: UploadedMultipartFile | undefined): Promise<MediaFile> {
    const input = { file: upload?.buffer, filename: upload?.originalname };
    const { file: content, filename: id } = parseRequestInput(uploadSchema, input);
    const format = getMediaFormat(id);
    const isSupported = await format.matchesContent(content).catch(() => false);
    if (!isSupported) {
      throw new ApiException('unsupported_media', `file: content must be ${format.description}`);
    }
    return { id, content };
  }
}
