import { boatOn } from '#domain/bookings/seats.js';
import { Empty, Page, LoadedPage } from '@/components';
import { useManifest } from '@/hooks/departures';

/**
 * Makes a screen about part of a departure. `pick(manifest, params)` gives the props that `View`
 * needs; if one of them has gone meanwhile, the screen says so.
 */
const withManifest = (pick, gone) => (title, View) =>
  function ManifestScreen({ route: { params }, navigation }) {
    const loaded = useManifest(params.departureId ?? params.id);
    return (
      <LoadedPage loaded={loaded} title={title}>
        {(manifest) => {
          const picked = pick(manifest, params);
          if (Object.values(picked).every(Boolean)) {
            return (
              <View
                departure={manifest.departure}
                {...{ loaded, manifest, params, navigation }}
                {...picked}
              />
            );
          }
          return (
            <Page title={title}>
              <Empty
                icon="swap-horizontal"
                title={gone}
                detail="Go back to see the departure as it is now."
              />
            </Page>
          );
        }}
      </LoadedPage>
    );
  };

export const departureScreen = withManifest(() => ({}));

export const tripBoatScreen = withManifest(
  ({ departure }, { boatId }) => ({ boat: boatOn(departure, boatId) }),
  'That boat is no longer on this departure',
);
