import { z } from 'zod';
import { userRecordSchema } from '../sync/record.dto.js';
import { uuidSchema } from '../validation/field.schema.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email().max(254))
  .describe('Trimmed and compared case-insensitively');

export const requestCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'RequestCodeRequest' });

export const requestCodeResponseSchema = z
  .object({
    resendAfterSec: z.int32().min(0).describe('Seconds until this email may request another code'),
  })
  .meta({ id: 'RequestCodeResponse' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
    previousAccountId: uuidSchema
      .nullable()
      .describe('The account id that the device holds for this email'),
  })
  .meta({ id: 'VerifyRequest' });

export const verifyResponseSchema = z
  .object({
    token: z.string(),
    accountId: uuidSchema,
    isPreviousAccountDeleted: z.boolean(),
    user: userRecordSchema.nullable(),
  })
  .meta({ id: 'VerifyResponse' });

export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;
export type RequestCodeResponse = z.infer<typeof requestCodeResponseSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
