// The mail worker's side of the messages table.

const MOST_ATTEMPTS = 1000;

/** A lease rather than a lock, so that no connection is held while SMTP answers. */
export const claimDue = (db, most) =>
  db.rows(
    `update messages set due_at = now() + interval '5 minutes', attempts = attempts + 1
     where id = any(array(select id from messages where due_at <= now()
       order by due_at limit $1 for update skip locked))
     returning id, company_id, booking_id, kind`,
    [most],
  );

export const dropMessage = (db, id) => db.rows('delete from messages where id = $1', [id]);

export const recordSent = (db, id) =>
  db.rows(
    `with sent as (
       update messages set result = 'sent', problem = null, sent_at = now(), due_at = null
       where id = $1 returning *
     )
     update bookings b set last_reminder_at = now() from sent
     where sent.kind = 'reminder' and b.id = sent.booking_id and b.company_id = sent.company_id`,
    [id],
  );

/** An unreachable server is tried again, up to every four minutes for about three days. */
export const recordFailed = (db, id, problem) =>
  db.rows(
    `update messages set result = 'failed', problem = $2, sent_at = now(),
       due_at = case when $2 = 'unreachable' and attempts < ${MOST_ATTEMPTS}
         then now() + 2 ^ least(attempts - 1, 8) * interval '1 second' end
     where id = $1`,
    [id, problem],
  );
