import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths.js';

/** Runs a script in Node with this terminal, and ends this process too if it fails. */
export const runNode = async (args, { cwd = ROOT, env, stdio = 'inherit' } = {}) => {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
};
