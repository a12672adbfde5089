import { useNavigation } from '@react-navigation/native';
import { crewWarnings } from '#domain/crew/warnings.js';
import { boatConcerns } from '#domain/fleet/boats.js';
import { dueWarning } from '#domain/fleet/dated-items.js';
import { addDays } from '#domain/time.js';
import { count, tripName } from '#domain/words.js';
import { useRota } from '@/hooks/crew';
import { useNow, useSession } from '@/hooks/device';
import { useFleet, useStrandedBoats } from '@/hooks/fleet';

const strandedAlerts = (boats, { navigate }) =>
  boats.map(({ id, name, trips, guests }) => ({
    id: `stranded ${id}`,
    tone: guests > 0 ? 'red' : 'amber',
    title: `${name} is out of service`,
    detail: `${count(trips, 'trip')} affected · ${count(guests, 'guest')} to move`,
    onPress: () => navigate('Boat', { id }),
  }));

const boatAlerts = (fleet, { today, navigate }) =>
  fleet.boats
    .filter((boat) => boat.active)
    .flatMap((boat) =>
      boatConcerns(boat.id, fleet, today).map(({ id, tone, text }) => ({
        id,
        tone,
        title: boat.name,
        detail: text,
        onPress: () => navigate('Boat', { id: boat.id }),
      })),
    );

// Empty places show on each trip's badge. Here are those who are rostered but cannot sail.
const conflictAlerts = ({ departures, roster }, { now, today, company, navigate }) =>
  departures
    .filter((trip) => trip.endAt > now)
    .flatMap((trip) =>
      trip.boats.flatMap((boat) =>
        crewWarnings(roster, trip, boat, company)
          .filter(({ memberId }) => memberId)
          .slice(0, 1)
          .map(({ memberId }) => ({
            id: `crew ${trip.id} ${boat.boatId}`,
            tone: trip.date <= addDays(today, 1) ? 'red' : 'amber',
            title: `${roster.get(memberId).name} cannot crew ${boat.name}`,
            detail: tripName(trip, company),
            onPress: () => navigate('AssignCrew', { departureId: trip.id, boatId: boat.boatId }),
          })),
      ),
    );

const certificateAlerts = ({ certificates, roster }, { today, navigate }) =>
  certificates
    .filter((item) => dueWarning(item, today))
    .map((item) => ({
      id: item.id,
      tone: 'amber',
      title: roster.get(item.memberId).name,
      detail: dueWarning(item, today).text,
      onPress: () => navigate('Member', { id: item.memberId }),
    }));

/** What needs attention among the boats and the crew, as Callout props. */
export function useFleetAlerts() {
  const view = { ...useSession(), now: useNow(), navigate: useNavigation().navigate };
  const day = { from: view.today, to: view.today };
  const fleet = useFleet(day).data;
  const rota = useRota(day).data;
  return [
    ...strandedAlerts(useStrandedBoats().data ?? [], view),
    ...(rota && view.owner
      ? [...conflictAlerts(rota, view), ...certificateAlerts(rota, view)]
      : []),
    ...(fleet ? boatAlerts(fleet, view) : []),
  ];
}
