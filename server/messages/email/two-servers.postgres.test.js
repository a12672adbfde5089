import times from 'lodash/times.js';
import { expect, onTestFinished, test } from 'vitest';
import { newEmail, signUp } from '#testing/company.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';

test('two servers send each message once', async () => {
  const smtp = await startSmtp();
  onTestFinished(() => smtp.stop());
  const settings = { ...(await emptyDatabase()), SMTP_URL: smtp.url };
  const [{ url, sql }] = await Promise.all([testServer(settings), testServer(settings)]);
  const owner = await signUp(url);
  const trip = await owner.addTrip({ boats: [60] });
  const guests = await Promise.all(
    times(48, () => owner.book(trip, 1, { guestEmail: newEmail() })),
  );
  await expect.poll(() => sql(`select id from messages where result = 'sent'`)).toHaveLength(48);
  expect(guests.map(({ guestEmail }) => smtp.mailTo(guestEmail).length)).toEqual(Array(48).fill(1));
});
