import { groupedCode } from '#domain/codes.js';
import { boatPath } from '#testing/company.js';
import { expect, loseSignal, test } from './support/fixtures.js';

const SEARCH = 'Name or ticket code';
const aboard = (owner, { id }) =>
  expect.poll(async () => (await owner.call(`GET /bookings/${id}`)).guestsAboard);

test('guests board one after another while every request hangs', async ({ open, owner }) => {
  const trip = await owner.addTrip();
  const guests = [await owner.book(trip, 2), await owner.book(trip, 3, { guestName: 'Bo Lind' })];
  const phone = await open(owner, `departures/${trip.id}/scan`);
  await expect(phone.id('aboard-meter')).toContainText('0/5');
  await phone.context.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => {},
  );

  for (const { ticketCode, guestName } of guests) {
    await phone.showCode(ticketCode);
    await expect(phone.id('verdict-green')).toContainText(guestName);
  }
  await expect(phone.id('aboard-meter')).toContainText('5/5');
  await expect(phone.id('last-scans')).toContainText('Ana Díaz');
  await phone.showCode('2222222222222222');
  await expect(phone.id('verdict-red')).toContainText(/not on this phone’s list.*updated just now/);
});

test('a card fits a small phone with no signal, and follows what is done to its party', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip();
  const party = await owner.book(trip, 5, { notes: 'Wheelchair', children: 2, infants: 1 });
  const early = await owner.book(trip, 2, { guestName: 'Bo Lind' });
  await owner.call('POST /checkins', { bookingId: early.id });
  const phone = await open(await owner.addStaff('deckhand'), 'scan', {
    viewport: { width: 360, height: 640 },
  });
  await loseSignal(phone, trip);
  const [green, amber] = [phone.id('verdict-green'), phone.id('verdict-amber')];
  async function typeCode({ ticketCode }) {
    await phone.fill({ [SEARCH]: groupedCode(ticketCode).toLowerCase() });
    await phone.page.keyboard.press('Enter');
  }

  await typeCode(party);
  await expect(green).toContainText(/5 guests.*2 children · 1 infant · Wheelchair/);
  await expect(phone.field(SEARCH)).toBeFocused();
  for (const left of [4, 3]) {
    await phone.tap('One fewer aboard');
    await expect(phone.id('aboard-count')).toHaveText(`${left} of 5 aboard`);
  }

  await typeCode(party);
  await expect(amber).toContainText('Partly aboard');
  await expect(amber).toBeInViewport({ ratio: 1 });
  await phone.doubleTap(phone.button('Board the other 2'));
  await expect(green).toContainText(/Checked in.*5 guests/);
  await phone.doubleTap(phone.button('Undo'));
  await expect(amber).toContainText('3 of 5 aboard');
  await phone.tap('Undo');
  await expect(amber).toContainText('Not aboard');
  await expect(phone.id('last-scans')).toContainText('Not aboard');
  await phone.tap('Check in again');
  await expect(green).toBeVisible();

  await typeCode(early);
  await expect(amber).toContainText('Already aboard');
  await phone.tap('Undo');
  await expect(phone.dialog).toContainText('by Olive Owner');
  await phone.agree('Go back');

  await phone.context.setOffline(false);
  await aboard(owner, party).toBe(5);
  await aboard(owner, early).toBe(2);
  expect(await owner.call('GET /flags')).toEqual([]);
});

test('Scan leads with the next rides, and is amber for another boat or one that has left', async ({
  open,
  owner,
}) => {
  const trip = await owner.addTrip({ boats: [10, 10] });
  const boats = trip.boats.map(({ boatId }) => ({ id: boatId }));
  for (const time of ['11:00', '13:00', '15:00']) await owner.addTrip({ boats, time });
  const stray = await owner.book(trip, 2, { boat: 1 });
  const late = await owner.book(trip, 3, { guestName: 'Søren Holm' });
  const phone = await open(owner, 'scan');
  await expect(phone.id('ride')).toHaveText([
    /09:00 Boat A/,
    /09:00 Boat B/,
    /11:00 Boat A/,
    /11:00 Boat B/,
  ]);

  await owner.call('POST /downtimes', { boatId: stray.boatId, reason: 'Engine' });
  await phone.id('ride', '09:00 Boat A').click();
  await phone.showCode(stray.ticketCode);
  await expect(phone.id('verdict-amber')).toContainText(
    /Other boat.*Boat B is out of service.*Nothing was recorded/,
  );

  await owner.call(`POST ${boatPath(trip)}/head-counts`, { leg: 'out', guests: 3, crew: 1 });
  await expect(phone.id('boat-tally')).toContainText('3 at sea');
  await phone.fill({ [SEARCH]: 'soren' });
  await phone.id('guest-hit', 'Boat A').click();
  await expect(phone.id('verdict-amber')).toContainText(/Boat has left.*It left at \d\d:\d\d/);
  await aboard(owner, late).toBe(0);
  await phone.tap('They are aboard');
  await expect(phone.id('verdict-green')).toContainText('Søren Holm');
  await aboard(owner, late).toBe(3);
  await aboard(owner, stray).toBe(0);
});

