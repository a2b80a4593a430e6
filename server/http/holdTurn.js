import { Refusal, SECOND_MS } from '#core';

const STALLED_MS = 15 * SECOND_MS;

/**
 * Waits for a turn in `lane`, and keeps it until the reply has been sent or the peer has left.
 * Resolves to a function that ends it sooner. A peer that neither sends nor reads is cut off, but
 * only once someone waits for its turn: behind a proxy, a weak link also looks still for a while.
 */
export const holdTurn = (lane, parties, reply, { alsoUntil } = {}) =>
  new Promise((resolve, reject) => {
    const [request, response] = [reply.request.raw, reply.raw];
    const { socket } = request;
    const onStill = () => {
      const isPeersMove = !request.complete || response.writableLength > 0;
      if (isPeersMove && lane.isWanted(parties)) socket.destroy();
      else socket.setTimeout(STALLED_MS);
    };

    lane(parties, async () => {
      // Nobody is left to read this.
      if (socket.destroyed) return reject(new Refusal('malformed_request'));
      let end;
      await new Promise((onEnd) => {
        end = onEnd;
        response.on('timeout', onStill).once('close', end);
        socket.once('close', end).setTimeout?.(STALLED_MS);
        resolve(end);
      });
      // Once the reply has ended, the timeout is the server's own again.
      if (!response.writableFinished) socket.setTimeout?.(0);
      socket.off('close', end);
      response.off('timeout', onStill).off('close', end);
      await alsoUntil;
    });
  });
