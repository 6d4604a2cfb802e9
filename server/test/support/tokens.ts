import { randomBytes } from 'node:crypto';
import { JwtService } from '@nestjs/jwt';
import { DAY_SEC } from '../../src/auth/duration.constants.js';

export const JWT_SECRET = randomBytes(32).toString('hex');

/** Returns a 90-day token that was issued `ageDays` ago. */
export function createToken(accountId: string, { ageDays = 0, secret = JWT_SECRET } = {}): string {
  const iat = Math.floor(Date.now() / 1000) - ageDays * DAY_SEC;
  return new JwtService().sign({ sub: accountId, iat }, { secret, expiresIn: '90d' });
}

export function getRemainingDays(token: string): number {
  const { exp } = new JwtService().decode<{ exp: number }>(token);
  return Math.round((exp - Date.now() / 1000) / DAY_SEC);
}
