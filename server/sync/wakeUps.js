import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { SECOND_MS } from '#core';
import { listTable } from '../db/dialect.js';
import { PostgresClient } from '../db/postgresClient.js';

const CHANNEL = 'rental_checklist';

/** A topic is a workspace id (its whole team), this (its hosts), a member id or an e-mail. */
export const hostsTopic = (workspaceId) => `hosts:${workspaceId}`;

const listenToPostgres = async (connectionString, { onTopic, onGap, log }) => {
  const stopping = new AbortController();
  let client;

  const connect = async () => {
    client = new PostgresClient({ connectionString, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'lost the connection for wake-ups'));
    client.on('notification', ({ payload }) => onTopic(payload));
    const ended = new Promise((resolve) => client.once('end', resolve));
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return { ended };
  };

  const stayConnected = async ({ ended }) => {
    await ended;
    while (!stopping.signal.aborted) {
      try {
        await sleep(SECOND_MS / 4, null, stopping);
        const connection = await connect();
        onGap();
        await connection.ended;
      } catch {
        await client.end();
      }
    }
  };

  const running = stayConnected(await connect());
  return async () => {
    stopping.abort();
    await client.end();
    await running;
  };
};

/** Lets a waiting pull sleep until something that it may see changes, in any server process. */
export const createWakeUps = async ({ db, databaseUrl, log }) => {
  const listeners = new Map();
  const onTopic = (topic) => listeners.get(topic)?.forEach((listener) => listener());
  const wakeAll = () => [...listeners.keys()].forEach(onTopic);
  const stopListening =
    databaseUrl && (await listenToPostgres(databaseUrl, { onTopic, onGap: wakeAll, log }));

  const wakeUps = {
    closed: false,

    /** Returns the function that ends the subscription. */
    subscribe(topics, listener) {
      for (const topic of topics) {
        listeners.set(topic, (listeners.get(topic) ?? new Set()).add(listener));
      }
      return () => {
        for (const topic of topics) {
          listeners.get(topic).delete(listener);
          if (listeners.get(topic).size === 0) listeners.delete(topic);
        }
      };
    },

    // Sent after the commit: inside it, NOTIFY would put all workspaces' commits in one queue.
    async publish(topics) {
      if (!databaseUrl) return topics.forEach(onTopic);
      await sql`select pg_notify(${CHANNEL}, value) from ${listTable(db, topics)} as topics`
        .execute(db)
        .catch((err) => log.warn({ err }, 'could not wake waiting pulls'));
    },

    async close() {
      if (wakeUps.closed) return;
      wakeUps.closed = true;
      wakeAll();
      if (stopListening) await stopListening();
    },
  };
  return wakeUps;
};
