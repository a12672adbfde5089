import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import QRCode from 'qrcode';
import { readSettings } from '#server/settings.js';
import { checkDomain, checkPorts, checkSystem, domainFrom } from './checks.js';
import * as files from './files.js';
import { readFile, writeFile } from './machine.js';

const { CADDYFILE, DATA_DIR, SERVICE, SETTINGS_FILE, SITE_FILE, UNIT_FILE } = files;

/** @typedef {{ says: string, apply: () => unknown }} Change */

/** A change made by running programs. Their words hold no spaces, and no shell reads them. */
const running = (machine, says, ...commands) => ({
  says,
  async apply() {
    for (const command of commands) {
      const { ok, output } = await machine.run(...command.split(' '));
      if (!ok) throw new Error(`"${command}" failed:\n${output}`);
    }
  },
});

const writing = (machine, says, file, text, mode) =>
  readFile(machine, file) !== text && { says, apply: () => writeFile(machine, file, text, mode) };

/** Caddy's files are put back if it refuses them, so that its other sites come to no harm. */
function addingSite(machine, domain, port) {
  const [site, caddyfile] = [SITE_FILE, CADDYFILE].map((file) => readFile(machine, file));
  const [newSite, newCaddyfile] = [files.siteText(domain, port), files.withImport(caddyfile)];
  if (site === newSite && caddyfile === newCaddyfile) return false;
  return {
    says: `Add ${domain} to Caddy, in ${SITE_FILE} and one line of ${CADDYFILE}. Other sites stay`,
    async apply() {
      // Read again, since installing Caddy brings a Caddyfile.
      const before = readFile(machine, CADDYFILE);
      writeFile(machine, SITE_FILE, newSite);
      writeFile(machine, CADDYFILE, files.withImport(before));
      const { ok, output } = await machine.run(
        'caddy',
        'adapt',
        '--config',
        machine.path(CADDYFILE),
      );
      if (ok) return;
      writeFile(machine, SITE_FILE, site);
      writeFile(machine, CADDYFILE, before);
      throw new Error(`Caddy refused the new site, so ${CADDYFILE} is as it was:\n${output}`);
    },
  };
}

/** @returns {Promise<Change[]>} Only what is not yet as it should be, and then a restart. */
async function planChanges(machine, domain, settingsText, port) {
  const firewall = await machine.run('ufw', 'status');
  return [
    !(await machine.run('caddy', 'version')).ok &&
      running(
        machine,
        'Install Caddy, which gets and renews the HTTPS certificate',
        'apt-get update',
        // A new server is often still busy installing its own updates.
        'apt-get -o DPkg::Lock::Timeout=300 install --yes caddy',
      ),
    /^Status: active/.test(firewall.output) &&
      !firewall.output.includes('80,443/tcp') &&
      running(machine, 'Open ports 80 and 443 in the firewall', 'ufw allow 80,443/tcp'),
    !(await machine.run('id', SERVICE)).ok &&
      running(
        machine,
        `Add the user ${SERVICE}, who owns the data and cannot log in`,
        `useradd --system --user-group --home-dir ${DATA_DIR} --shell /usr/sbin/nologin ${SERVICE}`,
      ),
    writing(machine, `Write the settings to ${SETTINGS_FILE}`, SETTINGS_FILE, settingsText, 0o600),
    writing(
      machine,
      `Write the service to ${UNIT_FILE}`,
      UNIT_FILE,
      files.unitText(machine.program),
    ),
    addingSite(machine, domain, port),
    running(
      machine,
      'Start Boat Tours afresh and reload Caddy, and have both start with the machine',
      'systemctl daemon-reload',
      `systemctl enable ${SERVICE} caddy`,
      `systemctl restart ${SERVICE}`,
      'systemctl reload-or-restart caddy',
    ),
  ].filter(Boolean);
}

async function waitFor(machine, url, service, advice) {
  const deadline = Date.now() + machine.patienceMs;
  while (!(await machine.answers(url))) {
    if (Date.now() > deadline) {
      const log = await machine.run('journalctl', '-u', service, '-n', '10', '-o', 'cat');
      throw new Error(`${advice}\n\nThe end of its log:\n${log.output}`);
    }
    await sleep(500);
  }
}

/** Leaves the product running at https://DOMAIN. `agree` throws if the person does not. */
export async function setUp(typedDomain, machine, { agree, print }) {
  const domain = domainFrom(typedDomain);
  await checkSystem(machine);
  const settingsText = files.settingsText(domain, readFile(machine, SETTINGS_FILE));
  const { PORT, PUBLIC_URL, BACKUP_DIR } = readSettings(parseEnv(settingsText));
  await checkDomain(machine, domain);
  await checkPorts(machine, PORT);

  const changes = await planChanges(machine, domain, settingsText, PORT);
  print(`To run Boat Tours at ${PUBLIC_URL}, setup will:\n`);
  changes.forEach(({ says }, index) => print(`  ${index + 1}. ${says}.`));
  await agree('\nMake these changes?');
  for (const [index, { apply }] of changes.entries()) {
    print(`Step ${index + 1} of ${changes.length}…`);
    await apply();
  }

  await waitFor(machine, `http://127.0.0.1:${PORT}`, SERVICE, 'Boat Tours did not start.');
  print('Waiting for the HTTPS certificate…');
  await waitFor(
    machine,
    PUBLIC_URL,
    'caddy',
    `Boat Tours runs, but Caddy does not answer at ${PUBLIC_URL}. Check that ${domain} points at ` +
      "this server and that your provider's firewall lets in ports 80 and 443, then run setup again.",
  );
  print(`\nSettings are in ${SETTINGS_FILE}, and hourly backups go to ${BACKUP_DIR}.`);
  print('On a new server, open it now: whoever signs up first gets its one company.\n');
  print(await QRCode.toString(PUBLIC_URL, { type: 'terminal', small: true }));
  print(`Boat Tours is running at ${PUBLIC_URL}`);
}
