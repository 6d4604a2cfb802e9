import { z } from 'zod';
import { UUID_PATTERN } from '../validation/field.schema.js';

/** A position in the change sequence of one account. */
export interface Cursor {
  epoch: string;
  changeNumber: number;
}

const CURSOR_PATTERN = new RegExp(`^${UUID_PATTERN}:\\d{1,15}$`);

export function encodeCursor({ epoch, changeNumber }: Cursor): string {
  return `${epoch}:${changeNumber}`;
}

function decodeCursor(text: string): Cursor {
  const [epoch, changeNumber] = text.split(':');
  return { epoch, changeNumber: Number(changeNumber) };
}

// refine() instead of regex() keeps the format out of the OpenAPI document: the cursor is opaque.
export const cursorSchema = z
  .string()
  .refine(text => CURSOR_PATTERN.test(text), 'must be the cursor of an earlier sync response')
  .transform(decodeCursor);
