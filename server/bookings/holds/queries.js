const HOLD = `json_build_object('id', h.id, 'departureId', h.departure_id, 'boatId', h.boat_id,
  'label', h.label, 'seats', h.seats, 'seatsLeft', h.seats_left, 'releaseAt', iso(h.release_at),
  'seriesId', h.series_id, 'memberId', h.member_id, 'deviceId', h.device_id,
  'forDevice', h.device_id is not null)`;

/** The holds that have seats left on a row `s` of departure_boats, as JSON. */
export const BOAT_HOLDS = `case when s.seats_held = 0 then '[]' else (
  select json_agg(${HOLD} order by h.created_at, h.id) from holds h
  where h.departure_id = s.departure_id and h.boat_id = s.boat_id and h.seats_left > 0) end`;

export const findHold = async ({ db, company }, id) =>
  (
    await db.row(`select ${HOLD} as hold from holds h where company_id = $1 and id = $2`, [
      company.id,
      id,
    ])
  )?.hold;

export async function insertHolds({ db, company, member }, holds) {
  const rows = await db.rows(
    `insert into holds as h (company_id, member_id, id, departure_id, boat_id, label, seats,
       release_at, series_id, device_id)
     select $1, $2, * from json_to_recordset($3) as hold(id uuid, "departureId" uuid, "boatId" uuid,
       label text, seats integer, "releaseAt" timestamptz, "seriesId" uuid, "deviceId" uuid)
     returning ${HOLD} as hold`,
    [company.id, member.id, JSON.stringify(holds)],
  );
  return rows.map(({ hold }) => hold);
}

/** Each of `draws` is `{ id, seats }`. A negative number gives seats back. */
export const takeHeldSeats = ({ db, company }, draws) =>
  db.rows(
    `update holds h set seats_taken = seats_taken + draw.seats
     from json_to_recordset($2) as draw(id uuid, seats integer)
     where h.id = draw.id and h.company_id = $1`,
    [company.id, JSON.stringify(draws)],
  );

/** Each of `moves` is `{ id, boatId }`, on the same trip. With `seatsLeft`, the hold is cut to that. */
export const moveHolds = ({ db, company }, moves) =>
  db.rows(
    `update holds h set boat_id = move."boatId", former_boat_ids = former_boat_ids || boat_id,
       seats = least(seats, seats_taken + move."seatsLeft")
     from json_to_recordset($2) as move(id uuid, "boatId" uuid, "seatsLeft" integer)
     where h.id = move.id and h.company_id = $1`,
    [company.id, JSON.stringify(moves)],
  );

/** `condition` is about a hold `h` and its departure `d`, and its values start at $2. */
async function releaseWhere(ctx, condition, ...values) {
  const trips = await ctx.db.rows(
    `with released as (
       update holds h set released = true from departures d
       where h.company_id = $1 and d.id = h.departure_id and not h.released and ${condition}
       returning d.id
     ) select distinct id from released`,
    [ctx.company.id, ...values],
  );
  for (const { id } of trips) ctx.announce('departure', { id });
}

export const releaseHolds = (ctx, ids) => releaseWhere(ctx, 'h.id = any($2)', ids);

export const releaseLaterHolds = (ctx, { seriesId, departureId }) =>
  releaseWhere(
    ctx,
    'h.series_id = $2 and d.start_at > (select start_at from departures where id = $3)',
    seriesId,
    departureId,
  );

export const releaseDeviceHolds = (ctx) =>
  releaseWhere(ctx, 'h.member_id = $2 and h.device_id = $3', ctx.member.id, ctx.deviceId);

// A trip that turned back keeps its holds until it was due, since it may yet be postponed.
const IS_DUE = '(h.release_at <= now() or d.cancelled or greatest(d.closes_at, d.end_at) <= now())';

export const releaseDueHolds = (ctx) => releaseWhere(ctx, IS_DUE);

export const listCompaniesWithDueHolds = (db) =>
  db.rows(
    `select distinct h.company_id as id from holds h join departures d on d.id = h.departure_id
     where not h.released and ${IS_DUE}`,
  );

export const isSignedIn = async ({ db }, { memberId, deviceId }) =>
  Boolean(
    await db.row('select 1 from sessions where member_id = $1 and device_id = $2', [
      memberId,
      deviceId,
    ]),
  );

/** This hold, and then its device's others on the boat, unless they are released. */
export const listDrawnHolds = ({ db }, { id, departureId, boatId, deviceId }) =>
  db.rows(
    `select id, seats_taken from holds
     where departure_id = $2 and boat_id = $3 and (id = $1 or device_id = $4) and not released
     order by id <> $1, created_at`,
    [id, departureId, boatId, deviceId],
  );
