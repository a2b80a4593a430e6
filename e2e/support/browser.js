import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

/** The path of the first of these programs that is installed. */
export const findProgram = (...names) => {
  const folders = process.env.PATH.split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = onPath.find((file) => existsSync(file));
  if (!found) throw new Error(`This test needs ${names.join(' or ')} in PATH.`);
  return found;
};

const CHROMIUMS = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = (names = CHROMIUMS) =>
  process.env.CHROMIUM_PATH || findProgram(...names);

// A page lives for seconds, so optimising its code would cost more than it saves.
const NO_OPTIMISING = '--js-flags=--no-opt --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering';

/** The headless shell is lighter, but only the `whole` browser asks for permissions and installs apps. */
export const launchBrowser = (args = [], { whole } = {}) =>
  chromium.launch({
    executablePath: findChromium(whole ? CHROMIUMS : ['chromium-headless-shell', ...CHROMIUMS]),
    args: ['--disable-gpu', '--disable-quic', NO_OPTIMISING, ...args],
  });
