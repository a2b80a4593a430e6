import { test } from 'node:test';
import { serverFor } from '../tests/support/index.js';
import { onServer } from './hostSteps.js';
import { coreJourney, startRun } from './journey.js';
import { sizesOfResults } from './runSteps.js';
import { openPhone } from './support/webDriver/phone.js';
import { adaptBuild, launch } from './support/webDriver/webkit.js';
import { copyBuild } from './support/world.js';

const { folder, webRoot } = copyBuild();
adaptBuild(webRoot);
const newPhone = (t) => openPhone(t, folder, launch);

test('WebKit: a turnover outlasts a stopped server and a restart, and is approved', (t) =>
  coreJourney(t, { name: 'webkit', folder, webRoot, newPhone }));

test('WebKit: a run carries on after the page was put away', async (t) => {
  const phone = await newPhone(t);
  const server = await serverFor(t, { webRoot });
  const { owner } = await startRun(phone, server);

  await t.test(
    'fault 32: another address starts, and so does the frozen page after Back',
    async (fault) => {
      await phone.tap('Take photos');
      await phone.run(() => {
        addEventListener('pagehide', ({ persisted }) =>
          sessionStorage.setItem('frozen', persisted),
        );
        // The worst moment to leave: in the middle of a photo's write.
        IDBObjectStore.prototype.put = function () {
          const keepOpen = () => (this.count().onsuccess = keepOpen);
          keepOpen();
          if (!sessionStorage.getItem('frozen')) location.assign('/settings');
        };
      });
      await phone.tap('Take photo');
      const frozen = await phone.until(() => sessionStorage.getItem('frozen'));
      await phone.sees('Sign out');

      await phone.run(() => history.back());
      await phone.until(() => performance.getEntriesByType('navigation')[0].type !== 'navigate');
      await phone.tap('Take photo');
      await onServer(owner, sizesOfResults, ['1600×1200']);
      // WebKit may also end a page that is left, and a busy machine sees that now and then.
      if (frozen !== 'true') fault.skip('passed, but WebKit did not freeze the page');
    },
  );

  await t.test(
    'fault 33: back from a pocket it asks again, and photos stay full size',
    async () => {
      await phone.run(() => {
        const show = (visible) => window.webkit.messageHandlers.visible.postMessage(visible);
        const [track] = document.querySelector('video').srcObject.getTracks();
        document.addEventListener('visibilitychange', () => {
          window.isBack = !document.hidden;
          track.stop();
          show(true);
        });
        show(false);
      });
      await phone.until(() => window.isBack && document.querySelector('video')?.srcObject?.active);
      await phone.tap('Take photo');
      await onServer(owner, sizesOfResults, ['1600×1200', '1600×1200']);
    },
  );
});
