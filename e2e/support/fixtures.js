import { test as base, expect } from '@playwright/test';
import { signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { spawnServer } from '#testing/server-process.js';
import { startSmtp } from '#testing/smtp.js';
import { newPhone } from './phone.js';

// Chromium itself logs every refusal and every request made with no signal.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  smtp: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const smtp = await startSmtp();
      await use(smtp);
      await smtp.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ smtp }, use) => {
      const server = await spawnServer({ DATA_DIR: scratchFolder(), SMTP_URL: smtp.url });
      await use(server);
      await server.kill();
    },
    { scope: 'worker' },
  ],

  owner: async ({ server }, use) => use(await signUp(server.url)),

  /** Opens the app on a new phone. A dirty console or a request to another host fails the test. */
  async open({ browser }, use) {
    const phones = [];
    const faults = [];
    await use(async (person, path, options) => {
      const phone = await newPhone(browser, person, options);
      phones.push(phone);
      phone.context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(person.url))
          faults.push(request.url());
      });
      phone.page.on('pageerror', (error) => faults.push(error.stack));
      phone.page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
          faults.push(message.text());
      });
      await phone.go(path);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };

export const manifestOf = (trip) => `departures/${trip.id}?tab=manifest`;

/** Waits until a phone has stored the app and a trip's manifest, and then takes its signal away. */
export async function loseSignal({ page, context }, trip) {
  await page.waitForFunction(
    (id) =>
      navigator.serviceWorker.controller &&
      localStorage.getItem(`cache:/departures/${id}/manifest`),
    trip.id,
  );
  await context.setOffline(true);
}

export async function typeBooking(phone, guestName, partySize, more) {
  await phone.tap('Add booking');
  await phone.fill({ 'Lead guest': guestName, 'Party size': partySize, ...more });
}
