import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { ensure, LIMITS, MINUTE_MS } from '#core';
import { digest } from './secrets.js';

// A subject is stored as a hash, so the table names no account and no address.
const limit = (kind, name, max) => ({ subject: digest(`${kind}:${name}`), max });

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
export const networkOf = (ip) => {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return String(address?.parts?.slice(0, 4) ?? address);
};

/** `secret` names the present password or code, so a new one starts a new count. */
export const secretLimit = (secret, guesser) => limit(secret, guesser, LIMITS.attemptsPerSecret);
// Only the invited account can try a code, so nobody else can use up this count.
export const inviteLimit = (id) => secretLimit('invite', id);
export const addressLimit = (ip) => limit('address', networkOf(ip), LIMITS.attemptsPerAddress);
export const signUpLimit = (ip) => limit('sign-up', networkOf(ip), LIMITS.signUpsPerAddress);
export const wrongLinkLimit = (ip) => limit('link', networkOf(ip), LIMITS.attemptsPerAddress);
/** Counts every request, not only those that fail. */
export const linkUseLimit = (use, ip, max) => limit(use, networkOf(ip), max);

export const subjectsOf = (limits) => limits.map(({ subject }) => subject);

export const hasAttemptsLeft = async (db, limits, now) => {
  const counts = await db
    .selectFrom('attempts')
    .select(['subject', 'failures'])
    .where('subject', 'in', subjectsOf(limits))
    .where('expiresAt', '>', new Date(now).toISOString())
    .execute();
  return !limits.some(({ subject, max }) =>
    counts.some((count) => count.subject === subject && count.failures >= max),
  );
};

export const ensureAttemptsLeft = async (db, limits, now) =>
  ensure(await hasAttemptsLeft(db, limits, now), 'too_many_attempts');

export const countFailure = (db, limits, now) => {
  const expiresAt = new Date(now + LIMITS.attemptWindowMinutes * MINUTE_MS).toISOString();
  const running = sql`"attempts"."expiresAt" > ${new Date(now).toISOString()}`;
  return db
    .insertInto('attempts')
    .values(limits.map(({ subject }) => ({ subject, expiresAt, failures: 1 })))
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({
        failures: sql`case when ${running} then "attempts"."failures" + 1 else 1 end`,
        expiresAt: sql`case when ${running} then "attempts"."expiresAt" else ${expiresAt} end`,
      }),
    )
    .execute();
};
