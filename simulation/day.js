import sumBy from 'lodash/sumBy.js';
import { isOwner } from '#domain/crew/roster.js';
import { MINUTE } from '#domain/time.js';
import { signUp } from '#testing/company.js';
import { noSignal, openDevice, until } from '#testing/device.js';
import { createRandom } from '#testing/random.js';
import { OWNER_ACTIONS, STAFF_ACTIONS } from './actions.js';
import { audit } from './audit.js';
import { createNetwork } from './network.js';

// People work no further ahead of the servers than this, so that they act on each other's changes.
const MOST_WAITING = 24;

/** A device whose `ledger` has the last stored state of every write that it ever queued. */
async function watchedDevice(person, network) {
  const phone = await openDevice(person, { retryMs: 10 });
  await phone.settle();
  const ledger = new Map();
  const store = phone.rows.set.bind(phone.rows);
  phone.rows.set = (key, json) => {
    if (key.startsWith('queue:')) ledger.set(key.split(':')[2], JSON.parse(json));
    return store(key, json);
  };
  const actions = Object.entries(isOwner(person.member) ? OWNER_ACTIONS : STAFF_ACTIONS);
  return Object.assign(phone, { ledger, actions, network, fetch: network });
}

async function upset(phone, random, note) {
  if (random.chance(0.01) && note('device crashes')) await phone.restart();
  if (random.chance(0.01) && note('clock jumps')) phone.skew = (random.upTo(60) - 30) * MINUTE;
  if (random.chance(0.02) && note('signal losses')) phone.fetch = noSignal;
  else if (random.chance(0.1)) phone.fetch = phone.network;
}

async function dealWithRefusals(phone, random) {
  for (const write of phone
    .writes()
    .filter(({ refusal }) => refusal)
    .slice(0, -3)) {
    phone.ledger.get(write.id).seen = true;
    await (random.chance(0.3)
      ? phone.enqueue(write, write.id)
      : phone.workspace().queue.remove(write.id));
  }
}

/**
 * One company's day on eight devices. Gives the promises that were broken, and counts what happened
 * in `counts`. The seed fixes every choice, though not how real processes interleave.
 */
export async function simulateDay(
  deployment,
  { seed, operations, idempotency = true, counts = {} },
) {
  const note = (what) => (counts[what] = (counts[what] ?? 0) + 1);
  const random = createRandom(seed);
  const network = createNetwork({ ...deployment, idempotency, note });

  const owner = await signUp(deployment.urls[0]);
  const trips = [];
  const boats = [24, 12].map((seats) => seats + Math.floor(operations / 40));
  for (const time of ['09:00', '12:00', '15:00']) trips.push(await owner.addTrip({ boats, time }));
  const people = [owner, await owner.addStaff('captain'), owner, await owner.addStaff('deckhand')];
  const phones = await Promise.all(
    [...people, ...people].map((person, index) =>
      watchedDevice(person, network.fetchWith(createRandom([seed, index]))),
    ),
  );

  const outages = [
    () => note('server kills') && deployment.killServer(0),
    () => note('database restarts') && deployment.restartDatabase(),
    () => note('server kills') && deployment.killServer(1),
  ];
  const waiting = (phone) =>
    phone.fetch === noSignal ? 0 : phone.writes().filter(({ state }) => state === 'waiting').length;

  try {
    let mended = Promise.resolve();
    for (let done = 0; done < operations;) {
      if (done > operations * (1 - outages.length / 4)) mended = mended.then(outages.shift());
      const phone = random.pick(phones);
      await upset(phone, random, note);
      await dealWithRefusals(phone, random);
      const [name, act] = random.pick(phone.actions);
      if ((await act({ phone, trips, random })) && note(name)) done++;
      await until(() => sumBy(phones, waiting) < MOST_WAITING, 'the servers keep up', 60);
    }

    await mended;
    await network.calm();
    for (const phone of phones) phone.fetch = phone.network;
    // Once for each device's own writes, and once more to hear of the others'.
    for (const phone of [...phones, ...phones]) await phone.settle();
    for (const { ledger } of phones) ledger.forEach(({ state }) => note(`${state} writes`));
    return await audit({ ...deployment, owner, trips, phones });
  } finally {
    phones.forEach((phone) => phone.stop());
  }
}
