// Moving or calling off a departure, and telling its guests and crew.
import { crewOf } from '#domain/crew/roster.js';
import { formatWhen, minutesOf, startOfDay } from '#domain/time.js';
import { tripName } from '#domain/words.js';
import { updateRecord } from '#server/db/records.js';
import { invalid } from '#server/http/refusals.js';
import { mailDeparture, resetReminders } from '#server/messages/queries.js';
import { notify } from '#server/messages/notices/queries.js';
import { looksRough } from './weather/flag.js';
import { clearNoShows } from '#server/bookings/queries.js';
import { freeBoats, holdBoats } from './queries.js';
import { namingClashes, requireOpen, requireSpan } from './scheduling.js';
import { getDeparture, today } from './view.js';

const tellCrew = (ctx, departure, title, body) =>
  notify(ctx, departure.boats.flatMap(crewOf), { title, body, departureId: departure.id });

/** Gives a departure its new times and lets go of its boats. With a reason, that is a postponement. */
export async function beginMove(ctx, departure, { date, time, reason }) {
  const { id, timeZone } = ctx.company;
  if (date < today(ctx)) throw invalid({ date: 'Choose today or a later date' });
  const span = requireSpan({ date, time, durationMin: minutesOf(departure) }, timeZone);
  await freeBoats(ctx, [departure.id]);
  await updateRecord(ctx, 'departures', departure.id, {
    ...span,
    weatherFlag: await looksRough(ctx.deps, { ...span, companyId: id }),
    ...(reason && { postponedFrom: departure.startAt, postponeReason: reason }),
    ...(date !== departure.date && { boardingFrom: startOfDay(date, timeZone) }),
  });
}

/** Holds its boats at the new time, which rechecks them and their seats, and tells everyone. */
export async function finishMove(ctx, before) {
  const moved = await getDeparture(ctx, before.id);
  const boatIds = moved.boats.map(({ boatId }) => boatId);
  await namingClashes(ctx, [moved.id], boatIds, () => holdBoats(ctx, [moved.id]));
  await clearNoShows(ctx, moved.id);
  await resetReminders(ctx, moved.id);
  await mailDeparture(ctx, moved.id, 'postpone');
  const title = moved.postponedFrom === before.startAt ? 'Trip postponed' : 'Trip moved';
  await tellCrew(ctx, moved, title, `${tripName(before)} now leaves ${formatWhen(moved)}.`);
}

export async function cancelDeparture(ctx, departure) {
  if (departure.status === 'cancelled') return;
  await updateRecord(ctx, 'departures', requireOpen(departure).id, { cancelled: true });
  await freeBoats(ctx, [departure.id]);
  await mailDeparture(ctx, departure.id, 'cancel');
  await tellCrew(ctx, departure, 'Trip cancelled', `${tripName(departure)} will not sail.`);
}
