import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

/** A folder that lasts until the test file ends. */
export const makeFolder = (() => {
  const root = mkdtempSync(join(tmpdir(), 'rental-checklist-test-'));
  process.on('exit', () => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(join(root, 'f'));
})();

/** Runs the command line as a user would, with only the given settings and a home of its own. */
export const commandLine = (program = MAIN) => {
  const start = (args, settings) => {
    const env = { PATH: process.env.PATH, HOME: makeFolder(), PORT: '0', ...settings };
    const child = spawn(program, args, { env, cwd: env.HOME });
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output))
      child[name].on('data', (text) => (output[name] += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    return { child, output, ended };
  };

  return {
    /** Resolves to `{code, stdout, stderr}`. */
    run: (args, settings) => start(args, settings).ended,

    /** Resolves to `{url, pid, stop(signal)}` once it listens. The test's end stops it too. */
    async serve(t, settings, args = ['serve']) {
      const { child, output, ended } = start(args, settings);
      const stop = (signal = 'SIGTERM') => {
        child.kill(signal);
        return ended;
      };
      t.after(() => stop());
      const url = await new Promise((resolve, reject) => {
        child.stdout.on('data', () => {
          const [, address] = /running at (http\S+)/.exec(output.stdout) ?? [];
          if (address) resolve(address);
        });
        ended.then(({ stderr }) => reject(new Error(`It did not start: ${stderr}`)));
      });
      return { url, pid: child.pid, stop };
    },
  };
};
