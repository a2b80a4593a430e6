import { DAY_MS, MINUTE_MS } from '#core';
import { htmlPage } from '../support/network.js';

export const LONGEST_FAULT_MS = 40_000;

const forAWhile = (stage, pick, end) =>
  stage.clock.setTimeout(end, [500, 3000, 10_000, LONGEST_FAULT_MS][pick % 4]);

const networkFault =
  (planFor) =>
  ({ stage, phone, pick }) => {
    const fault = (request) => planFor(stage.random, request);
    phone.transport.fault = fault;
    forAWhile(stage, pick, () => {
      if (phone.transport.fault === fault) phone.transport.fault = null;
    });
  };

const noConnection = networkFault(() => ({ reset: true }));

export const FAULTS = {
  loseReplies: networkFault((random) => ({ loseReply: !random.oneIn(3) })),
  repeatRequests: networkFault((random) => ({ repeatAfterMs: 1 + random.below(5000) })),
  slowNetwork: networkFault((random) => ({
    delayMs: random.below(2000),
    replyDelayMs: random.below(4000),
  })),
  partition: networkFault((random) => (random.oneIn(2) ? { vanish: true } : { reset: true })),
  loginPage: networkFault((random) => ({
    answer: htmlPage([200, 401, 404, 502][random.below(4)]),
  })),
  cutUploads: networkFault((random) => ({
    alterFile: (bytes) => bytes.subarray(0, random.below(bytes.length)),
  })),

  airplaneMode(actor) {
    noConnection(actor);
    actor.phone.setConnected(false);
    forAWhile(actor.stage, actor.pick, () => actor.phone.setConnected(true));
  },

  kill({ phone, pick }) {
    phone.stepsUntilKill = 1 + (pick % 150);
  },

  powerCut(actor) {
    FAULTS.kill(actor);
    actor.phone.batteryIsFailing = true;
  },

  wrongClock({ phone, pick }) {
    phone.clockErrorMs = [DAY_MS, -DAY_MS, 7 * MINUTE_MS, -7 * MINUTE_MS, 0][pick % 5];
  },

  fullDisk({ stage, phone, pick }) {
    phone.diskFull = true;
    phone.fullUntil = stage.clock.now() + LONGEST_FAULT_MS;
    forAWhile(stage, pick, () => void (phone.diskFull = false));
  },

  async expireToken({ stage, phone }) {
    const { token } = phone.keychain ?? {};
    const request = { url: '/auth/signout', headers: { Authorization: `Bearer ${token}` } };
    await stage.app.inject({ method: 'POST', ...request });
  },
};
