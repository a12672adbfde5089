import { useNavigation } from '@react-navigation/native';
import { crewWarnings } from '#domain/crew/warnings.js';
import { dueWarning } from '#domain/fleet/dated-items.js';
import { boatConcerns } from '#domain/fleet/boats.js';
import { addDays } from '#domain/time.js';
import { count, tripName } from '#domain/words.js';
import { clearFlag, useFlags } from '@/hooks/boarding';
import { useNow, useSession } from '@/hooks/device';
import { useFleet, useStrandedTrips } from '@/hooks/fleet';

const strandedAlerts = (trips, { owner, navigate }) =>
  trips.flatMap((trip) =>
    trip.boats
      .filter((boat) => boat.outOfService)
      .map(({ boatId, name, seatsBooked }) => ({
        id: `stranded ${trip.id} ${boatId}`,
        tone: 'red',
        title: `${name} is out of service`,
        detail: `${tripName(trip)} · ${count(seatsBooked, 'guest')} to reseat`,
        onPress: () =>
          owner
            ? navigate('Reseat', { departureId: trip.id, boatId })
            : navigate('Departure', { id: trip.id }),
      })),
  );

const boardingAlerts = (flags, { navigate }) =>
  flags.map((flag) => ({
    id: flag.id,
    tone: 'red',
    title: flag.detail,
    detail: tripName(flag),
    onPress: () => navigate('Departure', { id: flag.departureId, tab: 'manifest' }),
    onClear: () => clearFlag(flag.id),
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
function crewAlerts({ departures, certificates, roster }, { now, today, navigate }) {
  const coming = departures.filter((trip) => trip.endAt > now);
  const conflicts = coming.flatMap((trip) =>
    trip.boats.flatMap((boat) =>
      crewWarnings(roster, trip, boat)
        .filter(({ memberId }) => memberId)
        .slice(0, 1)
        .map(({ memberId }) => ({
          id: `crew ${trip.id} ${boat.boatId}`,
          tone: trip.date <= addDays(today, 1) ? 'red' : 'amber',
          title: `${roster.get(memberId).name} cannot crew ${boat.name}`,
          detail: tripName(trip),
          onPress: () => navigate('AssignCrew', { departureId: trip.id, boatId: boat.boatId }),
        })),
    ),
  );
  const expiring = certificates
    .filter((item) => dueWarning(item, today))
    .map((item) => ({
      id: item.id,
      title: roster.get(item.memberId).name,
      detail: dueWarning(item, today).text,
      onPress: () => navigate('Member', { id: item.memberId }),
    }));
  return [...conflicts, ...expiring];
}

/** All that needs attention, as Callout props, the most urgent first. */
export function useAlerts(rota) {
  const view = { ...useSession(), now: useNow(), navigate: useNavigation().navigate };
  const fleet = useFleet({ from: view.today, to: view.today }).data;
  const alerts = [
    ...strandedAlerts(useStrandedTrips().data ?? [], view),
    ...boardingAlerts(useFlags().data ?? [], view),
    ...(rota && view.owner ? crewAlerts(rota, view) : []),
    ...(fleet ? boatAlerts(fleet, view) : []),
  ];
  return alerts.sort((a, b) => (b.tone === 'red') - (a.tone === 'red'));
}
