import { CODE_ALPHABET } from '#domain/codes.js';

const FIRST = [
  'Ana',
  'Bo',
  'Chloe',
  'Dev',
  'Emil',
  'Fatima',
  'Greta',
  'Hugo',
  'Ines',
  'Jonas',
  'Kofi',
];
const SYLLABLES = [
  'al',
  'ber',
  'cos',
  'dia',
  'en',
  'far',
  'gom',
  'hol',
  'is',
  'ka',
  'lin',
  'mar',
  'nov',
  'ok',
  'per',
  'ros',
  'sil',
  'tan',
  'ur',
  'web',
];

/** Books `parties` guests on every boat of a company's trips, in SQL, since the API would take minutes. */
export async function fillTrips(sql, { company, member }, { parties, boardedBefore = 'now' }) {
  await sql(
    `with guests as materialized (
      select s.*, gen_random_uuid() as id, n,
        ($5::text[])[1 + floor(random() * 11)] || ' ' || initcap(($6::text[])[1 + floor(random() * 20)]
          || $6[1 + floor(random() * 20)] || $6[1 + floor(random() * 20)]) as name
      from departure_boats s, generate_series(1, $3) n where company_id = $1 order by lower(during)
    ), booked as (
      insert into bookings (id, company_id, departure_id, boat_id, ticket_code, guest_name, guest_email,
        guest_phone, search_text, party_size, notes, created_by, created_at, received_at)
      select id, $1, departure_id, boat_id, translate(left(md5(id::text), 16), '0123456789abcdef', $7), name,
        email, phone, concat_ws(' ', '', lower(name), replace(email, 'example.com', ''), phone), 1,
        case when n % 5 = 0 then 'One child, needs a small life jacket' else '' end,
        $2, made, made
      from guests, lateral (select least(now(), lower(during)) - n * interval '1 hour' as made) t,
        concat(replace(lower(name), ' ', '.'), '@example.com') email,
        concat('1202', abs(hashtext(id::text)) % 10000000) phone
    ), aboard as (
      insert into parties_aboard (company_id, departure_id, boat_id, booking_id, guests)
      select $1, departure_id, boat_id, id, 1 from guests where upper(during) < $4
    )
    insert into checkins (id, company_id, departure_id, boat_id, booking_id, guest_name, guests,
      checked_in_at, member_id, result, reason)
    select id, $1, departure_id, boat_id, id, name, 1, lower(during), $2, 'green', 'valid'
    from guests where upper(during) < $4`,
    [company.id, member.id, parties, boardedBefore, FIRST, SYLLABLES, CODE_ALPHABET],
  );
  await sql(
    `update departure_boats set guests_aboard = guests_aboard + $2
     where company_id = $1 and upper(during) < $3`,
    [company.id, parties, boardedBefore],
  );
}

/** Logs every past trip of a company as having sailed on time. */
export const sailPastTrips = (sql, { company, member }) =>
  sql(
    `with sailed as (
      update departure_boats set last_leg = 'back', cast_off_at = lower(during), back_at = upper(during)
      where company_id = $1 and upper(during) < now() returning *, gen_random_uuid() as id
    ), counted as (
      insert into head_counts (id, company_id, departure_id, boat_id, leg, guests, crew, counted_at, member_id)
      select legs.id, $1, departure_id, boat_id, leg, seats_booked, 2, counted_at, $2
      from sailed, lateral (values (id, 'out', cast_off_at), (gen_random_uuid(), 'back', back_at))
        legs(id, leg, counted_at)
    )
    insert into sailings (id, company_id, departure_id, boat_id, cast_off_at, due_at, back_at)
    select id, $1, departure_id, boat_id, cast_off_at, back_at, back_at from sailed`,
    [company.id, member.id],
  );
