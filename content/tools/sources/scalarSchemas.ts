import { z } from 'zod';

// Sources are parsed with YAML's failsafe schema, so the choice `1.50` keeps its zero.
// Every scalar therefore arrives as a string.

export const textSchema = z.string().trim().min(1);

export const numberSchema = z
  .string()
  .regex(/^-?\d*\.?\d+$/, 'expected a decimal number')
  .transform(Number);

export const flagSchema = z.stringbool().default(false);

export const idSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lowercase letters, digits and hyphens');
