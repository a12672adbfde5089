import { groupedCode } from '#domain/codes.js';
import { tripName } from '#domain/words.js';
import { Button, Card, Row, Text } from '@/components';
import { QrCode } from '@/components/QrCode';
import { useSession } from '@/hooks/device';
import { toast } from '@/hooks/feedback';
import { resendTicket } from '@/hooks/messages';
import { share } from '@/hooks/sharing';

export function TicketCard({ booking: { id, ticketCode, guestEmail }, departure }) {
  const { publicUrl } = useSession();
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
        <Button
          grow
          icon="share-outline"
          label="Share link"
          onPress={() =>
            share(`Your ticket for ${tripName(departure)}: ${publicUrl}/t/${ticketCode}`)
          }
        />
        {guestEmail && (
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
