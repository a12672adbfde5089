// What the log comes to, kept in tables and columns so that the seat rule and the views can read it.
import { partiesOf, placesAboard } from '#domain/boarding/aboard.js';
import { closingTime, endOfLastDay } from '#domain/boarding/head-counts.js';

const rowsOf = (manifests, rowsOfOne) =>
  JSON.stringify(
    manifests.flatMap((manifest) =>
      rowsOfOne(manifest).map((row) => ({ ...row, departureId: manifest.departure.id })),
    ),
  );

async function storeParties({ db, company }, ids, manifests) {
  await db.rows('delete from parties_aboard where departure_id = any($1)', [ids]);
  await db.rows(
    `insert into parties_aboard (company_id, departure_id, boat_id, booking_id, guests)
     select $1, * from json_to_recordset($2)
       as t("departureId" uuid, "boatId" uuid, "bookingId" uuid, guests integer)`,
    [company.id, rowsOf(manifests, (manifest) => placesAboard(partiesOf(manifest)))],
  );
}

const storeBoats = ({ db }, manifests) =>
  db.rows(
    `update departure_boats s set guests_aboard = t."guestsAboard", last_leg = t."lastLeg",
       cast_off_at = t."castOffAt", back_at = t."backAt"
     from json_to_recordset($1) as t("departureId" uuid, "boatId" uuid, "guestsAboard" integer,
       "lastLeg" text, "castOffAt" timestamptz, "backAt" timestamptz)
     where s.departure_id = t."departureId" and s.boat_id = t."boatId"`,
    [rowsOf(manifests, ({ departure }) => departure.boats)],
  );

// An earlier count of the same cast-off gives a sailing a new id, and must not tell the Owners again.
const storeSailings = ({ db, company }, ids, manifests) =>
  db.rows(
    `with kept as (
       insert into sailings (company_id, id, departure_id, boat_id, cast_off_at, due_at, back_at, overdue_told)
       select $1, t.*, exists (select from sailings
         where departure_id = t."departureId" and boat_id = t."boatId" and back_at is null and overdue_told
           and cast_off_at >= t."castOffAt")
       from json_to_recordset($3) as t(id uuid, "departureId" uuid, "boatId" uuid,
         "castOffAt" timestamptz, "dueAt" timestamptz, "backAt" timestamptz)
       on conflict (id, company_id) do update set due_at = excluded.due_at, back_at = excluded.back_at
       returning id
     )
     delete from sailings where departure_id = any($2) and id not in (select id from kept)`,
    [company.id, ids, rowsOf(manifests, ({ sailings }) => sailings.filter(({ out }) => out))],
  );

const storeClosingTimes = ({ db, company }, manifests) =>
  db.rows(
    `update departures set closes_at = t."closesAt"
     from json_to_recordset($1) as t("departureId" uuid, "closesAt" timestamptz)
     where id = t."departureId" and closes_at <> t."closesAt"`,
    [
      rowsOf(manifests, ({ departure, headCounts }) =>
        headCounts.length
          ? [{ closesAt: closingTime(departure, endOfLastDay(departure, company.timeZone)) }]
          : [],
      ),
    ],
  );

export async function storeManifests(ctx, manifests) {
  const ids = manifests.map(({ departure }) => departure.id);
  await storeBoats(ctx, manifests);
  await storeParties(ctx, ids, manifests);
  await storeSailings(ctx, ids, manifests);
  await storeClosingTimes(ctx, manifests);
}

/** Stores where one party is. Gives each boat whose `guestsAboard` it changed, and by how many. */
export const storeParty = ({ db, company }, { departureId, bookingId }, aboard) =>
  db.rows(
    `with places as (
       select "boatId" as boat_id, guests from json_to_recordset($4) as t("boatId" uuid, guests integer)
     ), changes as (
       select boat_id, sum(guests)::integer as change from (
         select * from places union all
         select boat_id, -guests from parties_aboard where departure_id = $2 and booking_id = $3
       ) counted group by boat_id
     ), gone as (
       delete from parties_aboard
       where departure_id = $2 and booking_id = $3 and boat_id not in (select boat_id from places)
     ), present as (
       insert into parties_aboard (company_id, departure_id, booking_id, boat_id, guests)
       select $1, $2, $3, * from places
       on conflict (departure_id, boat_id, booking_id) do update set guests = excluded.guests
     )
     update departure_boats s set guests_aboard = guests_aboard + change from changes
     where s.departure_id = $2 and s.boat_id = changes.boat_id and change <> 0
     returning s.boat_id, (select name from boats where id = s.boat_id), capacity, guests_aboard, change`,
    [company.id, departureId, bookingId, JSON.stringify(aboard)],
  );
