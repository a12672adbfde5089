// What must hold before `setup` changes anything. Each refusal says what to do about it.
import fs from 'node:fs';
import net from 'node:net';
import { SERVICE, SETTINGS_FILE } from './files.js';

const notPublic = new net.BlockList();
for (const [address, bits] of [
  ['10.0.0.0', 8],
  ['100.64.0.0', 10],
  ['127.0.0.0', 8],
  ['169.254.0.0', 16],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
])
  notPublic.addSubnet(address, bits);

const isPublicV4 = (address) => net.isIPv4(address) && !notPublic.check(address);

/** Takes a domain as people paste it: in any case or script, perhaps with https:// and a path. */
export function domainFrom(typed) {
  const address = `https://${typed.trim().replace(/^https?:\/\//i, '')}`;
  const domain = URL.canParse(address) ? new URL(address).host.replace(/\.$/, '') : '';
  if (/^([a-z\d-]+\.)+[a-z][a-z\d-]+$/.test(domain) && !typed.includes('@')) return domain;
  throw new Error(`"${typed}" is not a domain. Give one such as tours.example.com.`);
}

export async function checkSystem(machine) {
  const has = (file) => fs.existsSync(machine.path(file));
  if (!has('/etc/debian_version') || !has('/run/systemd/system')) {
    throw new Error(
      'Setup needs Debian or Ubuntu, running systemd. Elsewhere, run "boat-tours serve" behind an HTTPS proxy.',
    );
  }
  if (!machine.isRoot) throw new Error('Setup changes the system. Put sudo before the command.');
  if (!(await machine.run('runuser', '-u', 'nobody', '--', ...machine.program, '--help')).ok) {
    throw new Error(
      `The service's own user could not run ${machine.program.join(' ')}. ` +
        'Install Node for the whole system, and Boat Tours with "npm install --global".',
    );
  }
}

export async function checkDomain(machine, domain) {
  const own = machine.addresses();
  const ownPublic = own.find(isPublicV4);
  const remedy =
    `Where you bought the domain, give it one A record with ${ownPublic ?? "this server's public address"}` +
    ' and no other A or AAAA record. Then wait a few minutes and try again.';

  const targets = await machine.resolve(domain);
  if (targets.length === 0) throw new Error(`${domain} does not point anywhere. ${remedy}`);
  // Behind a provider's NAT a server cannot see its own public address, so any might be it.
  const couldBeOwn = (target) => own.includes(target) || (!ownPublic && isPublicV4(target));
  const elsewhere = targets.find((target) => !couldBeOwn(target));
  if (elsewhere) throw new Error(`${domain} points at ${elsewhere}, not at this server. ${remedy}`);
}

async function listenersOn(machine, port) {
  const { ok, output } = await machine.run('ss', '-Hltnp', `sport = :${port}`);
  if (!ok) throw new Error(`The ports could not be checked: ${output}`);
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => /"(?<name>[^"]+)",pid=(?<pid>\d+)/.exec(line)?.groups ?? { name: 'a program' });
}

export async function checkPorts(machine, ownPort) {
  for (const port of [80, 443]) {
    const other = (await listenersOn(machine, port)).find(({ name }) => name !== 'caddy');
    if (!other) continue;
    throw new Error(`Port ${port} is taken by ${other.name}, and HTTPS needs it. Stop that first.`);
  }
  const service = await machine.run('systemctl', 'show', '--value', '-p', 'MainPID', SERVICE);
  const other = (await listenersOn(machine, ownPort)).find(({ pid }) => pid !== service.output);
  if (!other) return;
  throw new Error(
    `Port ${ownPort} is taken by ${other.name}. Stop that first, or choose another port with a ` +
      `line such as PORT=${ownPort + 1} in ${SETTINGS_FILE}.`,
  );
}
