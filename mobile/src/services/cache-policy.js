// What the cache is told about reads, so that it need know no kind of record.
import chunk from 'lodash/chunk.js';
import isObject from 'lodash/isObject.js';
import sortBy from 'lodash/sortBy.js';
import { MOST_BOOKINGS_CHECKED } from '#domain/sync/limits.js';
import { bookAgain } from '@/writes/book';
import { upgradeManifest } from '@/writes/manifest-upgrade';
import { alwaysCached } from './always-cached';
import { atSea } from './boarding';
import * as departures from './departures';
import { read } from './requests';

const versionIndex = read('/manifest-versions', []);

const isManifest = ({ path }) => path.endsWith('/manifest');

// A device cannot start without reading these.
const LISTS = [versionIndex, departures.schedule(), atSea()].map(({ path }) => path);

/** Gives a stored answer in this release's shape, or throws if it is damaged. */
function open(answer) {
  const { path, body } = answer;
  if (!isObject(body) || (LISTS.includes(path) && !body.every?.(isObject)))
    throw new Error(`The cached ${path} is damaged.`);
  return isManifest(answer) ? { ...answer, body: upgradeManifest(body) } : answer;
}

/** Drafts that save again each booking on these manifests which the server no longer has. */
async function findLost(answers, send) {
  const listed = new Map();
  for (const { body } of sortBy(answers.filter(isManifest), 'askedAt'))
    for (const booking of body.bookings) listed.set(booking.id, [booking, body.departure]);

  const lost = [];
  for (const ids of chunk([...listed.keys()], MOST_BOOKINGS_CHECKED))
    lost.push(...(await send({ call: 'POST /missing-bookings', body: { ids } })));
  return lost
    .map((id) => listed.get(id))
    .filter(([booking]) => booking.status === 'confirmed')
    .map(([booking, departure]) => ({ id: booking.id, ...bookAgain(booking, departure) }));
}

export const cachePolicy = {
  alwaysCached: (device) => [versionIndex, ...alwaysCached(device)],

  /** One small read says which manifests have changed, so that the others need not be asked for. */
  versionIndex,
  versionsIn: (index) =>
    new Map(index.map(({ id, version }) => [departures.manifest(id).path, version])),

  /** When an answer matters most. The list of a boat at sea matters now, as any other list does. */
  instantOf: (answer) =>
    isManifest(answer) && !answer.body.sailings?.some(({ open }) => open)
      ? answer.body.departure.startAt
      : undefined,

  open,
  findLost,
};
