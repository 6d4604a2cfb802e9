import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import { parseEnvironment } from './config/environment.config.js';
import { sendApiException } from './errors/api-exception.filter.js';
import { ApiException } from './errors/api.exception.js';

const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

export async function createApp(): Promise<NestFastifyApplication> {
  // The adapter needs its options before dependency injection exists.
  const { TRUSTED_PROXY_HOPS, CORS_ORIGINS } = parseEnvironment(process.env);
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address: string, hopIndex: number) => hopIndex < TRUSTED_PROXY_HOPS,
    // Fastify's router rejects a malformed URL before any Nest filter runs.
    frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendApiException(new ApiException('invalid_request', error.message), reply),
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule, adapter, {
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  if (CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: CORS_ORIGINS,
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['Retry-After'],
    });
  }
  return app;
}
