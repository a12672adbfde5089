import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import { guestsOn, partiesOf } from '#domain/boarding/aboard.js';
import { sailingList } from '#domain/boarding/manifest.js';
import { WRONG_SEATS } from '#testing/seat-audit.js';
import { auditWrites, writesOf } from './ledger.js';

/** Holds what the server ends with against one boatload of the tally. */
function* auditLoad(load, { tally, manifest, boat, atSea, flags }) {
  const { sailing, boatId, departureId } = load;
  const { parties, total } = tally.peopleOn(load);
  const logged = manifest.sailings.find(({ counts }) =>
    counts.some(({ id }) => id === sailing?.countIds[0]),
  );
  const listed = keyBy(logged ? sailingList(manifest, logged) : partiesOf(manifest), 'id');
  for (const [id, guests] of parties)
    if (!listed[id] || guestsOn(listed[id], boatId) < guests) yield 'has fewer aboard than crossed';

  const isHere = (row) =>
    row.departureId === departureId && (row.boatId ?? row.subjectId) === boatId;
  const flagged = (kind) => flags.some((flag) => isHere(flag) && flag.kind === kind);
  if (sailing?.open && !atSea.some(isHere)) yield 'is at sea unseen';
  if (Math.max(total, sailing?.out ?? 0) > boat.capacity && !flagged('over_capacity'))
    yield 'is overloaded and not flagged';
  if (sailing?.back < sailing?.out && !flagged('count_differs'))
    yield 'came back short and is not flagged';
}

async function auditLog({ owner, office, tally }) {
  const [atSea, flags] = [await owner.call('GET /at-sea'), await owner.call('GET /flags')];
  const boats = keyBy(office.boats, 'id');
  const faults = [];
  for (const trip of office.trips) {
    const manifest = await owner.manifest(trip);
    if (!isEqual(manifest.departure, await owner.reload(trip)))
      faults.push('A trip’s stored figures differ from its log');
    for (const load of tally.loads.filter(({ departureId }) => departureId === trip.id)) {
      const found = auditLoad(load, { tally, manifest, boat: boats[load.boatId], atSea, flags });
      faults.push(...[...found].map((fault) => `A boat ${fault}`));
    }
  }
  return faults;
}

/** A sale within a device's own hold is sure, unless the Owner took that back or reseated its boat. */
function auditPromises({ phones, tally }) {
  const emptied = tally.loads.filter((load) => load.emptied.length);
  return phones.flatMap((phone) => {
    const others = phones.filter((other) => other !== phone);
    const takenBack = others
      .flatMap((other) => writesOf(other, 'releaseHold'))
      .map(({ args }) => args.hold)
      .filter(({ id }) => phone.holdIds.includes(id));
    const disturbed = [...emptied, ...takenBack];
    return writesOf(phone, 'book')
      .map(({ first }) => first)
      .filter(({ args, refusal }) => args.parts[0].promised && refusal?.code === 'boat_full')
      .filter(({ args }) => !disturbed.some(({ departureId }) => departureId === args.departure.id))
      .map(() => 'A sale within a device’s own hold was refused as full');
  });
}

async function auditCaches({ owner, phones }) {
  const faults = [];
  const manifestAt = memoize((path) => owner.call(`GET ${path}`));
  for (const phone of phones) {
    const { cache, queue, view } = phone.workspace();
    // Refused bookings are on this device's manifests alone, until they are dismissed.
    await queue.remove(...phone.writes().map(({ id }) => id));
    for (const read of cache.alwaysCached()) {
      const { path, departureId } = read;
      const onServer = await (departureId ? manifestAt(path) : phone.person.call(`GET ${path}`));
      if (!isEqual(view(read), onServer))
        faults.push(`A device disagrees with the server about ${path}`);
    }
  }
  return faults;
}

/** Every broken promise at the end of a day, as sentences. */
export async function audit(day) {
  return [
    ...(await day.sql(WRONG_SEATS)).map((row) => `Wrong seats: ${JSON.stringify(row)}`),
    ...day.lateHolds.map(() => 'A hold outlived its release time'),
    ...(await auditWrites(day)),
    ...auditPromises(day),
    ...(await auditLog(day)),
    ...(await auditCaches(day)),
  ];
}
