import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/aim36',
  SMTP_URL: 'smtp://localhost:1025',
  JWT_SECRET: 'a'.repeat(32),
};

describe('parseEnvironment', () => {
  it('applies the default limits', () => {
    expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
      CODE_RESEND_INTERVAL_SEC: 30,
      CODES_PER_EMAIL_PER_HOUR: 5,
      CODES_PER_EMAIL_PER_DAY: 10,
      CODES_PER_IP_PER_HOUR: 300,
      MEDIA_QUOTA_BYTES: 1_073_741_824,
    });
  });

  it('splits CORS_ORIGINS at commas', () => {
    const variables = {
      ...REQUIRED_VARIABLES,
      CORS_ORIGINS: 'http://localhost:5173, https://example.com',
    };

    expect(parseEnvironment(variables).CORS_ORIGINS).toEqual([
      'http://localhost:5173',
      'https://example.com',
    ]);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['SMTP_URL', undefined],
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'short'],
    ['SMTP_URL', 'http://localhost'],
    ['PORT', '65536'],
    ['MEDIA_QUOTA_BYTES', ''],
    ['CORS_ORIGINS', '*'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      `Invalid environment: ${name}`,
    );
  });
});
