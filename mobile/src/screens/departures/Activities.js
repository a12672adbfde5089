import { AddButton, Age, Badge, Card, EmptyList, Fact, Headline, Page, Rows } from '@/components';
import { useActivities } from '@/hooks/activities';
import { useSession } from '@/hooks/device';
import { useBoats } from '@/hooks/fleet';
import { usePlan } from '@/hooks/plan';

export function Activities({ frame, navigation: { navigate } }) {
  const { owner } = useSession();
  const plan = usePlan();
  const activities = useActivities();
  const boats = useBoats().data ?? [];
  const running = activities.data?.filter(({ retired }) => !retired).length ?? 0;

  const render = ({ id, name, durationMin, retired, meetingPoint, defaultBoatIds }) => (
    <Card onPress={owner ? () => navigate('ActivityForm', { id }) : undefined}>
      <Headline over={`${durationMin} min`} name={name}>
        {retired && <Badge label="Retired" />}
      </Headline>
      <Fact icon="location-outline">{meetingPoint}</Fact>
      <Fact icon="boat-outline">
        {boats
          .filter((boat) => defaultBoatIds.includes(boat.id))
          .map((boat) => boat.name)
          .join(', ')}
      </Fact>
    </Card>
  );

  return (
    <Page
      {...frame}
      actions={
        owner && (
          <AddButton
            label="Add activity"
            onPress={() => plan.within('activities', running + 1, () => navigate('ActivityForm'))}
          />
        )
      }
    >
      <Rows
        items={activities.data}
        header={<Age of={activities} />}
        render={render}
        empty={
          <EmptyList
            of={activities}
            icon="compass-outline"
            title="No activities yet"
            detail={owner && 'An activity is a tour that you run. Add one with the + above.'}
          />
        }
      />
    </Page>
  );
}
