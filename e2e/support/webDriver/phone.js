import { mkdtempSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { error as errors } from 'selenium-webdriver';
import { PATIENCE_MS } from '../steps.js';

// Runs in the page. Screens further down the stack stay there, hidden.
const findShown = (selector, name) =>
  [...(document.querySelector('[role="dialog"]') ?? document).querySelectorAll(selector)].find(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden="true"], [aria-disabled="true"]') &&
      (element.getAttribute('aria-label') ?? element.textContent) === name,
  );

const PASSING = [errors.StaleElementReferenceError, errors.ElementClickInterceptedError];

/**
 * A browser with a profile of its own under `folder`, which closes with the test. `launch` takes
 * the profile's path and gives a WebDriver.
 */
export const openPhone = async (t, folder, launch) => {
  const profile = mkdtempSync(join(folder, 'profile-'));
  let driver = await launch(profile);
  t.after(() => driver.quit());

  const run = (script, ...args) => driver.executeScript(script, ...args);

  const waitFor = (what, check) =>
    driver.wait(check, PATIENCE_MS, undefined, 100).catch(async (cause) => {
      const shown = await run(() => document.body.innerText);
      throw new Error(`Waited for ${what}. The page shows:\n${shown}`, { cause });
    });

  const find = (selector, name) => waitFor(`"${name}"`, () => run(findShown, selector, name));

  const tryToTap = async (name) => {
    try {
      const element = await run(findShown, '[aria-label], [role="button"] [dir]', name);
      await element?.click();
      return element;
    } catch (error) {
      if (PASSING.some((kind) => error instanceof kind)) return null;
      throw error;
    }
  };

  return {
    run,
    visit: (url) => driver.get(url),
    until: (script) => waitFor(script, () => run(script)),
    sees: (words) => find('[dir]', words),
    tap: (name) => waitFor(`"${name}"`, () => tryToTap(name)),
    type: async (label, words) => (await find('input', label)).sendKeys(words),

    async restart() {
      await driver.quit();
      driver = await launch(profile);
    },

    async screenshot(name) {
      const { SCREENSHOT_DIR } = process.env;
      if (!SCREENSHOT_DIR) return;
      await writeFile(join(SCREENSHOT_DIR, `${name}.png`), await driver.takeScreenshot(), 'base64');
    },
  };
};
