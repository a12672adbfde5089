import { session } from './account';
import * as activities from './activities';
import * as crew from './crew';
import * as departures from './departures';
import * as fleet from './fleet';
import * as notices from './notices';

/** What every device keeps without anyone opening it, so that a day can be run with no signal. */
export function standingReads({ member, writes, bodyOf }) {
  const scheduled = (bodyOf(departures.schedule()) ?? []).map(({ id }) => id);
  const written = writes.flatMap((write) => write.changes.map(({ departureId }) => departureId));
  return [
    session(),
    departures.schedule(),
    ...[...new Set([...scheduled, ...written])].filter(Boolean).map(departures.manifest),
    activities.list(),
    fleet.boats(),
    fleet.downtimes(),
    fleet.faults(),
    fleet.datedItems(),
    crew.members(),
    crew.rota(),
    crew.daysOff(member.id),
    crew.rosteredTrips(member.id),
    notices.list(),
  ];
}
