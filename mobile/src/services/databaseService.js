import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const databaseService = {
  async open(name) {
    const database = await openDatabaseAsync(`${name}.db`);
    await database.execAsync(`PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
      PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000;`);
    return database;
  },

  remove: (name) => deleteDatabaseAsync(`${name}.db`),
};

export default databaseService;
