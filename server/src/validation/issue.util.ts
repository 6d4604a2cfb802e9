import { z } from 'zod';
import { ApiException } from '../errors/api.exception.js';

const MAX_REPORTED_ISSUE_COUNT = 10;

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

/** Returns one line that names the field of each issue, such as `changes.decks: Invalid input`. */
export function formatIssues(issues: readonly Issue[]): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path?.length ? `${z.core.toDotPath(path)}: ${message}` : message))
    .join('; ');
}

export function createValidationException(issues: readonly Issue[]): ApiException {
  return new ApiException('invalid_request', formatIssues(issues));
}

/** Returns the parsed `input`, or throws `invalid_request`. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationException(result.error.issues);
  }
  return result.data;
}
