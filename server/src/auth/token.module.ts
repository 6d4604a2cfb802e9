import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { JwtModule, type JwtModuleOptions } from '@nestjs/jwt';
import { type Environment, environmentConfig } from '../config/environment.config.js';
import { TokenService } from './token.service.js';

function createJwtOptions(environment: Environment): JwtModuleOptions {
  // Given a string, jsonwebtoken first tries to parse it as an asymmetric key on every call.
  const secretKey = createSecretKey(environment.JWT_SECRET, 'utf8');
  return {
    secretOrKeyProvider: () => secretKey,
    signOptions: { algorithm: 'HS256' },
    verifyOptions: { algorithms: ['HS256'] },
  };
}

@Module({
  imports: [
    JwtModule.registerAsync({ inject: [environmentConfig.KEY], useFactory: createJwtOptions }),
  ],
  providers: [TokenService],
  exports: [TokenService],
})
export class TokenModule {}
