/** How a message starts out, for a booking `b`. With no mail server ($2) it has failed already. */
const EMAIL_STATE = `left join (
    select now(), null, null, null::timestamptz where $2
    union all select null, 'failed', 'not_set_up', now() where not $2
  ) state on b.guest_email is not null`;

/** Queues mail of kind $1 for each party with an email among some new bookings `b`. */
export const queueMailSql = (bookings, condition = 'true') => `
  insert into messages (company_id, booking_id, departure_id, kind, due_at, result, problem, sent_at)
  select distinct on (b.company_id, coalesce(b.party_id, b.id))
    b.company_id, b.id, b.departure_id, $1, state.*
  from ${bookings} ${EMAIL_STATE}
  where b.guest_email is not null and ${condition}`;

/** Each message is News, with a `bookingId` and perhaps a `changeId` and a `fromDepartureId`. */
export const insertMessages = ({ db, deps, company }, messages) =>
  db.rows(
    `insert into messages (company_id, booking_id, departure_id, from_departure_id, kind, was, reason,
       change_id, due_at, result, problem, sent_at)
     select b.company_id, b.id, b.departure_id, "fromDepartureId", kind, was, reason, "changeId", state.*
     from jsonb_to_recordset($3) as news
       ("bookingId" uuid, "fromDepartureId" uuid, kind text, was jsonb, reason text, "changeId" uuid)
     join lateral (select * from bookings where id = "bookingId" offset 0) b on b.company_id = $1
     ${EMAIL_STATE}
     where b.guest_email is not null or "changeId" is not null`,
    [company.id, Boolean(deps.mailer), JSON.stringify(messages)],
    { prepare: false },
  );

export const IS_TOLD = `(m.told_at is not null or m.result is not distinct from 'sent')`;

/**
 * The bookings on some departures and those with some ids. `latest` lists the last change and the
 * last reminder that each was to hear of.
 */
export const listAddressees = ({ db, company }, { departureIds = [], bookingIds = [] }) =>
  db.rows(
    `select b.id, b.party_id, b.departure_id, b.boat_id, b.status, b.guest_name, b.guest_email,
       b.guest_phone, b.party_size, b.last_reminder_at,
       (select cancelled from departures where id = b.departure_id) as trip_cancelled,
       coalesce((select json_agg(json_build_object('id', m.id, 'kind', m.kind, 'was', m.was,
           'reason', m.reason, 'changeId', m.change_id, 'departureId', m.departure_id,
           'fromDepartureId', m.from_departure_id, 'told', ${IS_TOLD}, 'toldAt', iso(m.told_at),
           'waiting', m.due_at is not null, 'result', m.result))
         from messages m where m.booking_id = b.id and m.company_id = b.company_id
           and m.change_id is not null and m.withdrawn is not true), '[]') as latest
     from bookings b
     where b.company_id = $1 and (b.departure_id = any($2) or b.id = any($3))
     order by b.search_text, b.id`,
    [company.id, departureIds, bookingIds],
    { prepare: false },
  );

/**
 * A split party's messages are filed under one of its parts. When some parts have left a trip, those
 * that stay get the messages, and each that left gets a copy of the last change, to be followed up
 * as any moved party's is. `leavers` are `{ id, partyId, departureId }`, with the trip that they left.
 */
export const divideMessages = ({ db, company }, leavers) =>
  db.rows(
    `with shared as (
       select m.*, leaver.id as leaver_id, stayer.id as stayer_id,
         case when ${IS_TOLD} then coalesce(m.told_at, m.sent_at) end as heard_at
       from json_to_recordset($2) as leaver(id uuid, "partyId" uuid, "departureId" uuid)
       cross join lateral (
         select id from bookings
         where departure_id = "departureId" and party_id = "partyId" order by status <> 'confirmed', id limit 1
       ) stayer
       join bookings part on part.party_id = "partyId" and part.company_id = $1
       join messages m on m.booking_id = part.id and m.departure_id = "departureId"
       where not m.withdrawn and (m.change_id is not null or m.due_at is not null)
     ), refiled as (
       update messages set booking_id = stayer_id from shared where messages.id = shared.id
     )
     insert into messages (company_id, booking_id, departure_id, from_departure_id, kind, was, reason,
       change_id, told_at)
     select $1, leaver_id, departure_id, from_departure_id, kind, was, reason, change_id, heard_at
     from shared where change_id is not null and kind <> 'reminder'`,
    [company.id, JSON.stringify(leavers)],
    { prepare: false },
  );

/** The bookings of a departure whose last email failed. */
export const listUnreached = async ({ db }, departureId) =>
  (
    await db.rows(
      `select distinct on (booking_id) booking_id, result from messages
       where departure_id = $1 and result is not null order by booking_id, sent_at desc`,
      [departureId],
    )
  ).flatMap(({ bookingId, result }) => (result === 'failed' ? [bookingId] : []));

/** Mail that waits behind `trouble` has failed as surely as the one message that was tried. */
export const listMessageLog = ({ db }, departureId, trouble) =>
  db.rows(
    `select m.id, m.booking_id, b.guest_name, m.kind, coalesce(m.sent_at, $2) as sent_at,
       coalesce(m.result, 'failed') as result,
       case when m.result is null then $3 else m.problem end as problem,
       case when m.result is null then $4 else m.answer end as answer,
       m.due_at is not null as retrying, m.withdrawn
     from messages m join bookings b on b.id = m.booking_id and b.company_id = m.company_id
     where (m.departure_id = $1 or m.from_departure_id = $1)
       and (m.result is not null or (m.due_at is not null and $2::timestamptz is not null))
     order by 5 desc, m.id`,
    [departureId, trouble?.at, trouble?.problem, trouble?.answer],
  );

export const countWaiting = async ({ db, company }) =>
  (
    await db.row('select count(*) from messages where company_id = $1 and due_at is not null', [
      company.id,
    ])
  ).count;

export const resetReminders = ({ db }, departureIds) =>
  db.rows(
    `update bookings set last_reminder_at = null
     where departure_id = any($1) and last_reminder_at is not null`,
    [departureIds],
  );
