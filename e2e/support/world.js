import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../../tests/support/index.js';
import { WEB_ROOT } from '../../server/web/paths.js';
import { launchBrowser } from './browser.js';
import { writeCameraFeed } from './fakeCamera.js';
import { PATIENCE_MS } from './steps.js';

/** A temporary folder that holds a private copy of the web build. */
export const copyBuild = () => {
  const folder = mkdtempSync(join(tmpdir(), 'rental-checklist-e2e-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const webRoot = join(folder, 'web');
  cpSync(WEB_ROOT, webRoot, { recursive: true });
  return { folder, webRoot };
};

/**
 * A real server on a private copy of the web build, and a browser whose camera sees rooms.
 * Only with `cachesApp` do phones get the service worker, whose start is a quarter of a short test.
 * Other options go to the server. `close` fails if a page threw or broke its security policy.
 */
export const startWorld = async ({
  browserArgs = [],
  wholeBrowser,
  cachesApp,
  ...serverOptions
} = {}) => {
  const { folder, webRoot } = copyBuild();
  const browser = await launchBrowser(
    [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${await writeCameraFeed(folder)}`,
      // The headless shell asks nobody, and so cannot refuse the camera.
      ...(wholeBrowser ? [] : ['--auto-accept-camera-and-microphone-capture']),
      ...browserArgs,
    ],
    { whole: wholeBrowser },
  );
  const server = await startTestServer({ webRoot, ...serverOptions }).catch(async (error) => {
    await browser.close();
    throw error;
  });
  const pageErrors = [];

  /** A device with its own storage. Other options go to Playwright's `newContext`. */
  const newPhone = async ({ camera = true, ...options } = {}) => {
    const context = await browser.newContext({
      baseURL: server.url,
      locale: 'en-US',
      timezoneId: 'Europe/Lisbon',
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: process.env.SCREENSHOT_DIR ? 2 : 1,
      hasTouch: true,
      serviceWorkers: cachesApp ? 'allow' : 'block',
      ...options,
    });
    // Whatever is not granted is denied without a prompt.
    await context.grantPermissions(camera ? ['camera'] : []);
    context.setDefaultTimeout(PATIENCE_MS);
    context.on('weberror', (event) => pageErrors.push(event.error().stack || `${event.error()}`));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
    });
    return { context, page: await context.newPage() };
  };

  const close = async () => {
    await browser.close();
    await server.close();
    assert.deepEqual(pageErrors, [], `Uncaught errors in the app:\n${pageErrors.join('\n')}`);
  };

  return { server, browser, webRoot, pageErrors, newPhone, close };
};
