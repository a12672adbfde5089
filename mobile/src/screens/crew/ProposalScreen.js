import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { formatDay } from '#domain/time.js';
import { count } from '#domain/words.js';
import { Button, Card, EmptyList, Fact, Figures, Option, Page, Rows, Text } from '@/components';
import { together } from '@/hooks/behaviours';
import { applyProposal, useNames, useProposal, useRota } from '@/hooks/crew';
import { toast } from '@/hooks/feedback';
import { DutyHeadline } from './PersonWeek';

const dutyKey = ({ departureId, boatId }) => departureId + boatId;
const placeKey = (assignment) => dutyKey(assignment) + assignment.memberId;

function dutiesOf({ proposal, rota }) {
  const [proposed, empty] = [
    groupBy(proposal.assignments, dutyKey),
    groupBy(proposal.gaps, dutyKey),
  ];
  return rota.departures
    .flatMap((trip) => trip.boats.map((boat) => ({ id: trip.id + boat.boatId, trip, boat })))
    .filter(({ id }) => proposed[id] || empty[id])
    .map((duty) => ({
      ...duty,
      assignments: proposed[duty.id] ?? [],
      gaps: empty[duty.id] ?? [],
    }));
}

export function ProposalScreen({ route: { params: range }, navigation }) {
  const loaded = together({ proposal: useProposal(range), rota: useRota(range) });
  const nameOf = useNames();
  const [declined, setDeclined] = useState([]);
  const { assignments = [], gaps = [] } = loaded.data?.proposal ?? {};
  const kept = assignments.filter((assignment) => !declined.includes(placeKey(assignment)));

  async function apply() {
    await applyProposal(kept).catch((error) => {
      loaded.retry();
      throw error;
    });
    toast(`${count(kept.length, 'place')} filled`);
    navigation.goBack();
  }

  const render = (duty) => (
    <Card>
      <DutyHeadline {...duty} />
      {duty.assignments.map((each) => (
        <Option
          key={each.memberId}
          several
          label={`${nameOf(each.memberId)}, ${each.post}`}
          chosen={kept.includes(each)}
          onPress={() => setDeclined(xor(declined, [placeKey(each)]))}
        />
      ))}
      {duty.gaps.map(({ post, places, reason }) => (
        <Fact key={post} tone="amber">{`Still needs ${count(places, post)}. ${reason}.`}</Fact>
      ))}
    </Card>
  );
  const header = loaded.data && (
    <>
      <Figures figures={{ Proposed: assignments.length, 'Still empty': sumBy(gaps, 'places') }} />
      <Text kind="aside">
        Nobody who is already assigned is moved. Untick anyone to leave that place empty.
      </Text>
    </>
  );

  return (
    <Page
      list
      title="Proposed crew"
      subtitle={[...new Set([range.from, range.to])].map(formatDay).join(' – ')}
      footer={
        kept.length > 0 && (
          <Button kind="main" label={`Apply ${count(kept.length, 'assignment')}`} onPress={apply} />
        )
      }
    >
      <Rows
        items={loaded.data && dutiesOf(loaded.data)}
        {...{ header, render }}
        empty={
          <EmptyList
            of={loaded}
            icon="checkmark-done"
            title="No empty places"
            detail="To replace someone who has a conflict, tap their trip in the rota."
          />
        }
      />
    </Page>
  );
}
