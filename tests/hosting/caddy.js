import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeFolder } from '../../server/test/cli/command.js';

// Loopback only, with a certificate authority of its own that nothing else on the machine trusts.
const confinement = (home, port) => `{
	admin off
	local_certs
	skip_install_trust
	ocsp_stapling off
	auto_https disable_redirects
	default_bind 127.0.0.1
	https_port ${port}
	storage file_system ${home}
}
`;

/** The real Caddy, serving the text of a Caddyfile. Resolves to `{ca, stop()}` once it is ready. */
export const startCaddy = async (sites, port) => {
  const HOME = makeFolder();
  writeFileSync(join(HOME, 'Caddyfile'), confinement(HOME, port) + sites);
  const caddy = spawn('caddy', ['run'], { cwd: HOME, env: { PATH: process.env.PATH, HOME } });
  const ended = once(caddy, 'close');
  let log = '';
  await new Promise((resolve, reject) => {
    caddy.stderr.on('data', (text) => {
      log += text;
      if (log.includes('certificate obtained') && log.includes('serving initial')) resolve();
    });
    ended.then(() => reject(new Error(`Caddy did not start: ${log}`)), reject);
  });
  return {
    ca: readFileSync(join(HOME, 'pki/authorities/local/root.crt')),
    stop: () => caddy.kill('SIGKILL') && ended,
  };
};
