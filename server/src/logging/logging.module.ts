import { Module } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import { type Environment, environmentConfig } from '../config/environment.config.js';

// The default serializers would log the bearer token, the query string and the IP address.
const serializers = {
  req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
  res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
};

@Module({
  imports: [
    LoggerModule.forRootAsync({
      inject: [environmentConfig.KEY],
      useFactory: (environment: Environment) => ({
        pinoHttp: { level: environment.LOG_LEVEL, serializers },
      }),
    }),
  ],
})
export class LoggingModule {}
