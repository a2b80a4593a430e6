import assert from 'node:assert/strict';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { isHost, MINUTE_MS, SECOND_MS } from '#core';
import { isExpected } from '../../../mobile/src/utils/syncError.js';
import { PASSWORD } from '../../support/index.js';
import { FAULTS, LONGEST_FAULT_MS } from './faults.js';
import { checkInvariants, observe } from './invariants.js';
import { ANYONE, HOSTS } from './people.js';
import { scenarios } from './scenario.js';
import { setStage, startSharedServer } from './stage.js';

const noteSurprise = (stage) => (error) => {
  if (!isExpected(error)) stage.surprises.push(error);
};

const statusOf = (phone) => phone.isRunning() && phone.account().status;

// What a person does with an app that shows Sign-in, or that could not start.
const getBackIn = (stage, phone) => {
  const { email } = phone.person.user;
  if (statusOf(phone) === 'failed') phone.engine.start();
  if (statusOf(phone) !== 'signedOut') return;
  phone.actions.signIn({ email, password: PASSWORD }).catch(noteSurprise(stage));
};

const play = async (stage, { event, who, pick }) => {
  const memberOn = (phone) => statusOf(phone) === 'signedIn' && phone.account().member;
  const hosts = stage.phones.filter((phone) => isHost(memberOn(phone) || null));
  const candidates = HOSTS[event] ? hosts : stage.phones;
  const phone = candidates[who % candidates.length];
  if (!phone) return;
  const actor = { stage, phone, pick, member: memberOn(phone) };
  if (FAULTS[event]) return FAULTS[event](actor);
  // Not awaited: people act at the same time, and a killed app never answers.
  if (actor.member) (HOSTS[event] ?? ANYONE[event])(actor).catch(noteSurprise(stage));
  else getBackIn(stage, phone);
};

const isAtRest = (phone) =>
  statusOf(phone) === 'signedIn' && phone.status().online && phone.isDrained();

// Nobody taps Retry: once the faults are over, the phones must get there by themselves.
const heal = async (stage) => {
  const { clock, phones } = stage;
  await clock.advance(LONGEST_FAULT_MS);
  for (const phone of phones) phone.stepsUntilKill = Infinity;
  const deadline = clock.now() + 15 * MINUTE_MS;
  // Longer than a pull's timeout and its backoff together.
  for (let restedMs = 0; restedMs < 90 * SECOND_MS; restedMs += 10 * SECOND_MS) {
    for (const phone of phones) getBackIn(stage, phone);
    const exchanges = stage.network.log.length;
    await clock.advance(10 * SECOND_MS);
    const busy = phones.find((phone) => !isAtRest(phone));
    if (clock.now() >= deadline) {
      const state = busy && { ...busy.status(), status: statusOf(busy), crashes: busy.crashes };
      assert.fail(`the ${busy?.person.role}'s phone never came to rest\n${inspect(state)}`);
    }
    if (busy || stage.network.log.length > exchanges) restedMs = -10 * SECOND_MS;
  }
  for (const phone of phones) phone.beforeStep = null;
  // A slow step still in progress would hold its database, and time stands still from here on.
  await clock.advance(SECOND_MS);
};

/** Plays one scenario, and throws if it breaks a promise. `tamper(stage)` may sabotage it first. */
const runScenario = async (shared, scenario, tamper) => {
  const stage = await setStage(shared, scenario);
  const { clock, phones } = stage;
  try {
    observe(stage);
    tamper?.(stage);
    for (const phone of phones) phone.launch();
    await clock.advance(SECOND_MS);
    for (const step of scenario.steps) {
      await play(stage, step);
      await clock.advance(step.thenWaitMs);
    }
    await heal(stage);
    const all = await checkInvariants(stage);
    const arrived = all.photos.filter(({ id }) => stage.saved.has(id)).length;
    const reasons = {};
    for (const phone of phones) {
      for (const { id, lastError, state } of (await phone.outbox()).notSent) {
        if (stage.saved.has(id)) addCounts(reasons, { [`notSent.${lastError ?? state}`]: 1 });
      }
    }
    return {
      ...reasons,
      photosSaved: stage.saved.size,
      photosRefused: stage.saved.size - arrived,
      seals: stage.sealed.size,
      kills: stage.kills,
      powerCuts: stage.powerCuts,
      requests: stage.network.log.length,
    };
  } finally {
    for (const phone of phones) phone.close();
  }
};

const settingsFor = (seed) => ({ seed, numRuns: 1, unbiased: true });

export const seedRange = (from, count) => Array.from({ length: count }, (_, index) => from + index);

export const addCounts = (totals, counts) => {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
};

/** Resolves to `{totals, failures: [{seed, message}]}`. */
export const runSeeds = async (seeds, { tamper, stopAtFirst = false } = {}) => {
  const outcome = { totals: {}, failures: [] };
  const shared = await startSharedServer();
  try {
    for (const seed of seeds) {
      const [scenario] = fc.sample(scenarios, settingsFor(seed));
      await runScenario(shared, scenario, tamper).then(
        (counts) => addCounts(outcome.totals, counts),
        ({ message }) => outcome.failures.push({ seed, message: message.split('\n')[0] }),
      );
      if (stopAtFirst && outcome.failures.length > 0) break;
    }
  } finally {
    await shared.close();
  }
  return outcome;
};

/** Replays one seed. If it fails, throws the error, with the fewest steps found if `shrink`. */
export const replaySeed = (seed, { shrink }) =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const shared = await startSharedServer();
      await runScenario(shared, scenario).finally(shared.close);
    }),
    { ...settingsFor(seed), endOnFailure: !shrink },
  );
