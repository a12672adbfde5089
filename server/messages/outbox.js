// The mail worker's side of the messages table.

const MOST_ATTEMPTS = 1000;
export const LEASE_MS = 60_000;
const LEASE = `now() + interval '${LEASE_MS} milliseconds'`;

/** An email to the member who signs in with `letter.to`. It goes first, or not after `minutes`. */
export const queueLetter = (db, companyId, letter, minutes) =>
  db.rows(
    `with member as (select id from members where company_id = $1 and email = $2),
     earlier as (
       update messages set withdrawn = true, due_at = null, letter = null
       where member_id = (table member) and due_at is not null
     )
     insert into messages (company_id, member_id, kind, due_at, letter)
     select $1, id, 'letter', 'epoch',
       $3::jsonb || jsonb_build_object('expiresAt', iso(now() + $4 * interval '1 minute'))
     from member`,
    [companyId, letter.to, JSON.stringify(letter), minutes],
  );

/** The companies that have mail to send, each with whether it is the server's oldest. */
export const listSenders = (db) =>
  db.rows(
    `select c.id, c.name, c.reply_email, c.time_zone, c.clock_hours,
       c.created_at = (select min(created_at) from companies) as is_first
     from companies c cross join lateral (
       select from messages where company_id = c.id and due_at <= now() order by due_at limit 1
     ) due`,
  );

/** Emails that the mail server took or refused for good in the last 24 hours. */
export const countSentToday = async (db, companyId) =>
  (
    await db.row(
      `select count(*) from messages
       where company_id = $1 and sent_at > now() - interval '24 hours' and attempts > 0
         and (result = 'sent' or problem = 'rejected')`,
      [companyId],
    )
  ).count;

/** A lease rather than a lock, so that no connection is held while SMTP answers. */
export const claimDue = (db, companyId, most) =>
  db.rows(
    `update messages set due_at = ${LEASE}, attempts = attempts + 1
     where id = any(array(select id from messages where company_id = $1 and due_at <= now()
       order by due_at limit $2 for update skip locked))
     returning id, booking_id, departure_id, kind, was, reason, change_id, letter`,
    [companyId, most],
  );

export const renewLease = (db, id) =>
  db.rows(`update messages set due_at = ${LEASE} where id = $1 and due_at is not null`, [id]);

export const recordSent = (db, id) =>
  db.rows(
    `with sent as (
       update messages
       set result = 'sent', problem = null, answer = null, sent_at = now(), due_at = null, letter = null
       where id = $1 returning company_id, booking_id, kind, withdrawn
     )
     update bookings b set last_reminder_at = now() from sent
     where sent.kind = 'reminder' and not sent.withdrawn
       and b.id = sent.booking_id and b.company_id = sent.company_id`,
    [id],
  );

/** Only a refused address is final. Anything else is tried again, up to four minutes apart. */
export const recordFailed = (db, id, { problem, answer }) =>
  db.rows(
    `update messages set result = 'failed', problem = $2, answer = $3, sent_at = now(),
       letter = case when $2 <> 'rejected' then letter end,
       due_at = case when $2 <> 'rejected' and not withdrawn and attempts < ${MOST_ATTEMPTS}
         then now() + 2 ^ least(attempts - 1, 8) * interval '1 second' end
     where id = $1`,
    [id, problem, answer],
  );

/** Unlike a withdrawn message, it stays among the guests to tell. */
export const stopEmailing = (db, id) =>
  db.rows('update messages set due_at = null where id = $1', [id]);

export const withdrawMessages = (db, ids) =>
  db.rows('update messages set withdrawn = true, due_at = null, letter = null where id = any($1)', [
    ids,
  ]);
