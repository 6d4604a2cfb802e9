import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { ApiException } from '../errors/api.exception.js';
import { DAY_SEC } from './duration.constants.js';

const TOKEN_LIFETIME_SEC = 90 * DAY_SEC;
const RENEWAL_AGE_SEC = DAY_SEC;

export interface TokenClaims {
  accountId: string;
  issuedAtSec: number;
}

@Injectable()
export class TokenService {
  constructor(private readonly jwtService: JwtService) {}

  issueToken(accountId: string): string {
    return this.jwtService.sign({ sub: accountId }, { expiresIn: TOKEN_LIFETIME_SEC });
  }

  /** Returns a new token, or null while the current one is younger than `RENEWAL_AGE_SEC`. */
  renewTokenIfDue({ accountId, issuedAtSec }: TokenClaims): string | null {
    const ageSec = Date.now() / 1000 - issuedAtSec;
    return ageSec >= RENEWAL_AGE_SEC ? this.issueToken(accountId) : null;
  }

  verifyToken(token: string, options: { ignoreExpiration: boolean }): TokenClaims {
    try {
      const payload = this.jwtService.verify<{ sub: string; iat: number }>(token, options);
      return { accountId: payload.sub, issuedAtSec: payload.iat };
    } catch {
      throw new ApiException('unauthorized', 'Bearer token is invalid or expired');
    }
  }
}
