// Invented guests, booked and boarded as far as the time of day says.
import { suggestBoat } from '#domain/bookings/seats.js';
import { DAY, toIso } from '#domain/time.js';

const GUESTS = [
  'Ana Díaz',
  'Søren Holm',
  'Łukasz Nowak',
  'Mei Tanaka',
  'Priya Nair',
  'Tom O’Brien',
  'Chloé Martin',
  'Omar Haddad',
  'Greta Lind',
  'Kofi Mensah',
  'Lucía Romero',
  'Jonas Weber',
  'Aroha Ngata',
];

function detailsOf(seed, n, partySize) {
  if (n === 1 && partySize > 1) return { children: 1, notes: 'Needs a small life jacket' };
  if (n === 2) return { source: 'Palm Hotel', pickup: 'Palm Hotel lobby' };
  if (n === 3) return { source: 'Island Trips', reference: `IT-${4800 + seed}` };
}

async function logSailings({ call }, trip, now) {
  const legs = Object.entries({ out: trip.startAt, back: trip.endAt }).filter(([, at]) => at < now);
  for (const { boatId, seatsBooked: guests, minCrew: crew } of trip.boats)
    for (const [leg, countedAt] of legs)
      await call(`POST /departures/${trip.id}/boats/${boatId}/head-counts`, {
        leg,
        countedAt,
        guests,
        crew,
      });
}

export async function fillTrip(owner, trip, seed) {
  const now = toIso(Date.now());
  for (let n = 0; n < trip.capacity / 5 + (seed % 3); n++) {
    const partySize = 1 + ((seed + n * 3) % 5);
    const boat = suggestBoat(trip.boats, partySize);
    if (!boat) continue;
    boat.seatsBooked += partySize;
    const booking = await owner.call('POST /bookings', {
      departureId: trip.id,
      boatId: boat.boatId,
      guestName: GUESTS[(seed * 5 + n) % GUESTS.length],
      guestEmail: n % 2 ? null : `guest${seed}.${n}@demo.example`,
      guestPhone: `+1 202 555 01${10 + ((seed + n) % 90)}`,
      partySize,
      createdAt: toIso(Date.parse(trip.startAt) - DAY),
      ...detailsOf(seed, n, partySize),
    });
    if (trip.startAt < now)
      await owner.call('POST /checkins', { bookingId: booking.id, checkedInAt: trip.startAt });
  }
  await logSailings(owner, trip, now);
}
