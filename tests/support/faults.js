import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#core';

/**
 * The switch that makes a test server misbehave. Each fault takes `{path, times}`: it strikes the
 * next `times` requests (all, by default) whose path starts with `path`, until `clear()`.
 */
export const addFaults = (app) => {
  let faults = [];
  const add = (moment, strike, { path = '/', times = Infinity } = {}) =>
    void faults.push({ moment, strike, path, times });

  const strikeAt = (moment) => async (request, reply) => {
    const fault = faults.find(
      (each) => each.moment === moment && each.times > 0 && request.url.startsWith(each.path),
    );
    if (!fault) return;
    fault.times -= 1;
    await fault.strike(request, reply);
  };
  app.addHook('onRequest', strikeAt('before'));
  app.addHook('onSend', strikeAt('after'));

  return {
    delay: (ms, where) => add('before', () => sleep(ms), where),
    /** Answers as a proxy would: any status, with a page that is not in our format. */
    fail: (status = 503, where = {}) =>
      add(
        'before',
        (request, reply) => {
          request.raw.resume();
          return reply.code(status).type('text/html').send('<h1>Not the server</h1>');
        },
        where,
      ),
    refuse: (code, where) => add('before', () => Promise.reject(new Refusal(code)), where),
    /** Does the work, then drops the connection. */
    loseReply: (where) => add('after', (request) => void request.raw.socket?.destroy(), where),
    clear: () => void (faults = []),
  };
};
