import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import QRCode from 'qrcode';
import { PASSWORD } from '#testing/company.js';
import { findOnPath } from '../scripts/programs.js';
import { filmCanvas, holdUp } from './support/camera.js';
import { expect, test } from './support/fixtures.js';
import { startWebKit } from './support/webkit.js';

const labelled = (label) => `[aria-label="${label}"]`;
const withId = (testId) => `[data-testid="${testId}"]`;

/** A way to the server that can be cut, since WebDriver has no offline mode. */
async function signalTo(server) {
  const sockets = [];
  const relay = net.createServer((socket) => {
    sockets.push(socket);
    pipeline(socket, net.connect(new URL(server.url).port, '127.0.0.1'), socket, () => {});
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${relay.address().port}/app/`,
    cut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

// In this port of WebKit a live video stays at readyState 3, and expo-camera waits for 4.
function reportVideoReady() {
  Object.defineProperty(HTMLMediaElement.prototype, 'readyState', {
    get() {
      return this.videoWidth ? 4 : 0;
    },
  });
}

test('in WebKit, a skipper signs in, books, scans and starts with no signal', async ({
  server,
  owner,
}) => {
  test.skip(
    !findOnPath('WebKitWebDriver') && !process.env.CI,
    'WebKitGTK’s driver is not installed',
  );
  const trip = await owner.addTrip();
  const signal = await signalTo(server);
  const browser = await startWebKit();

  async function scan({ ticketCode }) {
    await browser.run(filmCanvas);
    await browser.run(reportVideoReady);
    await browser.tap('[role="tab"][href$="/scan"]');
    await browser.run(holdUp, await QRCode.toDataURL(ticketCode, { width: 300 }));
    return browser.text(withId('verdict-green'));
  }

  try {
    const early = await owner.book(trip, 2);
    await browser.go(signal.url);
    await browser.type(labelled('Email'), owner.member.email);
    await browser.type(labelled('Password'), PASSWORD);
    await browser.tap(labelled('Sign in'));

    await browser.tap(withId('trip-card'));
    await browser.tap(labelled('Add booking'));
    await browser.type(labelled('Lead guest'), 'Bo Lind');
    await browser.tap(labelled('Save'));
    await expect.poll(async () => (await owner.manifest(trip)).bookings).toHaveLength(2);
    const [, booked] = (await owner.manifest(trip)).bookings;
    await browser.text(labelled('Check in Bo Lind'));
    await browser.tap(labelled('Back'));
    expect(await scan(booked)).toContain('Bo Lind');
    await expect
      .poll(() => owner.call(`GET /bookings/${booked.id}`))
      .toMatchObject({ guestsAboard: booked.partySize });

    await browser.run(() => navigator.serviceWorker.ready.then(Boolean));
    signal.cut();
    await browser.go(signal.url);
    expect(await browser.text(withId('trip-card'))).toContain('Reef snorkel');
    expect(await scan(early)).toContain('Ana Díaz');
  } finally {
    signal.cut();
    browser.stop();
  }
});
