import fc from 'fast-check';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { expect, inject, test } from 'vitest';
import { partiesOf, partyStatus } from '#domain/boarding/aboard.js';
import { sailingList } from '#domain/boarding/manifest.js';
import { signUp } from '#testing/company.js';
import { noSignal, openDevice, until } from '#testing/device.js';
import { createRandom } from '#testing/random.js';
import { testServer } from '#testing/server.js';
import { OWNER_ACTIONS } from './actions.js';
import { watchWrites } from './ledger.js';
import { createTally } from './tally.js';

const { url } = await testServer();

const STEPS = 120;

// What only the server can know, and what says that a write is still waiting.
const UNPREDICTED = ['ticketCode', 'pending', 'promised', 'refusal'];
const COUNT_FIELDS = ['id', 'leg', 'guests', 'countedAt', 'superseded', 'takenBackAt', 'closedAt'];

const shown = (manifest) => ({
  departure: manifest.departure,
  parties: sortBy(partiesOf(manifest), 'id').map((party) => ({
    ...omit(party, UNPREDICTED),
    label: partyStatus(party, manifest.departure).label,
  })),
  sailings: manifest.sailings.map((sailing) => ({
    ...omit(sailing, 'out', 'back'),
    counts: sailing.counts.map((count) => pick(count, COUNT_FIELDS)),
    list: sailingList(manifest, sailing).map((party) => pick(party, 'id', 'guestsAboard')),
  })),
});

// Half the time every action is as likely as any other, so that the rare ones meet.
const MIXES = [OWNER_ACTIONS, [...new Map(OWNER_ACTIONS)]];

async function predictsTheServer(seed) {
  const random = createRandom(seed);
  const owner = await signUp(url);
  const boats = [await owner.addBoat({ capacity: 16 }), await owner.addBoat({ name: 'Dart' })];
  const trips = [];
  for (const time of ['09:00', '12:00', '15:00']) trips.push(await owner.addTrip({ boats, time }));
  const hold = { departureId: trips[0].id, boatId: boats[0].id, seats: 4, label: 'Held' };
  for (const forDevice of [true, false]) await owner.call('POST /holds', { ...hold, forDevice });

  const phone = await openDevice(owner, { pauseMs: 5 });
  try {
    await phone.settle();
    phone.fetch = noSignal;
    const tally = createTally();
    watchWrites(phone, tally.note);
    for (let step = 0; step < STEPS; step++) {
      const manifest = phone.manifest(random.pick(trips.slice(0, 2)));
      const [, act] = random.pick(random.pick(MIXES));
      await act({ phone, manifest, trips, tally, random });
    }
    const predicted = [trips.map(phone.manifest).map(shown), phone.scanner.boatsAtSea()];

    // The server would change a time that is ahead of its own.
    const latest = Date.parse(phone.device.now()) + STEPS;
    await until(() => Date.now() > latest, 'the server’s clock has passed the device’s');
    phone.fetch = fetch;
    await phone.settle();
    expect(phone.writes(), 'refused').toEqual([]);
    const manifests = await Promise.all(trips.map(owner.manifest));
    expect(predicted).toEqual([manifests.map(shown), await owner.call('GET /at-sea')]);
  } finally {
    phone.stop();
  }
}

test('what a device predicts with no signal is what the server holds after the replay', () =>
  fc.assert(fc.asyncProperty(fc.noShrink(fc.nat()), predictsTheServer), {
    seed: 1,
    numRuns: inject('soak') ? 30 : 3,
  }));
