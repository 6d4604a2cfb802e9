import { Inject } from '@nestjs/common';
import { registerAs } from '@nestjs/config';
import { z } from 'zod';
import { formatIssues } from '../validation/issue.util.js';

/** Unlike z.coerce.number(), this rejects an empty value instead of reading it as 0. */
function createIntegerSchema({ min = 0, max = Number.MAX_SAFE_INTEGER } = {}) {
  return z
    .string()
    .regex(/^\d+$/, 'must be a nonnegative integer')
    .transform(Number)
    .pipe(z.int().min(min).max(max));
}

const originListSchema = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(origin => origin !== ''))
  .pipe(z.array(z.string().regex(/^https?:\/\/[^/]+$/, 'must be an HTTP origin without a path')));

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  JWT_SECRET: z.string().min(32),
  MAIL_FROM: z.string().includes('@').default('Aim36 <no-reply@localhost>'),
  HOST: z.string().min(1).default('localhost'),
  PORT: createIntegerSchema({ max: 65_535 }).default(3000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  CORS_ORIGINS: originListSchema.default([]),
  TRUSTED_PROXY_HOPS: createIntegerSchema().default(0),
  DATABASE_POOL_SIZE: createIntegerSchema({ min: 1 }).default(10),
  CODE_RESEND_INTERVAL_SEC: createIntegerSchema({ max: 3600 }).default(30),
  CODES_PER_EMAIL_PER_HOUR: createIntegerSchema({ min: 1 }).default(5),
  CODES_PER_EMAIL_PER_DAY: createIntegerSchema({ min: 1 }).default(10),
  CODES_PER_IP_PER_HOUR: createIntegerSchema({ min: 1 }).default(300),
  MEDIA_QUOTA_BYTES: createIntegerSchema().default(1024 ** 3),
});

export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment: ${formatIssues(result.error.issues)}`);
  }
  return result.data;
}

export const environmentConfig = registerAs('environment', () => parseEnvironment(process.env));

export const InjectEnvironment = () => Inject(environmentConfig.KEY);