test('a seller’s reference scans, and an unknown voucher is linked and removed', async ({
  open,
  owner,
}) => {
  const voucher = 'https://seller.example/v/81f2';
  const trip = await owner.addTrip();
  const ana = await owner.book(trip, 2);
  for (const guestName of ['Bo Lind', 'Cy Okafor'])
    await owner.book(trip, 1, { guestName, reference: 'GYG-4471' });
  const vouchers = () =>
    expect.poll(async () => (await owner.call(`GET /bookings/${ana.id}`)).vouchers);
  const phone = await open(owner, 'scan');
  await loseSignal(phone, trip);

  await phone.showCode('GYG-4471');
  await expect(phone.id('verdict-amber')).toContainText(/Which booking.*Bo Lind.*Cy Okafor/);
  await phone.id('guest-hit', 'Cy Okafor').click();
  await expect(phone.id('verdict-green')).toContainText('Cy Okafor');

  await phone.showCode(voucher);
  await phone.tap('Link to a booking', phone.id('verdict-red'));
  await phone.fill({ [SEARCH]: 'diaz' });
  await phone.id('guest-hit').click();
  await expect(phone.id('verdict-green')).toContainText('Ana Díaz');
  await phone.context.setOffline(false);
  await vouchers().toEqual([voucher]);
  await aboard(owner, ana).toBe(2);

  await phone.tap(/^Ana Díaz/, phone.id('verdict-green'));
  await phone.tap(/^Remove voucher/);
  await phone.agree('Remove it');
  await vouchers().toEqual([]);
});

// Runs in the page: a browser whose own decoder reads nothing, and whose camera fails on demand.
function awkwardBrowser() {
  const { mediaDevices } = navigator;
  const { getUserMedia } = mediaDevices;
  const { start } = AudioBufferSourceNode.prototype;
  Object.assign(window, { cameraError: 'NotAllowedError', wakeLocks: 0, sounds: 0 });
  window.BarcodeDetector = class {
    detect = async () => [];
  };
  mediaDevices.getUserMedia = async () => {
    if (window.cameraError) throw new DOMException('No', window.cameraError);
    return getUserMedia();
  };
  navigator.wakeLock.request = async () => ({ number: window.wakeLocks++ });
  AudioBufferSourceNode.prototype.start = function () {
    window.sounds += this.buffer.length > 0;
    start.call(this);
  };
}

test('a camera that fails says why, and scans with a sound once it is tried again', async ({
  open,
  owner,
}) => {
  const { ticketCode } = await owner.book(await owner.addTrip());
  const phone = await open(owner);
  const { page } = phone;
  await page.addInitScript(awkwardBrowser);
  await phone.go('scan');
  await expect(phone.text(/used only to read the QR codes.*settings/)).toBeVisible();

  async function retryWith(values) {
    await page.evaluate((given) => {
      for (const [name, value] of Object.entries(given))
        Object.defineProperty(window, name, { value, configurable: true });
    }, values);
    await phone.tap('Try the camera again');
  }
  for (const [values, cause] of [
    [{ cameraError: 'NotReadableError' }, 'The camera is in use'],
    [{ cameraError: 'NotFoundError' }, 'No camera here'],
    [{ isSecureContext: false }, 'The camera needs HTTPS'],
  ]) {
    await retryWith(values);
    await expect(phone.text(cause)).toBeVisible();
  }
  await retryWith({ cameraError: null });
  await phone.showCode(ticketCode);
  await expect(phone.id('verdict-green')).toBeVisible();
  await page.waitForFunction(() => window.sounds === 1);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.waitForFunction(() => window.wakeLocks === 2);
});
