import {
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  type StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-fastify/multipart';
import { ApiBearerAuth, ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { AccountId } from '../auth/auth.decorator.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { MediaFilePipe } from './media-file.pipe.js';
import {
  MAX_MEDIA_BYTES,
  type MediaFile,
  UploadMediaRequest,
  type UploadMediaResponse,
  uploadMediaResponseSchema,
} from './media.dto.js';
import { MediaService } from './media.service.js';

const UPLOAD_LIMITS = { fileSize: MAX_MEDIA_BYTES, files: 1, fields: 0 };
const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } };

@ApiBearerAuth()
@Controller('media')
export class MediaController {
  constructor(private readonly mediaService: MediaService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(FileInterceptor('file', { limits: UPLOAD_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({ type: UploadMediaRequest })
  @ApiOkResponse({ description: 'The file is stored', standardSchema: uploadMediaResponseSchema })
  @ApiErrors(
    'invalid_request',
    'unauthorized',
    'account_deleted',
    'payload_too_large',
    'media_quota_exceeded',
    'unsupported_media',
  )
  uploadMedia(
    @AccountId() accountId: string,
    @UploadedFile(MediaFilePipe) file: MediaFile,
  ): Promise<UploadMediaResponse> {
    return this.mediaService.uploadMedia(accountId, file);
  }

  @Get(':id')
  @Header('Cache-Control', 'no-store')
  @Header('X-Content-Type-Options', 'nosniff')
  @ApiOkResponse({
    description: 'The bytes of the file',
    content: { 'image/jpeg': BINARY_CONTENT, 'audio/mp4': BINARY_CONTENT },
  })
  @ApiErrors('unauthorized', 'not_found', 'account_deleted')
  downloadMedia(
    @AccountId() accountId: string,
    @Param('id') mediaId: string,
  ): Promise<StreamableFile> {
    return this.mediaService.downloadMedia(accountId, mediaId);
  }
}
