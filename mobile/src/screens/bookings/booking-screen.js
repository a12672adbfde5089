import { useEffect, useState } from 'react';
import { Empty, LoadedPage, Page } from '@/components';
import { useTripIdOf } from '@/hooks/bookings';
import { useManifest } from '@/hooks/departures';

/**
 * Makes a screen about one booking, which follows it when another device moves it to another trip.
 * A form (`keepsTyping`) stays open meanwhile, on the booking as it was last seen.
 */
export const bookingScreen = (title, View, { keepsTyping } = {}) =>
  function BookingScreen({ route: { params }, navigation }) {
    const loaded = useManifest(params.departureId);
    const isListed = loaded.data?.bookings.some(({ id }) => id === params.id);
    const movedTo = useTripIdOf(params.id, isListed === false);
    useEffect(() => {
      if (isListed === false && movedTo) navigation.setParams({ departureId: movedTo });
    }, [isListed, movedTo, navigation]);

    const [lastSeen, setLastSeen] = useState();
    if (keepsTyping && isListed && lastSeen !== loaded.data) setLastSeen(loaded.data);
    const manifest = isListed ? loaded.data : lastSeen;

    if (!manifest) {
      return (
        <LoadedPage loaded={loaded} title={title}>
          {() => (
            <Page title={title}>
              <Empty
                icon="swap-horizontal"
                title="That booking is no longer on this departure"
                detail="Go back to see the departure as it is now."
              />
            </Page>
          )}
        </LoadedPage>
      );
    }
    const booking = manifest.bookings.find(({ id }) => id === params.id);
    return (
      <View departure={manifest.departure} {...{ booking, manifest, loaded, params, navigation }} />
    );
  };
