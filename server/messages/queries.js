const REMINDER_GAP = `interval '12 hours'`;

/**
 * Queues mail of kind $1 for those of some bookings `b` that have an email. $2 says whether mail
 * is set up; if it is not, the message has failed already.
 */
export const queueMailSql = (bookings, condition = 'true') => `
  insert into messages (company_id, booking_id, kind, due_at, result, problem, sent_at)
  select b.company_id, b.id, $1, state.*
  from ${bookings}, (
    select now(), null, null, null::timestamptz where $2
    union all select null, 'failed', 'not_set_up', now() where not $2
  ) state
  where b.guest_email is not null and ${condition}`;

const queueMail = (condition) => (ctx, value, kind) =>
  ctx.db.rows(queueMailSql('bookings b', `b.company_id = $3 and ${condition}`), [
    kind,
    Boolean(ctx.deps.mailer),
    ctx.company.id,
    value,
  ]);

export const mailBookings = queueMail('b.id = any($4)');
export const mailDeparture = queueMail(`b.departure_id = $4 and b.status = 'confirmed'`);

export const resetReminders = ({ db }, departureId) =>
  db.rows(
    `with reset as (update bookings set last_reminder_at = null where departure_id = $1 returning id, company_id)
     delete from messages
     where (booking_id, company_id) in (table reset) and kind = 'reminder' and due_at is not null`,
    [departureId],
  );

/** A departure's confirmed parties, with whether each is reminded and whether mail reaches it. */
export const listRecipients = ({ db, deps }, departureId) =>
  db.rows(
    `select b.id, b.guest_name, b.guest_phone, b.party_size,
       $2 and b.guest_email is not null as mailable,
       coalesce(mail.reminder_waiting or b.last_reminder_at > now() - ${REMINDER_GAP}, false) as reminded,
       coalesce(mail.results[1] = 'failed', false) as last_failed
     from bookings b cross join lateral (
       select bool_or(kind = 'reminder' and due_at is not null) as reminder_waiting,
         array_agg(result order by sent_at desc) as results
       from messages m where m.booking_id = b.id and m.company_id = b.company_id
     ) mail
     where b.departure_id = $1 and b.status = 'confirmed' order by b.search_text, b.id`,
    [departureId, Boolean(deps.mailer)],
  );

export const listMessageLog = ({ db }, departureId) =>
  db.rows(
    `select m.id, m.booking_id, b.guest_name, m.kind, m.sent_at, m.result, m.problem,
       m.due_at is not null as retrying
     from bookings b join messages m on m.booking_id = b.id and m.company_id = b.company_id
     where b.departure_id = $1 and m.result is not null order by m.sent_at desc, m.id`,
    [departureId],
  );
