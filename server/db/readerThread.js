import { parentPort, workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';

const database = new Database(file, { readonly: true });

const answer = ({ sql, parameters }) => {
  try {
    const statement = database.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    statement.run(parameters);
    return { rows: [] };
  } catch ({ code, message }) {
    return { error: { code, message } };
  }
};

parentPort.on('message', (query) => {
  if (query) return parentPort.postMessage(answer(query));
  database.close();
  parentPort.close();
});
