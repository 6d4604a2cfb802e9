import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { redactError } from '../logging/redaction.util.js';
import { ApiException, RateLimitException } from './api.exception.js';
import type { ErrorCode, ErrorResponse } from './error.dto.js';

const ERROR_CODE_BY_FRAMEWORK_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media',
};

export function sendApiException(exception: ApiException, reply: FastifyReply): void {
  if (exception instanceof RateLimitException) {
    reply.header('Retry-After', exception.retryAfterSec);
  }
  const body: ErrorResponse = {
    statusCode: exception.getStatus(),
    code: exception.code,
    message: exception.message,
  };
  reply.status(body.statusCode).send(body);
}

/** Sends every error, including those of Nest and Fastify, as an ErrorResponse. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    sendApiException(this.convertError(error), host.switchToHttp().getResponse<FastifyReply>());
  }

  private convertError(error: unknown): ApiException {
    if (error instanceof ApiException) {
      return error;
    }
    if (error instanceof HttpException && error.getStatus() < 500) {
      const code = ERROR_CODE_BY_FRAMEWORK_STATUS[error.getStatus()] ?? 'invalid_request';
      return new ApiException(code, error.message);
    }
    this.logger.error({ error: redactError(error) }, 'Unhandled error');
    return new ApiException('internal_error', 'Internal server error');
  }
}
