import { sql } from 'kysely';
import { addressLimit, networkOf, secretLimit } from './attempts.js';
import { digest } from './secrets.js';

// Each has a count of its own, so their number bounds the guesses of one who once had the password.
const SOURCES_PER_USER = 20;

const sourcesOf = (email, { ip, body: { deviceKey } }) => ({
  device: deviceKey && digest(`device:${email}:${deviceKey}`),
  network: digest(`network:${email}:${networkOf(ip)}`),
});

/** Notes the device and the network of a request that has proved to be the user's. */
export const rememberSources = async (db, { id: userId, email }, request, now) => {
  const usedAt = new Date(now).toISOString();
  const hashes = Object.values(sourcesOf(email, request)).filter(Boolean);
  await db
    .insertInto('knownSources')
    .values(hashes.map((hash) => ({ userId, hash, usedAt })))
    .onConflict((conflict) => conflict.columns(['userId', 'hash']).doUpdateSet({ usedAt }))
    .execute();
  await sql`delete from "knownSources" where "userId" = ${userId} and "hash" not in (
    select "hash" from "knownSources" where "userId" = ${userId}
    order by "usedAt" desc limit ${sql.lit(SOURCES_PER_USER)})`.execute(db);
};

/**
 * The limits on a request's guess at one of an account's secrets. A token, and a device or network
 * that has signed in before, each have their own count. Everyone else shares one, so strangers can
 * use up only each other's guesses.
 */
export const guessLimits = async (db, { id: userId = '', email }, secret, request) => {
  if (request.tokenHash) return [secretLimit(secret, request.tokenHash)];
  const known = await db
    .selectFrom('knownSources')
    .select('hash')
    .where('userId', '=', userId)
    .execute();
  const isKnown = (source) => known.some(({ hash }) => hash === source);
  const { device, network } = sourcesOf(email, request);
  if (isKnown(device)) return [secretLimit(secret, device)];
  return [secretLimit(secret, isKnown(network) ? network : email), addressLimit(request.ip)];
};
