import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import * as changes from '@/services/departure-changes';
import { online, useRead } from './behaviours';
import { device, useSession } from './device';

const TYPING_PAUSE_MS = 200;

// A preview is about one moment, so it is kept apart from the cache and dropped with its screen.
const previews = new QueryClient({
  defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
});

/** The trips of the change that is being made. They are too many to put in a screen's address. */
export const useChosenTrips = create(() => ({ departureIds: [] }));
export const chooseTrips = (departureIds) => useChosenTrips.setState({ departureIds });

export const useTripChoices = (selection) => useRead(changes.choices(selection), { staleTime: 0 });
export const listTripChoices = (selection) =>
  device.send({ call: `GET ${changes.choices(selection).path}` });

export const previewChange = (change) => device.send(changes.preview(change));

/** Follows a change as it is typed. While `current` is false, `data` is of an earlier one. */
export function usePreview(change) {
  const { data, error, isFetching, refetch } = useQuery(
    {
      queryKey: [change],
      enabled: Boolean(change),
      placeholderData: keepPreviousData,
      async queryFn({ signal }) {
        await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
        return signal.aborted ? null : previewChange(change);
      },
    },
    previews,
  );
  const shown = change && !error ? data : undefined;
  return { data: shown, error, current: Boolean(shown) && !isFetching, retry: refetch };
}

export const confirmChange = online(changes.confirm);

export const useUnseatedBookings = () =>
  useRead(changes.unseated(), { enabled: useSession().owner });
export const dismissUnseated = online(changes.dismissUnseated);
