import { spawn } from 'node:child_process';
import { hash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { wallClock } from '#domain/time.js';
import { CADDYFILE, serviceEnvironment, UNIT_FILE } from '#server/setup/files.js';
import { readFile, writeFile } from '#server/setup/machine.js';
import { setUp } from '#server/setup/set-up.js';
import { bookingFor, newEmail, PASSWORD, zoneWhereItIs } from '#testing/company.js';
import { scratchMachine } from '#testing/scratch-machine.js';
import { spawnServer } from '#testing/server-process.js';
import { createClient } from '../demo/client.js';
import { expect, loseSignal, test } from './support/fixtures.js';
import { LAUNCH_OPTIONS, newPhone } from './support/phone.js';

const DOMAIN = 'tours.test';
const AUTHORITY = '/caddy/pki/authorities/local';

/** The machine's own Caddyfile. It keeps Caddy on loopback, with a certificate authority of its own. */
const caddyfileFor = ({ ports, path }) => `{
  admin off
  local_certs
  skip_install_trust
  ocsp_stapling off
  default_bind 127.0.0.1
  http_port ${ports[80]}
  https_port ${ports[443]}
  storage file_system ${path('/caddy')}
}
shop.test {
  respond "The shop"
}
`;

/** Asks Caddy on loopback for one of its sites, trusting only its authority. */
async function visit(machine, address) {
  const { protocol, hostname, port, pathname } = new URL(address);
  const [client, usualPort] = protocol === 'https:' ? [https, 443] : [http, 80];
  const request = client.get({
    host: '127.0.0.1',
    port: port || machine.ports[usualPort],
    path: pathname,
    headers: { Host: hostname },
    ca: readFile(machine, `${AUTHORITY}/root.crt`),
    agent: false,
  });
  const [reply] = await once(request, 'response');
  return { status: reply.statusCode, location: reply.headers.location, body: await text(reply) };
}

/** Does systemd's part: runs what the unit and the Caddyfile say, within the machine's folder. */
function actAsSystemd(machine, endings) {
  machine.replies['systemctl restart boat-tours'] = async () => {
    const settings = serviceEnvironment(machine);
    for (const name of ['DATA_DIR', 'BACKUP_DIR']) settings[name] = machine.path(settings[name]);
    const [, ...args] = /^ExecStart=".+" "(.+)" (\w+)$/m.exec(readFile(machine, UNIT_FILE));
    endings.push((await spawnServer(settings, args)).kill);
  };
  machine.replies['systemctl reload-or-restart caddy'] = () => {
    const caddy = spawn('caddy', ['run', '--config', machine.path(CADDYFILE)], {
      env: { PATH: process.env.PATH, HOME: machine.path('/caddy') },
      stdio: 'ignore',
    });
    endings.push(() => caddy.kill('SIGKILL'));
  };
}

/** Has Chromium find the domain on loopback, and accept that authority's certificates alone. */
function browserArgs(machine) {
  const issuer = new X509Certificate(
    fs.readFileSync(machine.path(`${AUTHORITY}/intermediate.crt`)),
  );
  const key = issuer.publicKey.export({ type: 'spki', format: 'der' });
  return [
    ...LAUNCH_OPTIONS.args,
    '--no-proxy-server',
    `--host-resolver-rules=MAP ${DOMAIN} 127.0.0.1:${machine.ports[443]}`,
    `--ignore-certificate-errors-spki-list=${hash('sha256', key, 'base64')}`,
  ];
}

async function addTodaysTrip({ call, company }) {
  const boat = await call('POST /boats', {
    name: 'Kestrel',
    type: 'other',
    capacity: 8,
    minCrew: 1,
  });
  const activity = await call('POST /activities', {
    name: 'Seal watch',
    durationMin: 60,
    defaultBoatIds: [],
    meetingPoint: 'Main jetty',
  });
  const { date } = wallClock(Date.now(), company.timeZone);
  return call('POST /departures', {
    activityId: activity.id,
    date,
    time: '09:00',
    boatIds: [boat.id],
  });
}

const endings = [];
test.afterAll(() => Promise.all(endings.map((end) => end())));
test.skip(process.platform !== 'linux', 'Setup is for Debian and Ubuntu');

test('through the Caddy that setup configures, a phone signs up, hears, scans and starts offline', async ({
  playwright,
}) => {
  const url = `https://${DOMAIN}`;
  const machine = await scratchMachine();
  writeFile(machine, CADDYFILE, caddyfileFor(machine));
  actAsSystemd(machine, endings);
  machine.patienceMs = 30_000;
  machine.answers = (address) =>
    visit(machine, `${address}/health`).then(
      ({ status }) => status === 200,
      () => false,
    );
  await setUp(DOMAIN, machine, { agree: () => {}, print: () => {} });
  expect((await visit(machine, 'https://shop.test/')).body).toBe('The shop');
  expect((await visit(machine, `http://${DOMAIN}/`)).location).toBe(`${url}/`);

  const browser = await playwright.chromium.launch({
    ...LAUNCH_OPTIONS,
    args: browserArgs(machine),
  });
  endings.push(() => browser.close());
  const phone = await newPhone(browser, { url }, { timezoneId: zoneWhereItIs(6) });
  const frames = [];
  phone.page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(`${socket.url()} ${payload}`)),
  );
  await phone.page.goto(url);
  const login = { email: newEmail(), password: PASSWORD };
  await phone.tap('Create a company');
  await phone.fill({ 'Your name': 'Olive', Email: login.email, Password: PASSWORD });
  await phone.fill({ 'Company name': 'Reef Runners' });
  await phone.tap('Create company');
  await expect(phone.text('No departures today')).toBeVisible();

  const office = await createClient(`http://127.0.0.1:${machine.ports.own}`).enter('login', login);
  const trip = await addTodaysTrip(office);
  await expect(phone.id('trip-card')).toContainText('0/8');
  const { ticketCode } = await office.call('POST /bookings', bookingFor(trip, 3));
  await expect(phone.id('trip-card')).toContainText('3/8');
  expect(frames).toContainEqual(expect.stringMatching(/^wss:\/\/tours\.test\/.*booking:changed/));

  await loseSignal(phone, trip);
  await phone.go('scan');
  await phone.showCode(ticketCode);
  await expect(phone.id('verdict-green')).toContainText('Ana Díaz');
  await phone.context.setOffline(false);
  await expect
    .poll(async () => (await office.call(`GET /departures/${trip.id}`)).boats[0].guestsAboard)
    .toBe(3);

  const stranger = await newPhone(browser, { url });
  await stranger.go('sign-up');
  await expect(stranger.text('This server takes no new companies')).toBeVisible();
  await stranger.tap('Back to sign in');
  await expect(stranger.button('Join with an invite code')).toBeVisible();
  await expect(stranger.button('Create a company')).toBeHidden();
});
