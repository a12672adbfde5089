export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const bodyOf = (trips, change) => ({ departureIds: trips.map(({ id }) => id), ...change });

/** Gives the preview, with a `confirm()` that gives the status and body of its confirmation. */
export async function previewChange(owner, trips, change) {
  const body = bodyOf(trips, change);
  const plan = await owner.call('POST /departure-changes/preview', body);
  const confirm = (headers) =>
    owner.request('POST /departure-changes', { ...body, fingerprint: plan.fingerprint }, headers);
  return { ...plan, confirm };
}

export async function makeChange(...args) {
  const { status, body } = await (await previewChange(...args)).confirm();
  if (status !== 200) throw new Error(`The change gave ${status}: ${body.message}`);
  return body;
}

/** A trip on each day from `first` to `last`, counted from today. */
export const addDaily = async (owner, first, last, fields) =>
  owner.call(
    'POST /departure-series',
    await owner.tripRequest({
      date: owner.day(first),
      until: owner.day(last),
      weekdays: EVERY_DAY,
      ...(fields?.times && { time: undefined }),
      ...fields,
    }),
  );
