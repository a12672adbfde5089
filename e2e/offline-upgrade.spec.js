import fs from 'node:fs';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { MINUTE } from '#domain/time.js';
import { scratchFolder } from '#testing/scratch.js';
import { recordedRelease, VERSIONS } from '../releases/stored.js';
import { ROOT } from '../scripts/run.js';
import { expect, manifestOf, test } from './support/fixtures.js';

/** Serves a copy of the web app and no API, so that the app stays on what it has stored. */
async function hostWebApp() {
  const folder = scratchFolder();
  fs.cpSync(path.join(ROOT, 'web'), folder, { recursive: true });
  const setHeaders = (res) => res.set('Service-Worker-Allowed', '/');
  const host = express().use('/app', express.static(folder, { setHeaders })).listen(0, '127.0.0.1');
  await once(host.unref(), 'listening');
  return { folder, url: `http://127.0.0.1:${host.address().port}` };
}

async function openOnStorageOf(version, open, url) {
  const { device, recordedAt } = recordedRelease(version);
  const localStorage = device.storage.map(([name, value]) => ({ name, value }));
  const storageState = { cookies: [], origins: [{ origin: url, localStorage }] };
  const phone = await open({ url }, 'manifest.json', { storageState });
  await phone.page.clock.install({ time: recordedAt + MINUTE });
  await phone.go();
  return { phone, ...device.manifest };
}

for (const version of VERSIONS) {
  test(`with no signal, the screens open on what ${version} stored`, async ({ open }) => {
    const { url } = await hostWebApp();
    const { phone, departure, bookings } = await openOnStorageOf(version, open, url);
    await expect(phone.id('trip-card').first()).toBeVisible();

    const [{ boatId }] = departure.boats;
    for (const address of [
      'calendar',
      'fleet',
      'fleet?section=crew',
      'fleet?section=rota',
      `boats/${boatId}`,
      'settings',
      'waiting',
      'inbox',
      'day-board',
      `departures/${departure.id}?tab=boats`,
    ]) {
      await phone.visit(address);
      await expect(phone.id('connection-notice'), address).toBeVisible();
    }

    await phone.visit(manifestOf(departure));
    await expect(phone.id('party').first()).toBeVisible();
    await phone.tap('Add booking');
    await expect(phone.field('Lead guest')).toBeVisible();

    const { ticketCode, guestName } = bookings.find(({ guestsAboard }) => guestsAboard);
    await phone.visit('scan');
    await phone.showCode(ticketCode);
    await expect(phone.id('verdict-amber')).toContainText(guestName);
  });
}

async function takeInNewRelease({ page, context }) {
  const devTools = await context.newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  await expect(async () => {
    const { isNew, isWaiting } = await page.evaluate(async () => {
      // As when the phone is taken out of a pocket.
      document.dispatchEvent(new Event('visibilitychange'));
      const { active, waiting } = await navigator.serviceWorker.getRegistration();
      return { isNew: active !== window.firstWorker, isWaiting: Boolean(waiting) };
    });
    // If a request crosses the handover, Chromium keeps the old worker for up to five more minutes.
    if (isWaiting) await devTools.send('ServiceWorker.stopAllWorkers');
    expect(isNew).toBe(true);
  }).toPass({ intervals: [500], timeout: 60_000 });
}

test('a new release is offered on Today, not during a scan, and keeps unsent work', async ({
  open,
}) => {
  const { folder, url } = await hostWebApp();
  const { phone } = await openOnStorageOf(VERSIONS.at(-1), open, url);
  await phone.page.waitForFunction(() => (window.firstWorker = navigator.serviceWorker.controller));
  await phone.tab('Scan');

  for (const [name, old, fresh] of [
    ['index.html', '<title>', '<title>New '],
    ['service-worker.js', '"index.html",revision:"', '"index.html",revision:"2'],
  ]) {
    const file = path.join(folder, name);
    fs.writeFileSync(file, fs.readFileSync(file, 'utf8').replace(old, fresh));
  }
  await takeInNewRelease(phone);
  await expect(phone.button('Restart')).toBeHidden();

  await phone.tab('Today');
  await phone.tap('Restart');
  await expect(phone.page).toHaveTitle('New Boat Tours');
  await phone.id('connection-notice').click();
  await expect(phone.id('waiting-write', 'Pending').first()).toBeVisible();
});
