import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { count, tripName } from '#domain/words.js';
import { useFleetAlerts } from '@/components/fleet/use-fleet-alerts';
import { useMessageAlerts } from '@/components/messages/use-message-alerts';
import { clearFlag, useFlags } from '@/hooks/boarding';
import { dismissUnseated, useUnseatedBookings } from '@/hooks/departure-changes';
import { useSession } from '@/hooks/device';
import { useHandovers } from '@/hooks/handovers';

/**
 * @typedef {{ id: string, tone: 'red' | 'amber', title: string, detail: string,
 *   onPress: Function, onClear?: Function }} Alert
 */

function useFlagAlerts() {
  const { navigate } = useNavigation();
  const { company } = useSession();
  return (useFlags().data ?? []).map(({ id, kind, detail, departureId, ...trip }) => ({
    id,
    tone: 'red',
    title: detail.split('\n')[0],
    detail: [tripName(trip, company), ...detail.split('\n').slice(1)].join('\n'),
    onPress: () =>
      kind === 'promised_seat'
        ? navigate('PromisedSeat', { departureId, flagId: id })
        : navigate('Departure', { id: departureId, tab: 'manifest' }),
    onClear: () => clearFlag(id),
  }));
}

function useUnseatedAlerts() {
  const { navigate } = useNavigation();
  const { company } = useSession();
  return (useUnseatedBookings().data ?? []).map((booking) => ({
    id: `unseated ${booking.id}`,
    tone: 'amber',
    title: `${booking.guestName} has no seat`,
    detail: `${count(booking.partySize, 'guest')} from ${tripName(booking, company)}, which was called off`,
    onPress: () => navigate('MoveBooking', { departureId: booking.departureId, id: booking.id }),
    onClear: () => dismissUnseated(booking),
  }));
}

function useHandoverAlerts() {
  const { navigate } = useNavigation();
  const waiting = useHandovers().data?.length;
  if (!waiting) return [];
  const title = `${count(waiting, 'change')} left by removed crew`;
  return [
    {
      id: 'handovers',
      tone: 'amber',
      title,
      detail: 'Nothing changes until you accept it',
      onPress: () => navigate('Handovers'),
    },
  ];
}

/** @returns {Alert[]} All that needs attention, the most urgent first. */
export function useAlerts() {
  const alerts = [
    ...useFlagAlerts(),
    ...useUnseatedAlerts(),
    ...useHandoverAlerts(),
    ...useFleetAlerts(),
    ...useMessageAlerts(),
  ];
  return sortBy(alerts, ({ tone }) => tone !== 'red');
}
