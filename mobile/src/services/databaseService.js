import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

// The browser's file system has no shared memory for WAL, and few handles to spare for temp files.
const PRAGMAS = `
  PRAGMA journal_mode = ${Platform.OS === 'web' ? 'DELETE' : 'WAL'};
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

const databaseService = {
  async open(name) {
    const database = await openDatabaseAsync(`${name}.db`);
    await database.execAsync(PRAGMAS);
    return database;
  },

  remove: (name) => deleteDatabaseAsync(`${name}.db`),
};

export default databaseService;
