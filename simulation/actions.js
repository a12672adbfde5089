// Everything that people do with a device, which is every kind of queued write.
import { randomUUID } from 'node:crypto';
import { addDays } from '#domain/time.js';
import * as messages from '@/services/messages';
import * as notices from '@/services/notices';
import * as boarding from './boarding-actions.js';
import * as booking from './booking-actions.js';
import { identityOf, withAny } from './choices.js';

const queuing = (kind, argsFor) => (scene, chosen) =>
  scene.phone.enqueue({ kind, args: argsFor(identityOf(scene.phone).member, scene, chosen) });

const someDays = ({ id }, { manifest, random }) => ({
  memberId: id,
  dates: [addDays(manifest.departure.date, random.upTo(5))],
});

const reportFault = queuing('reportFault', ({ name }, { phone, manifest }) => ({
  id: randomUUID(),
  boatId: manifest.departure.boats[0].boatId,
  description: randomUUID(),
  canSail: true,
  reportedAt: phone.device.now(),
  memberName: name,
}));

const weeklyDaysOff = queuing('weeklyDaysOff', ({ id }, { random }) => ({
  memberId: id,
  weekdays: [random.upTo(6)],
}));

const markTold = withAny(
  ({ phone }) => phone.workspace().view(messages.guestsToTell())?.guests ?? [],
  queuing('markTold', ({ name }, _scene, { id, told, guestName }) => ({
    id,
    told: !told,
    guestName,
    memberName: name,
  })),
);

const readNotice = withAny(
  ({ phone }) => phone.workspace().view(notices.list()) ?? [],
  queuing('readNotices', (_member, _scene, { id }) => ({ ids: [id] })),
);

const STAFF = {
  ...booking.STAFF,
  ...boarding.STAFF,
  'report a fault': [0.5, reportFault],
  'mark a day off': [0.5, queuing('markDaysOff', someDays)],
  'clear a day off': [0.5, queuing('clearDaysOff', someDays)],
  'set weekly days off': [0.5, weeklyDaysOff],
  'tick a guest as told': [1, markTold],
  'read a notice': [1, readNotice],
};

/** From `{ name: [weight, act] }`, a list of `[name, act]` to pick from at random. */
const weighted = (actions) =>
  Object.entries(actions).flatMap(([name, [weight, act]]) => Array(2 * weight).fill([name, act]));

export const STAFF_ACTIONS = weighted(STAFF);
export const OWNER_ACTIONS = weighted({ ...STAFF, ...booking.OWNER, ...boarding.OWNER });
