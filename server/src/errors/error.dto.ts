import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_code',
    'expired_code',
    'unauthorized',
    'not_found',
    'account_deleted',
    'payload_too_large',
    'media_quota_exceeded',
    'unsupported_media',
    'rate_limited',
    'internal_error',
    'mail_unavailable',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ statusCode: z.int().min(400).max(599), code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 401,
  expired_code: 401,
  unauthorized: 401,
  not_found: 404,
  account_deleted: 410,
  payload_too_large: 413,
  media_quota_exceeded: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};
