import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { PHONE_PRAGMAS } from './databasePragmas';

const databaseService = {
  async open(name) {
    const database = await openDatabaseAsync(`${name}.db`);
    await database.execAsync(PHONE_PRAGMAS);
    return database;
  },

  remove: (name) => deleteDatabaseAsync(`${name}.db`),
};

export default databaseService;
