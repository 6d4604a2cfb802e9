import { z } from 'zod';

// Lowercase only: PostgreSQL returns UUIDs in lowercase, and an id must round-trip unchanged.
export const UUID_PATTERN = '[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}';

export const uuidSchema = z
  .string()
  .regex(new RegExp(`^${UUID_PATTERN}$`), 'must be a lowercase UUID')
  .meta({ format: 'uuid' });

export const mediaIdSchema = z
  .string()
  .regex(new RegExp(`^${UUID_PATTERN}\\.(jpg|m4a)$`), 'must be <uuid>.jpg or <uuid>.m4a');

export const contentIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,80}$/, 'must be 1 to 80 characters of a-z, 0-9 and hyphen');

// ISO 8601 has a year 0000, and PostgreSQL does not.
const yearCheck = z.refine<string>(
  value => !value.startsWith('0000'),
  'year must be at least 0001',
);

export const timestampSchema = z.iso.datetime({ precision: 3 }).check(yearCheck);

export const dateSchema = z.iso.date().check(yearCheck);

/** Text that PostgreSQL can store. */
export const textSchema = z
  .string()
  .refine(text => !text.includes('\0'), 'must not contain a NUL character')
  .refine(text => text.isWellFormed(), 'must not contain a lone surrogate');
