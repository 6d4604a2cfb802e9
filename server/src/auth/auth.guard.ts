import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiException } from '../errors/api.exception.js';
import {
  ACCESS_POLICY_KEY,
  type AccessPolicy,
  type AuthenticatedRequest,
} from './auth.decorator.js';
import { TokenService } from './token.service.js';

/** Verifies the bearer token. Services check that its account exists when they read or lock it. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokenService: TokenService,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const policy = this.reflector.get<AccessPolicy | undefined>(
      ACCESS_POLICY_KEY,
      context.getHandler(),
    );
    if (policy === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token === undefined) {
      throw new ApiException('unauthorized', 'Authorization header must be "Bearer <token>"');
    }
    request.claims = this.tokenService.verifyToken(token, {
      ignoreExpiration: policy === 'allowExpiredToken',
    });
    return true;
  }
}
