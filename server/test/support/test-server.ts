import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { QueryResultRow } from 'pg';
import supertest from 'supertest';
import { afterAll, beforeAll, inject, vi } from 'vitest';
import { createApp } from '../../src/app.factory.js';
import type { Environment } from '../../src/config/environment.config.js';
import { createDatabase, dropDatabase, getDatabaseUrl, queryDatabase } from './database.js';
import { createEmail } from './factories.js';
import { Inbox } from './inbox.js';
import { TestDevice } from './test-device.js';
import { JWT_SECRET } from './tokens.js';

type EnvironmentOverrides = Partial<Record<keyof Environment, string>>;

/** The application on a loopback port, with its own database and SMTP server. */
class TestServer {
  readonly inbox = new Inbox();
  app!: NestFastifyApplication;
  databaseName!: string;
  http!: supertest.Agent;

  async startApp(overrides: EnvironmentOverrides): Promise<void> {
    this.databaseName = await createDatabase(inject('templateDatabaseName'));
    const variables: EnvironmentOverrides = {
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      SMTP_URL: await this.inbox.startServer(),
      JWT_SECRET,
      LOG_LEVEL: 'silent',
      ...overrides,
    };
    for (const [name, value] of Object.entries(variables)) {
      vi.stubEnv(name, value);
    }
    this.app = await createApp();
    vi.unstubAllEnvs();
    await this.app.listen(0, '127.0.0.1');
    this.http = supertest(await this.app.getUrl());
  }

  async stopApp(): Promise<void> {
    await this.app.close();
    await this.inbox.stopServer();
    await dropDatabase(this.databaseName);
  }

  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
    return queryDatabase(this.databaseName, sql, values);
  }

  requestCode(email: string): supertest.Test {
    return this.http.post('/auth/request-code').send({ email });
  }

  verifyCode(email: string, code: string, previousAccountId: string | null = null): supertest.Test {
    return this.http.post('/auth/verify').send({ email, code, previousAccountId });
  }

  /** Requests a code and reads it from the inbox. */
  async receiveCode(email: string): Promise<string> {
    await this.requestCode(email).expect(200);
    return this.inbox.getLatestCode(email);
  }

  /** Moves the creation time of every code of `email` back by the SQL interval `interval`. */
  async backdateCodes(email: string, interval: string): Promise<void> {
    await this.query(
      'UPDATE sign_in_codes SET created_at = created_at - $2::interval WHERE email = $1',
      [email, interval],
    );
  }

  /** Signs in on a new device, and skips the resend interval so that `email` can sign in again. */
  async signIn(email = createEmail()): Promise<TestDevice> {
    const { body } = await this.verifyCode(email, await this.receiveCode(email)).expect(200);
    await this.backdateCodes(email, '30 seconds');
    return new TestDevice(this.http, email, body.accountId, body.token);
  }

  async signInOnTwoDevices(): Promise<[TestDevice, TestDevice]> {
    const email = createEmail();
    return [await this.signIn(email), await this.signIn(email)];
  }
}

/** Registers the hooks that start a server before the enclosing suite and stop it afterwards. */
export function setUpTestServer(overrides: EnvironmentOverrides = {}): TestServer {
  const server = new TestServer();
  beforeAll(() => server.startApp(overrides));
  afterAll(() => server.stopApp());
  return server;
}
