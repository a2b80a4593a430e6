import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

export const PATIENCE_MS = Number(process.env.E2E_PATIENCE_MS ?? 90_000);

/** Waits until `read` gives `expected`. */
export const eventually = async (read, expected) => {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    if (isDeepStrictEqual(await read(), expected)) return;
    await pause(100);
  }
  assert.deepEqual(await read(), expected);
};

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Opens the app unless it is open, signs in, and waits until the form has gone. */
export const signIn = async (page, { email, password }) => {
  if (page.url() === 'about:blank') await page.goto('/');
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'detached' });
};

/** A new phone, signed in as `client`, that closes with the test. */
export const phoneOf = async (t, world, client, options) => {
  const phone = await world.newPhone(options);
  t.after(() => phone.context.close());
  await signIn(phone.page, client);
  return phone;
};

// What sticks out of the window, other than inside something that scrolls sideways on purpose.
const findOverflow = () => {
  const scrolls = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement));
  return [...document.querySelectorAll('[dir], input, textarea, select, [role="button"]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > innerWidth + 1) &&
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]') &&
        !scrolls(element.parentElement)
      );
    })
    .map((element) => element.ariaLabel || element.textContent);
};

// Axe's own wrapper for Playwright would load it twice for each check, and fetch every pass too.
const findViolations = async (page) => {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(readFileSync(AXE, 'utf8'));
  return page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
};

/** Fails on a serious accessibility fault or sideways overflow. Saves a PNG in SCREENSHOT_DIR. */
export const checkScreen = async (page, name) => {
  // Half-faded text would fail the contrast check.
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...document
        .getAnimations()
        .filter(({ effect }) => effect.getComputedTiming().endTime !== Infinity)
        .map(({ finished }) => finished),
    ]),
  );
  if (process.env.SCREENSHOT_DIR) {
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, `${name}.png`) });
  }

  const faults = (await findViolations(page))
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html.slice(0, 300)}`));
  const overflow = (await page.evaluate(findOverflow)).map((text) => `Overflows sideways: ${text}`);
  const problems = [...faults, ...overflow];
  assert.deepEqual(problems, [], `Screen "${name}":\n${problems.join('\n')}`);
};
