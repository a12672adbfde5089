import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { countProblem, latestCount, tally } from '#domain/boarding/aboard.js';
import { headCountText, LEG_NAMES } from '#domain/boarding/manifest-text.js';
import { Badge, Button, Callout, Card, Fact, Figures, Headline, Row } from '@/components';
import { useSession } from '@/hooks/device';
import { share } from '@/hooks/sharing';

function HeadCount({ headCount, boat, castOff }) {
  const text = headCountText(headCount, boat, useSession().timeZone);
  return (
    <>
      {headCount.pending ? (
        <Callout title="Not yet on the server" detail={text}>
          <Button icon="share-outline" label="Share the count" onPress={() => share(text)} />
        </Callout>
      ) : (
        <Fact tone="green" icon="cloud-done-outline">{`${text} On the server.`}</Fact>
      )}
      <Fact tone="red">{countProblem(headCount, boat, castOff)?.detail}</Fact>
    </>
  );
}

export const BoatTally = memo(function BoatTally({ manifest, boat }) {
  const { navigate } = useNavigation();
  const { today } = useSession();
  const { departure, headCounts } = manifest;
  const place = { departureId: departure.id, boatId: boat.boatId };
  const { expected, aboard, toCome } = tally(manifest, boat.boatId);
  const [castOff, back] = ['out', 'back'].map((leg) => latestCount(headCounts, boat.boatId, leg));
  const countButton = (leg, counted) => (
    <Button
      grow
      label={counted ? `Recount ${leg}` : LEG_NAMES[leg]}
      onPress={() => navigate('HeadCount', { ...place, leg })}
    />
  );

  return (
    <Card testID="boat-tally">
      <Headline over={`${boat.seatsBooked}/${boat.capacity} seats`} name={boat.name}>
        {boat.outOfService && <Badge tone="red" label="Out of service" />}
      </Headline>
      <Figures inset figures={{ Expected: expected, Aboard: aboard, 'To come': toCome }} />
      {[castOff, back].filter(Boolean).map((headCount) => (
        <HeadCount key={headCount.leg} {...{ headCount, boat, castOff }} />
      ))}
      {departure.status !== 'cancelled' && departure.date <= today && (
        <Row wrap>
          {countButton('out', castOff)}
          {castOff && countButton('back', back)}
          {!castOff && (
            <Button
              grow
              icon="qr-code-outline"
              label="Scan here"
              spoken={`Scan here for ${boat.name}`}
              onPress={() => navigate('Scanner', place)}
            />
          )}
        </Row>
      )}
    </Card>
  );
});
