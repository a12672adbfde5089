import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import { parseEnv } from 'node:util';
import QRCode from 'qrcode';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '#server/settings.js';
import { OWN_ADDRESS, scratchMachine } from '#testing/scratch-machine.js';
import { domainFrom } from './checks.js';
import * as files from './files.js';
import { readFile, writeFile } from './machine.js';
import { setUp } from './set-up.js';

const { CADDYFILE, SETTINGS_FILE, SITE_FILE, UNIT_FILE } = files;
const DOMAIN = 'tours.example.com';
const fails = () => ({ ok: false });

const filesOf = (machine) =>
  [CADDYFILE, SETTINGS_FILE, SITE_FILE, UNIT_FILE].map((file) => readFile(machine, file));
const changesOf = ({ commands }) =>
  commands.filter((command) => /^(apt-get|useradd|ufw allow|systemctl (?!show))/.test(command));

/** Gives what is printed, with a line of its own where the question is asked. */
async function run(machine, { domain = DOMAIN, agree = () => {} } = {}) {
  const lines = [];
  const print = (line) => lines.push(line);
  await setUp(domain, machine, { print, agree: () => print('QUESTION') && agree() });
  return lines.join('\n');
}

async function occupy(port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
}

test('a domain is taken as people paste it, and nothing else is', () => {
  expect([' HTTPS://Tours.Example.com/app/ ', `${DOMAIN}.`].map(domainFrom)).toEqual([
    DOMAIN,
    DOMAIN,
  ]);
  expect(domainFrom('båt.example')).toBe('xn--bt-yia.example');
  for (const typed of ['tours', OWN_ADDRESS, `${DOMAIN}:8443`, 'a.example { b', `me@${DOMAIN}`, ''])
    expect(() => domainFrom(typed)).toThrow('is not a domain');
});

test('the first settings are those of one company behind a proxy, with backups', () => {
  expect(readSettings(parseEnv(files.settingsText(DOMAIN)))).toMatchObject({
    PUBLIC_URL: `https://${DOMAIN}`,
    HOST: '127.0.0.1',
    TRUST_PROXY: 1,
    SIGNUP: 'first',
    BACKUP_DIR: '/var/lib/boat-tours/backups',
  });
});

describe.runIf(process.platform === 'linux')('setup', () => {
  test('on a new server says what it will change, does it, and ends with the address', async () => {
    const machine = await scratchMachine();
    machine.replies = {
      'caddy version': fails,
      'id boat-tours': fails,
      'ufw status': () => ({ output: 'Status: active' }),
    };
    const printed = await run(machine);
    expect(printed).toMatch(
      /Install Caddy[^]*firewall[^]*the user[^]*\.env[^]*\.service[^]*QUESTION/,
    );
    const code = await QRCode.toString(`https://${DOMAIN}`, { type: 'terminal', small: true });
    expect(printed.endsWith(`${code}\nBoat Tours is running at https://${DOMAIN}`)).toBe(true);
    expect(changesOf(machine).join('\n')).toMatch(
      /install --yes caddy\nufw allow .*\nuseradd --system .*\n.*\nsystemctl enable boat-tours caddy/,
    );

    const verdict = spawnSync('systemd-analyze', ['verify', machine.path(UNIT_FILE)], {
      encoding: 'utf8',
    });
    expect(verdict.stderr).not.toContain('boat-tours');
    expect(verdict.status).toBe(0);
  });

  test('changes nothing unless the person agrees', async () => {
    const machine = await scratchMachine();
    const before = filesOf(machine);
    await expect(run(machine, { agree: () => Promise.reject(new Error('No')) })).rejects.toThrow(
      'No',
    );
    expect([filesOf(machine), changesOf(machine)]).toEqual([before, []]);
  });

  test('is safe to repeat while the service runs, and keeps people’s own settings', async () => {
    const machine = await scratchMachine();
    await run(machine);
    fs.appendFileSync(machine.path(SETTINGS_FILE), 'MAIL_FROM=desk@example.com');
    await occupy(machine.ports.own);
    machine.replies['systemctl show --value -p MainPID boat-tours'] = () => ({
      output: String(process.pid),
    });
    const before = filesOf(machine);
    expect(await run(machine)).toMatch(/1\. Start Boat Tours afresh.*\nQUESTION/);
    expect(filesOf(machine)).toEqual(before);

    await run(machine, { domain: 'boats.example.com' });
    expect(filesOf(machine)).toEqual(
      before.map((text) => text.replace(DOMAIN, 'boats.example.com')),
    );
  });

  test('puts Caddy’s files back if the domain is already one of its sites', async () => {
    const machine = await scratchMachine();
    const caddyfile = `${DOMAIN} {\n\trespond "Our old page"\n}\n`;
    writeFile(machine, CADDYFILE, caddyfile);
    await expect(run(machine)).rejects.toThrow(/Caddy refused[^]*ambiguous site definition/);
    expect([readFile(machine, CADDYFILE), readFile(machine, SITE_FILE)]).toEqual([
      caddyfile,
      undefined,
    ]);
    expect(changesOf(machine)).toEqual([]);
  });

  const pointsAt =
    (...targets) =>
    (machine) =>
      (machine.resolve = async () => targets);

  test.each([
    [
      `does not point anywhere. Where you bought the domain, give it one A record with ${OWN_ADDRESS}`,
      pointsAt(),
    ],
    ['points at 198.51.100.9, not at this server', pointsAt('198.51.100.9')],
    ['points at 2001:db8::9, not at this server', pointsAt(OWN_ADDRESS, '2001:db8::9')],
    ['Port 80 is taken by ', ({ ports }) => occupy(ports[80])],
    ['Port 443 is taken by ', ({ ports }) => occupy(ports[443])],
    ['choose another port', ({ ports }) => occupy(ports.own)],
    ['Put sudo before', (machine) => (machine.isRoot = false)],
    ['needs Debian or Ubuntu', (machine) => writeFile(machine, '/etc/debian_version')],
    ['SMTP_URL is wrong', (machine) => writeFile(machine, SETTINGS_FILE, 'SMTP_URL=mail')],
  ])('stops before any change with "%s"', async (cause, arrange) => {
    const machine = await scratchMachine();
    await arrange(machine);
    const before = filesOf(machine);
    await expect(run(machine)).rejects.toThrow(cause);
    expect([filesOf(machine), changesOf(machine)]).toEqual([before, []]);
  });

  test('behind a NAT, takes the domain on trust and names the causes if HTTPS never answers', async () => {
    const machine = await scratchMachine();
    machine.addresses = () => ['127.0.0.1', '172.26.0.4'];
    machine.answers = async (url) => url.startsWith('http://127.0.0.1');
    await expect(run(machine)).rejects.toThrow(
      /points at this server and that your provider's firewall/,
    );
  });
});
