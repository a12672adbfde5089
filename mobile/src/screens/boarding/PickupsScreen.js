import { youngGuests } from '#domain/boarding/lists/passengers.js';
import { pickupsText } from '#domain/boarding/lists/pickups.js';
import { formatTime } from '#domain/time.js';
import { count } from '#domain/words.js';
import {
  Button,
  CallButton,
  Card,
  Empty,
  Headline,
  Loaded,
  Page,
  Pager,
  Row,
  Section,
  Stack,
  Text,
} from '@/components';
import { useSession } from '@/hooks/device';
import { usePickups } from '@/hooks/lists';
import { share } from '@/hooks/sharing';

const Party = ({ party }) => (
  <Row>
    <Stack grow gap="none">
      <Text kind="strong">{party.guestName}</Text>
      <Text kind="aside">
        {[count(party.partySize, 'guest'), ...youngGuests(party)].join(' · ')}
      </Text>
    </Stack>
    <CallButton name={party.guestName} phone={party.guestPhone} />
  </Row>
);

function TripPickups({ departure, places }) {
  const { company } = useSession();
  return (
    <Section title={`${formatTime(departure.time, company)} ${departure.activityName}`}>
      {places.map(({ place, guests, parties }) => (
        <Card key={place} testID="pickup">
          <Headline over={count(guests, 'guest')} name={place} />
          {parties.map((party) => (
            <Party key={party.id} party={party} />
          ))}
        </Card>
      ))}
    </Section>
  );
}

export function PickupsScreen({ route, navigation }) {
  const { company, today } = useSession();
  const date = route.params?.date ?? today;
  const pickups = usePickups(date);
  const pager = (
    <Pager period="day" date={date} onChange={(next) => navigation.setParams({ date: next })} />
  );
  const footer = pickups.data?.length > 0 && (
    <Button
      kind="main"
      icon="share-outline"
      label="Share with a driver"
      onPress={() => share(pickupsText(pickups.data, date, company))}
    />
  );
  return (
    <Page title="Pickups" pinned={pager} footer={footer}>
      <Loaded of={pickups}>
        {(trips) =>
          trips.length ? (
            trips.map((trip) => <TripPickups key={trip.departure.id} {...trip} />)
          ) : (
            <Empty
              icon="bus-outline"
              title="No pickups on this day"
              detail="A booking’s pickup place is under More details."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
