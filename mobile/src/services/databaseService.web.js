import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { SyncError } from '../sync/errors';

// In a browser expo-sqlite has six files in all. A sixth database would take the one that the
// journal needs, and then no account could save anything.
const MAX_DATABASES = 5;
const KEY = 'rental-checklist-databases';

const namesBesides = (name) =>
  (JSON.parse(localStorage.getItem(KEY)) ?? []).filter((other) => other !== name);

const databaseService = {
  async open(name) {
    const others = namesBesides(name);
    if (others.length >= MAX_DATABASES) throw new SyncError('device_full');
    localStorage.setItem(KEY, JSON.stringify([...others, name]));
    const database = await openDatabaseAsync(`${name}.db`);
    await database.execAsync('PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000;');
    return database;
  },

  async remove(name) {
    await deleteDatabaseAsync(`${name}.db`);
    localStorage.setItem(KEY, JSON.stringify(namesBesides(name)));
  },
};

export default databaseService;
