import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from './error.dto.js';

/** Documents `routeCodes` and the codes that any route can return, grouped by HTTP status. */
export function ApiErrors(...routeCodes: ErrorCode[]) {
  const codes: ErrorCode[] = [...routeCodes, 'internal_error', 'database_unavailable'];
  const statuses = new Set(codes.map(code => STATUS_BY_ERROR_CODE[code]));
  const decorators = [...statuses].map(status =>
    ApiResponse({
      status,
      description: codes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      standardSchema: errorResponseSchema,
    }),
  );
  return applyDecorators(...decorators);
}
