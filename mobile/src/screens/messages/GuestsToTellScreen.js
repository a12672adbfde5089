import keyBy from 'lodash/keyBy.js';
import union from 'lodash/union.js';
import { useState } from 'react';
import { count } from '#domain/words.js';
import { Age, EmptyList, Fact, Page, Rows } from '@/components';
import { useGuestsToTell } from '@/hooks/messages';
import { GuestToTell } from './GuestToTell';

/** The server lists those not told first. Here a row keeps its place once it has been shown. */
function useFirstOrder(guests = []) {
  const [order, setOrder] = useState([]);
  const byId = keyBy(guests, 'id');
  const ids = union(order, Object.keys(byId));
  if (ids.length > order.length) setOrder(ids);
  return ids.flatMap((id) => byId[id] ?? []);
}

function progress({ total, untold }) {
  if (total === 0) return null;
  if (untold === 0) return 'Everyone has been told';
  return `${untold} of ${count(total, 'party', 'parties')} still to tell`;
}

export function GuestsToTellScreen({ route }) {
  const list = useGuestsToTell(route.params);
  const guests = useFirstOrder(list.data?.guests);
  const unlisted = list.data ? list.data.total - guests.length : 0;

  return (
    <Page list title="Guests to tell" subtitle={list.data && progress(list.data)}>
      <Rows
        items={guests}
        header={<Age of={list} />}
        render={(guest) => <GuestToTell guest={guest} />}
        footer={
          unlisted > 0 && (
            <Fact>{`${unlisted} more. Any still to tell appear here as these are ticked.`}</Fact>
          )
        }
        empty={
          <EmptyList
            of={list}
            icon="checkmark-done"
            title="Nobody to tell"
            detail="Guests appear here when their trip changes, or when you send reminders."
          />
        }
      />
    </Page>
  );
}
