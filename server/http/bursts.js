import { setImmediate } from 'node:timers/promises';
import { createLane } from '../turns.js';

const LONGEST_HOLD_MS = 250;

/**
 * Node accepts one connection for each pass of the event loop. If every request of a burst were served
 * as it came, a newcomer would wait for all of them where no lane can see it. So a sender's new
 * connections take turns, and a turn lasts until no more are coming in.
 */
export const acceptBurstsFirst = (app) => {
  const inTurn = createLane({ rests: 'more waiting' });
  const unused = new WeakSet();
  let accepted = 0;
  app.server.on('connection', (socket) => {
    unused.add(socket);
    accepted += 1;
  });

  const allAccepted = async () => {
    const end = performance.now() + LONGEST_HOLD_MS;
    for (let seen; seen !== accepted && performance.now() < end; await setImmediate())
      seen = accepted;
  };

  app.addHook('onRequest', (request, _reply, goOn) => {
    if (!unused.delete(request.raw.socket)) return goOn();
    inTurn([request.headers.authorization ?? request.ip], () => {
      goOn();
      return allAccepted();
    });
  });
};
