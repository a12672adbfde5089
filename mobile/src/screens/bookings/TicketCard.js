import { groupedCode } from '#domain/codes.js';
import { Button, Card, Row, Text } from '@/components';
import { TicketButtons } from '@/components/messages/TicketButtons';
import { QrCode } from '@/components/QrCode';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { resendTicket } from '@/hooks/messages';

export function TicketCard({ booking, departure }) {
  const { id, ticketCode, guestEmail } = booking;
  const { server } = useSession();
  return (
    <Card>
      <QrCode text={ticketCode} label="The ticket’s QR code" />
      <Text kind="mono" centre selectable>
        {groupedCode(ticketCode)}
      </Text>
      <Text kind="aside" centre>
        A photo of this is a valid ticket.
      </Text>
      <Row wrap>
        <TicketButtons {...{ booking, departure }} />
        {guestEmail && server.mailReady && (
          <Button
            grow
            icon="mail-outline"
            label="Resend"
            onPress={() => resendTicket(id).then(() => toast(`Sending to ${guestEmail}`))}
          />
        )}
      </Row>
    </Card>
  );
}
