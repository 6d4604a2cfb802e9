import { HttpException } from '@nestjs/common';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error.dto.js';

export class ApiException extends HttpException {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message, STATUS_BY_ERROR_CODE[code]);
  }
}

export class RateLimitException extends ApiException {
  constructor(readonly retryAfterSec: number) {
    super('rate_limited', `Rate limit exceeded; retry after ${retryAfterSec} s`);
  }
}
