import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { findProgram } from '../browser.js';
import { addSyncHandles } from './syncHandles.js';

const LAUNCHER = join(import.meta.dirname, 'webkitLauncher.js');

/** Puts the stand-in for Safari's file access ahead of SQLite's worker, in a copy of the build. */
export const adaptBuild = (webRoot) => {
  const folder = join(webRoot, '_expo/static/js/web');
  const name = readdirSync(folder).find((each) => /^worker-\w+\.js$/.test(each));
  const worker = join(folder, name);
  writeFileSync(worker, `(${addSyncHandles})();\n${readFileSync(worker)}`);
  for (const suffix of ['gz', 'br']) rmSync(`${worker}.${suffix}`);
};

/** WebKitGTK has no headless mode, so it gets a display of its own. */
export const launch = async (profile) => {
  const [driverPath, gjs, xvfb] = ['WebKitWebDriver', 'gjs', 'Xvfb'].map((name) =>
    findProgram(name),
  );
  const screen = spawn(xvfb, ['-displayfd', '1'], { stdio: ['ignore', 'pipe', 'ignore'] });
  const [number] = await once(screen.stdout, 'data');
  const service = new DriverService.Builder(driverPath)
    .setLoopback(true)
    .setEnvironment({
      ...process.env,
      DISPLAY: `:${parseInt(number)}`,
      GDK_BACKEND: 'x11',
      DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    })
    .build();
  return WebDriver.createSession(
    new Executor(service.start().then((url) => new HttpClient(url))),
    { 'webkitgtk:browserOptions': { binary: gjs, args: ['-m', LAUNCHER, profile] } },
    () => service.kill().finally(() => screen.kill()),
  );
};
