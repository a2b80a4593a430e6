import { SECOND_MS } from '#core';

const PATIENCE_MS = 25 * SECOND_MS;

/** Closing lets open requests finish, but waits for no browser's spare connection. */
export const drainOnClose = (app) => {
  let openRequests = 0;
  let watch;
  app.server.on('request', (_request, response) => {
    openRequests += 1;
    response.on('close', () => (openRequests -= 1));
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + PATIENCE_MS;
    watch = setInterval(() => {
      if (openRequests === 0 || Date.now() > deadline) app.server.closeAllConnections();
      else app.server.closeIdleConnections();
    }, 50).unref();
  });
  app.addHook('onClose', async () => clearInterval(watch));
};
