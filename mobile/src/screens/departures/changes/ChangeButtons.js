import { useState } from 'react';
import { count } from '#domain/words.js';
import { Button, Row, Sheet } from '@/components';
import { chooseTrips } from '@/hooks/departure-changes';
import { useBoats } from '@/hooks/fleet';
import { KINDS } from './kinds';

/** What can be done with the ticked trips. `reseating` names a boat and its downtime. */
export function ChangeButtons({ trips, reseating, navigation }) {
  const [showsOthers, setShowsOthers] = useState(false);
  const severalBoats = useBoats().data?.filter(({ active }) => active).length > 1;
  const departureIds = trips.map(({ id }) => id);
  const disabled = trips.length === 0;

  function open(kind) {
    const [{ date, time }] = trips;
    const reason = reseating && 'other';
    setShowsOthers(false);
    chooseTrips(departureIds);
    navigation.navigate('ChangePreview', { kind, date, time, lastDate: trips.at(-1).date, reason });
  }
  const button = (kind) => (
    <Button
      grow
      kind={KINDS[kind].danger ? 'danger' : 'plain'}
      label={KINDS[kind].label}
      disabled={disabled}
      onPress={() => open(kind)}
    />
  );

  return (
    <>
      {reseating && severalBoats && (
        <Button
          kind="main"
          label="Move guests to other boats"
          disabled={disabled}
          onPress={() => navigation.navigate('ReseatTrips', { ...reseating, departureIds })}
        />
      )}
      <Row>
        {button('retime')}
        {button('rebook')}
      </Row>
      <Row>
        <Button
          grow
          label="Other changes"
          disabled={disabled}
          onPress={() => setShowsOthers(true)}
        />
        {button('cancel')}
      </Row>
      {showsOthers && (
        <Sheet
          title={`Change ${count(trips.length, 'trip')}`}
          onClose={() => setShowsOthers(false)}
        >
          {button('weather')}
          {button('meeting-point')}
          {severalBoats && button('boats')}
          {button('private')}
        </Sheet>
      )}
    </>
  );
}
