import { Database } from '../../services/database/Database';
import { migrateDatabase } from '../../services/database/migrate';
import { PersistedStore } from '../../services/PersistedStore';
import type { Services } from '../../services/types';
import { NO_USERS, type UserDirectory } from '../account/users';
import { PlaybackController } from '../media/PlaybackController';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';

/** The services together with the storage that is open for the life of the app. */
export interface Runtime {
  services: Services;
  database: Database;
  userStore: PersistedStore<UserDirectory>;
  settingsStore: PersistedStore<Settings>;
  playback: PlaybackController;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const [connection, userStore, settingsStore] = await Promise.all([
    services.openDatabaseConnection(),
    PersistedStore.loadStore(services.keyValueStore, 'users', NO_USERS),
    PersistedStore.loadStore(services.keyValueStore, 'settings', DEFAULT_SETTINGS),
  ]);
  await migrateDatabase(connection);
  return {
    services,
    database: new Database(connection),
    userStore,
    settingsStore,
    playback: new PlaybackController(services.audioPlayer),
  };
}
