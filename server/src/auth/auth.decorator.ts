import { createParamDecorator, type ExecutionContext, SetMetadata } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { TokenClaims } from './token.service.js';

export const ACCESS_POLICY_KEY = 'accessPolicy';

export type AccessPolicy = 'public' | 'allowExpiredToken';

export interface AuthenticatedRequest extends FastifyRequest {
  claims: TokenClaims;
}

function setAccessPolicy(policy: AccessPolicy): MethodDecorator {
  return SetMetadata(ACCESS_POLICY_KEY, policy);
}

function getClaims(context: ExecutionContext): TokenClaims {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().claims;
}

/** Exempts a route from authentication. */
export const Public = () => setAccessPolicy('public');

/** Lets a route accept a correctly signed token after its expiry. */
export const AllowExpiredToken = () => setAccessPolicy('allowExpiredToken');

export const Claims = createParamDecorator((_data, context) => getClaims(context));

export const AccountId = createParamDecorator((_data, context) => getClaims(context).accountId);
