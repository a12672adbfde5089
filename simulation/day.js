import sumBy from 'lodash/sumBy.js';
import { isOwner } from '#domain/crew/roster.js';
import { MINUTE } from '#domain/time.js';
import { PASSWORD, signUp } from '#testing/company.js';
import { noSignal, openDevice, until } from '#testing/device.js';
import { createRandom } from '#testing/random.js';
import { OWNER_ACTIONS, STAFF_ACTIONS } from './actions.js';
import { audit } from './audit.js';
import { expiredHolds, watchWrites } from './ledger.js';
import { createNetwork } from './network.js';
import { openOffice } from './office.js';
import { createTally } from './tally.js';
import { sailUnheard } from './unheard-sailing.js';

// People work no further ahead of the servers than this, so that they act on each other's changes.
const MOST_WAITING = 48;
const OPERATIONS_A_TRIP = 100;
const OPERATIONS_A_CHANGE = 50;
const LONGEST_DAY = 4000;

async function openPhone(who, { network, pauseMs, onWrite }) {
  const person = await who.enter('login', { email: who.member.email, password: PASSWORD });
  const phone = await openDevice(person, { retryMs: 25, pauseMs });
  await phone.settle();
  return Object.assign(phone, {
    person,
    network,
    fetch: network,
    ledger: watchWrites(phone, onWrite),
    holdIds: [],
    actions: isOwner(person.member) ? OWNER_ACTIONS : STAFF_ACTIONS,
  });
}

async function upset(phone, random, note) {
  if (random.chance(0.01) && note('device crashes')) await phone.restart();
  if (random.chance(0.01) && note('clock jumps')) phone.skew = (random.upTo(60) - 30) * MINUTE;
  if (random.chance(0.02) && note('signal losses')) phone.fetch = noSignal;
  else if (random.chance(0.1)) phone.fetch = phone.network;
}

async function dealWithRefusals(phone, random) {
  const refused = phone.writes().filter(({ refusal }) => refusal);
  for (const write of refused.slice(0, -3)) {
    phone.ledger.get(write.id).seen = true;
    await (random.chance(0.3)
      ? phone.enqueue(write, write.id)
      : phone.workspace().queue.remove(write.id));
  }
}

/** One person does one thing, on a trip that their phone knows. Gives whether anyone found any. */
async function operate({ phones, office, tally, random, counts, note }) {
  const trips = office.tripsInPlay();
  for (let tries = 0; tries < 50; tries++) {
    const phone = random.pick(phones);
    const manifest = phone.manifest(random.pick(trips));
    // What nobody has done yet is tried first, so that even a short day has some of everything.
    const untried = tries < 3 ? phone.actions.filter(([name]) => !counts[name]) : [];
    const [name, act] = random.pick(untried) ?? random.pick(phone.actions);
    if (!manifest || !(await act({ phone, manifest, trips, tally, random }))) continue;
    // Any phone: one that has missed every trip in play cannot act, and must still regain signal.
    await upset(random.pick(phones), random, note);
    await dealWithRefusals(phone, random);
    return note(name);
  }
}

async function workInOffice({ phones, office, random, counts, note }, done) {
  if (done % OPERATIONS_A_TRIP === 0) {
    const trip = await office.addTrip();
    const phone = random.pick(phones);
    await office.holdForHotel(trip);
    phone.holdIds.push((await office.holdForDevice(trip, phone.person)).id);
  }
  if (done % OPERATIONS_A_CHANGE === OPERATIONS_A_CHANGE - 1) {
    const changes = Object.entries(office.changes);
    const untried = changes.filter(([name]) => !counts[`office: ${name} made`]);
    const [name, change] = random.pick(untried) ?? random.pick(changes);
    const tryOne = () => change(random.pick(office.tripsInPlay().slice(0, -1)));
    const made = (await tryOne()) || (await tryOne());
    note(`office: ${name} ${made ? 'made' : 'refused'}`);
  }
}

/**
 * One company's day on eight devices. Gives the promises that were broken, and counts what happened
 * in `counts`. It runs past its `operations` while `goesOn()`. The seed fixes every choice, though
 * not how real processes interleave.
 */
export async function simulateDay(
  deployment,
  { seed, operations, idempotency = true, outages = true, goesOn, onFaults, counts = {} },
) {
  const note = (what) => (counts[what] = (counts[what] ?? 0) + 1);
  const random = createRandom(seed);
  const network = createNetwork({ ...deployment, idempotency, note });
  const tally = createTally();

  const owner = await signUp(deployment.urls[0]);
  const office = await openOffice(owner, { tally, random });
  const people = [owner, await owner.addStaff('captain'), owner, await owner.addStaff('deckhand')];
  // On a long day, eight devices in one process would otherwise do little else than refetch.
  const pauseMs = operations / 2;
  const onWrite = (write) => note(`queued: ${write.kind}`) && tally.note(write);
  const phones = await Promise.all(
    [...people, ...people].map((who, index) =>
      openPhone(who, { network: network.fetchWith(createRandom([seed, index])), pauseMs, onWrite }),
    ),
  );
  const day = { ...deployment, owner, office, phones, tally, random, counts, note };

  const toCome = [
    () => note('server kills') && deployment.killServer(0),
    () => note('database restarts') && deployment.restartDatabase(),
    () => note('server kills') && deployment.killServer(1),
  ];
  const waiting = (phone) =>
    phone.fetch === noSignal ? 0 : phone.writes().filter(({ state }) => state === 'waiting').length;

  try {
    await sailUnheard(day);
    await office.addTrip();
    let mended = Promise.resolve();
    for (let done = 0; done < operations || (done < LONGEST_DAY && goesOn?.()); done++) {
      if (outages && done > operations * (1 - toCome.length / 4))
        mended = mended.then(toCome.shift());
      await workInOffice(day, done);
      await until(() => operate(day), 'someone has something to do');
      await until(() => sumBy(phones, waiting) < MOST_WAITING, 'the servers keep up', 60);
    }

    await mended;
    await network.calm();
    (await expiredHolds(day)).forEach(() => note('holds expired'));
    const lateHolds = await office.endExpiringHolds(deployment.sql);
    for (const phone of phones) phone.fetch = phone.network;
    // Once for each device's own writes, and once more to hear of the others'.
    const settleAll = () => Promise.all(phones.map((phone) => phone.settle()));
    await settleAll().then(settleAll);
    for (const { ledger } of phones) ledger.forEach(({ state }) => note(`${state} writes`));
    const faults = await audit({ ...day, lateHolds });
    if (faults.length) await onFaults?.(day);
    return faults;
  } finally {
    phones.forEach((phone) => phone.stop());
  }
}
