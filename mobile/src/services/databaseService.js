import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { PHONE_PRAGMAS } from './databasePragmas';

const databaseService = {
  async open(name) {
    const database = await openDatabaseAsync(`${name}.db`);
    try {
      await database.execAsync(PHONE_PRAGMAS);
      return database;
    } catch (error) {
      // Left open, this same connection would be handed to the next attempt.
      await database.closeAsync();
      throw error;
    }
  },

  remove: (name) => deleteDatabaseAsync(`${name}.db`),
};

export default databaseService;
