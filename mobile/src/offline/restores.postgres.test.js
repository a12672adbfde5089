import path from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { noSignal } from '#testing/device.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';
import { testDevice } from '#testing/test-device.js';

const settings = { ...(await emptyDatabase()), BACKUP_DIR: scratchFolder() };
const { url } = await testServer(settings);

test('after a restore, devices drop what is gone and list the lost bookings to save again', async () => {
  const owner = await signUp(url);
  const [trip, deckhand] = [await owner.addTrip(), await owner.addStaff('deckhand')];
  await owner.book(trip, 1, { guestName: 'Before' });
  const backup = path.join(scratchFolder(), 'morning.backup');
  await runCli(settings, 'backup', backup);

  const lostTrip = await owner.addTrip({ time: '14:00' });
  const lost = await owner.book(trip, 2, { guestName: 'After', notes: 'Wheelchair' });
  await owner.book(lostTrip, 3, { guestName: 'On a lost trip' });
  const phones = [await testDevice(owner), await testDevice(deckhand)];
  for (const phone of phones) phone.fetch = noSignal;
  await runCli(settings, 'restore', backup, '--replace');

  // A restore onto a new machine also loses the sign-ins that were made since its backup.
  await deckhand.call('POST /auth/logout');
  for (const phone of phones) phone.fetch = fetch;
  phones[1].workspace().catchUp();
  await expect.poll(() => phones[1].rows.has('cacheKeptFor')).toBe(true);
  await phones[1].restart();
  await phones[1].signIn(deckhand);

  const listedOn = (phone) => () =>
    phone
      .writes()
      .map(({ args, refusal }) => `${args.guest.guestName}: ${refusal?.code}`)
      .sort();
  for (const phone of phones) {
    phone.workspace().catchUp();
    await expect
      .poll(listedOn(phone))
      .toEqual(['After: server_restored', 'On a lost trip: server_restored']);
    await expect.poll(() => phone.manifest(lostTrip)).toBeUndefined();
    expect(phone.rows.has(`cache:/departures/${lostTrip.id}/manifest`)).toBe(false);
  }

  const write = phones[0].workspace().queue.find(lost.id);
  await phones[0].enqueue(write, write.id);
  for (const phone of phones)
    await expect.poll(listedOn(phone)).toEqual(['On a lost trip: server_restored']);
  expect(await owner.call(`GET /bookings/${lost.id}`)).toEqual(lost);

  await owner.call('POST /auth/logout');
  await expect
    .poll(() => phones[0].rows.has('cache:/departures'), { message: 'a later 401 wipes as ever' })
    .toBe(false);
});
