import { execSync } from 'node:child_process';
import {
  createDatabase,
  migrateServerDatabase,
  replaceDatabaseName,
} from '../../dev/backend/database';
import { loadDevEnvironment } from '../../dev/backend/environment';
import { BACKEND_URLS, PREVIEW_URL, SMTP_URL } from './urls';

/** Starts the built server on an empty database beside the one in `DATABASE_URL`. */
async function main() {
  const devEnvironment = loadDevEnvironment();
  const environment = {
    ...devEnvironment,
    DATABASE_URL: replaceDatabaseName(devEnvironment.DATABASE_URL, 'aim36_e2e'),
    SMTP_URL,
    PORT: new URL(BACKEND_URLS.apiUrl).port,
    CORS_ORIGINS: PREVIEW_URL,
    CODE_RESEND_INTERVAL_SEC: '0',
  };
  await createDatabase(environment.DATABASE_URL, { isRecreated: true });
  migrateServerDatabase(environment);
  execSync('npm run --silent build && npm start --silent', {
    cwd: 'server',
    env: environment,
    stdio: 'inherit',
  });
}

main();
