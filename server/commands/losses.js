// What a restore drops, for telling the person who asked for it.
import { count } from '#domain/words.js';

const MOST_LISTED = 50;

const COUNTED = {
  companies: ['company', 'companies'],
  boats: ['boat'],
  activities: ['activity', 'activities'],
  departures: ['departure'],
  bookings: ['booking'],
  checkins: ['check-in'],
  head_counts: ['head count'],
};

const RECORDS = Object.keys(COUNTED)
  .map((table) => `select '${table}' as kind, id from ${table}`)
  .join(' union all ');

const BOOKINGS = `
  select b.id, b.company_id, date, time, activity_name, boat_id, guest_name, party_size, status
  from bookings b join departures d on d.id = departure_id`;

/** Called in the restore's transaction, before the backup is loaded. */
export const rememberRecords = (db) =>
  db.run(`create temp table was_records on commit drop as ${RECORDS};
          create temp table was_bookings on commit drop as ${BOOKINGS}`);

/** Called after it. Gives lines of text. */
export async function describeLosses(db) {
  const totals = await db.rows(
    `select kind, count(*) from (table was_records except (${RECORDS})) lost group by 1 order by 1`,
  );
  const bookings = await db.rows(`
    select *, exists (select from bookings b where (b.id, b.company_id) = (was.id, was.company_id)) as kept
    from (table was_bookings except ${BOOKINGS}) was order by kept, date, time, guest_name`);

  const changed = bookings.filter(({ kept }) => kept).length;
  const losses = totals.map((total) => count(total.count, ...COUNTED[total.kind]));
  if (changed) losses.push(`changes to ${count(changed, 'booking')}`);
  if (losses.length === 0) return ['No booking, departure or check-in was dropped.'];

  const unlisted = bookings.length - MOST_LISTED;
  return [
    `Dropped, as the backup lacks them: ${losses.join(', ')}.`,
    ...bookings.slice(0, MOST_LISTED).map((booking) => {
      const { kept, date, time, activityName, guestName, partySize, status } = booking;
      const fate = kept ? 'No longer' : 'Gone';
      return `  ${fate}: ${guestName}, party of ${partySize}, ${status}, ${activityName} ${date} ${time}`;
    }),
    ...(unlisted > 0 ? [`  and ${count(unlisted, 'more booking')}`] : []),
  ];
}
