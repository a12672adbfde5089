import { shortMessage, ticketLink } from '#domain/messages/wording.js';
import { useSession } from '@/hooks/device';
import { TellButtons } from './TellButtons';

/** Text and Share for a booking's ticket. Neither needs the server. */
export function TicketButtons({ booking, departure }) {
  const { company, publicUrl } = useSession();
  const text = shortMessage({ kind: 'ticket' }, departure, company);
  return (
    <TellButtons guest={booking} words={`${text} ${ticketLink(publicUrl, booking.ticketCode)}`} />
  );
}
