import fs from 'node:fs';
import concurrently from 'concurrently';
import { createDatabase, migrateServerDatabase } from './backend/database';
import { loadDevEnvironment } from './backend/environment';
import { getInboxCommand, waitForValue } from './backend/inbox';
import { seedAccount } from './backend/seedAccount';
import { generateHistory, SAMPLE_STUDENT_SIZE } from './sample/generateHistory';

const SAMPLE_STUDENT_EMAIL = 'student@example.com';
const STARTUP_TIMEOUT_MS = 180_000;

const environment = loadDevEnvironment();
const urls = { apiUrl: `http://localhost:${environment.PORT}`, inboxUrl: 'http://localhost:1080' };

const APP_COMMANDS = [
  { name: 'metro', command: 'react-native start --no-interactive', url: 'http://localhost:8081' },
  {
    name: 'preview',
    command: 'vite --config dev/vite.config.mts --logLevel warn',
    url: 'http://localhost:5173',
  },
];
const BACKEND_COMMANDS = [
  {
    name: 'server',
    command: 'npm run --silent --prefix server start:dev',
    env: environment,
    url: urls.apiUrl,
  },
  {
    name: 'inbox',
    command: getInboxCommand(environment.SMTP_URL, urls.inboxUrl),
    url: urls.inboxUrl,
  },
];

/** Returns whether the server can start. If it cannot, prints the reason in one line. */
async function prepareBackend(): Promise<boolean> {
  if (!fs.existsSync('server/node_modules')) {
    console.warn(
      'The server is not installed (npm ci --prefix server), so the app runs for guests only.',
    );
    return false;
  }
  try {
    await createDatabase(environment.DATABASE_URL);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `PostgreSQL is unreachable at DATABASE_URL (${message || code}), so the app runs for guests only.`,
    );
    return false;
  }
  migrateServerDatabase(environment);
  return true;
}

async function seedSampleStudent(): Promise<void> {
  await waitForValue('the server and inbox', STARTUP_TIMEOUT_MS, () =>
    Promise.all([fetch(`${urls.apiUrl}/health`), fetch(urls.inboxUrl)]),
  );
  await seedAccount(urls, SAMPLE_STUDENT_EMAIL, await generateHistory(SAMPLE_STUDENT_SIZE));
  console.log(
    `Sign in as ${SAMPLE_STUDENT_EMAIL} for sample history. Codes arrive at ${urls.inboxUrl}`,
  );
}

async function main(): Promise<void> {
  const hasBackend = await prepareBackend();
  const commands = hasBackend ? [...APP_COMMANDS, ...BACKEND_COMMANDS] : APP_COMMANDS;
  commands.forEach(({ name, url }) => console.log(`${name.padEnd(8)} ${url}`));
  if (hasBackend) {
    seedSampleStudent().catch(error =>
      console.warn(`Seeding the sample student failed: ${error.message}`),
    );
  }
  const exitCode = await concurrently(commands, { killOthersOn: 'failure' }).result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
}

main();
