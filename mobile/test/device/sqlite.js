// expo-sqlite's async API over a real SQLite file.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { disk } from './disk';

const pathOf = (name) => join(disk.documents, name);
const connections = new Map();

// expo-sqlite binds a whole number as an integer and a boolean as 0 or 1.
const bind = (params) =>
  params.map((value) =>
    typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value) : value,
  );

const connect = (name) => {
  const database = new Database(pathOf(name));
  const connection = {
    users: 0,
    execAsync: async (text) => void database.exec(text),
    runAsync: async (text, params) => database.prepare(text).run(bind(params)),
    // Copied, because the native module's objects come from outside Jest's sandbox.
    getAllAsync: async (text, params) =>
      Array.from(database.prepare(text).all(bind(params)), (row) => ({ ...row })),
    async closeAsync() {
      connection.users -= 1;
      if (connection.users > 0) return;
      connections.delete(name);
      database.close();
    },
  };
  return connection;
};

// Until each opening has been closed, expo-sqlite hands out the same connection.
export const openDatabaseAsync = async (name) => {
  if (!connections.has(name)) connections.set(name, connect(name));
  connections.get(name).users += 1;
  return connections.get(name);
};

export const deleteDatabaseAsync = async (name) => rmSync(pathOf(name));
