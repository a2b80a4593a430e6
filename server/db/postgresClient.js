import pg from 'pg';
import { SECOND_MS } from '#core';

/** Gives up on a server that does not answer, sooner than the pool gives up on a free connection. */
export class PostgresClient extends pg.Client {
  constructor(options) {
    super({ ...options, connectionTimeoutMillis: 5 * SECOND_MS });
  }
}
