import fs from 'node:fs';
import path from 'node:path';
import { CADDYFILE, SETTINGS_FILE } from '#server/setup/files.js';
import { thisMachine, writeFile } from '#server/setup/machine.js';
import { freePort, scratchFolder } from './scratch.js';

export const OWN_ADDRESS = '203.0.113.7';

/**
 * A Debian server within a folder, for `setup` to work on. Free ports stand for 80 and 443, and only
 * `caddy` and `ss`, which change nothing, really run. Other commands are noted in `commands`, and
 * succeed unless `replies` has a function for them.
 */
export async function scratchMachine() {
  const real = thisMachine();
  const root = scratchFolder();
  const ports = { 80: await freePort(), 443: await freePort(), own: await freePort() };
  const inRoot = (file) => path.join(root, file);
  for (const folder of ['/etc/caddy', '/etc/systemd/system', '/run/systemd/system'])
    fs.mkdirSync(inRoot(folder), { recursive: true });

  const machine = {
    ports,
    commands: [],
    replies: {},
    path: inRoot,
    isRoot: true,
    program: real.program,
    addresses: () => ['127.0.0.1', OWN_ADDRESS],
    resolve: async () => [OWN_ADDRESS],
    answers: async () => true,
    patienceMs: 0,
    async run(...words) {
      const command = words.join(' ');
      machine.commands.push(command);
      const reply = machine.replies[command];
      if (!reply && ['caddy', 'ss'].includes(words[0]))
        return real.run(
          ...words.map((word) => word.replace(/(?<=:)(80|443)$/, (port) => ports[port])),
        );
      return { ok: true, output: '', ...(await reply?.()) };
    },
  };
  writeFile(machine, '/etc/debian_version', '12');
  writeFile(machine, SETTINGS_FILE, `PORT=${ports.own}\n`, 0o600);
  writeFile(machine, CADDYFILE, ':80 {\n\tfile_server\n}\n');
  return machine;
}
