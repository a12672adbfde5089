import { session } from './account';
import * as activities from './activities';
import { atSea } from './boarding';
import * as crew from './crew';
import * as departures from './departures';
import * as fleet from './fleet';
import { guestsToTell } from './messages';
import * as notices from './notices';

/** What every device keeps without anyone opening it, so that a day can be run with no signal. */
export function alwaysCached({ member, writes, bodyOf }) {
  const trips = new Set(bodyOf(departures.schedule())?.map(({ id }) => id));
  for (const { departureId } of bodyOf(atSea()) ?? []) trips.add(departureId);
  for (const { changes } of writes) for (const { departureId } of changes) trips.add(departureId);
  return [
    session(),
    departures.schedule(),
    atSea(),
    ...[...trips].filter(Boolean).map(departures.manifest),
    activities.list(),
    fleet.boats(),
    fleet.downtimes(),
    fleet.faults(),
    fleet.datedItems(),
    crew.members(),
    crew.rota(),
    crew.daysOff(member.id),
    crew.rosteredTrips(member.id),
    guestsToTell(),
    notices.list(),
  ];
}
