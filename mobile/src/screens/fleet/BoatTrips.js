import { useState } from 'react';
import { boatOn } from '#domain/bookings/seats.js';
import { TRIPS_A_PAGE } from '#domain/fleet/boats.js';
import { Age, Button, EmptyList, Page, Rows } from '@/components';
import { CrewFacts } from '@/components/crew/CrewFacts';
import { TripCard } from '@/components/departures/TripCard';
import { useBoat, useComingTrips } from '@/hooks/fleet';

export const BoatTrip = ({ trip, boatId }) => (
  <TripCard trip={trip} boat={boatOn(trip, boatId)} dated>
    <CrewFacts trip={trip} boat={boatOn(trip, boatId)} />
  </TripCard>
);

/** A boat's trips a page at a time. */
export function PagedTrips({ boatId, title, usePage, words, render }) {
  const [cursors, setCursors] = useState([]);
  const page = usePage(boatId, cursors[0]);
  const trips = page.data;
  const header = (
    <>
      <Age of={page} />
      {cursors.length > 0 && (
        <Button label={words.back} onPress={() => setCursors(cursors.slice(1))} />
      )}
    </>
  );
  const footer = trips?.length >= TRIPS_A_PAGE && (
    <Button label={words.on} onPress={() => setCursors([trips.at(-1).endAt, ...cursors])} />
  );
  const empty = (
    <EmptyList
      of={page}
      icon="book-outline"
      title={cursors.length ? 'No more trips' : words.none}
    />
  );
  return (
    <Page list title={title} subtitle={useBoat(boatId).data?.name}>
      <Rows key={cursors[0]} items={trips} {...{ header, footer, empty, render }} />
    </Page>
  );
}

export const ComingTripsScreen = ({ route: { params } }) => (
  <PagedTrips
    boatId={params.id}
    title="Coming trips"
    usePage={useComingTrips}
    words={{ on: 'Later trips', back: 'Earlier trips', none: 'None are scheduled' }}
    render={(trip) => <BoatTrip trip={trip} boatId={params.id} />}
  />
);
