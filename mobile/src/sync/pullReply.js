import { replies } from '@rental-checklist/core';

// Nearly all of a history is in these.
const BULKY_TABLES = ['turnoverItems', 'photos', 'events'];
const SHORT_LIST_LENGTH = 100_000;

const keyOf = (table) => `"${table}":`;

/**
 * Checks a pull's reply, and throws if it is not one. The server writes each table's rows on a line
 * of their own, so the bulk of a large pull can stay text, in `unread`, for SQLite to parse and
 * check. That spares the thread which also draws the screen.
 */
export const parsePullReply = (text) => {
  const lists = [];
  const otherLines = text.split('\n').map((line) => {
    const table = BULKY_TABLES.find((name) => line.startsWith(`${keyOf(name)}[{`));
    if (!table) return line;
    lists.push([table, line.slice(keyOf(table).length)]);
    return `${keyOf(table)}[]`;
  });
  const reply = JSON.parse(otherLines.join(''));
  const unread = {};
  for (const [table, list] of lists) {
    if (reply.more || list.length > SHORT_LIST_LENGTH) unread[table] = list;
    else reply.records[table] = JSON.parse(list);
  }
  return { ...replies.pull.parse(reply), unread };
};
