import { groupedCode } from '#domain/codes.js';
import { signUp } from './company.js';

/** One table of scans, for the server and for a device online and off. Each has a ticket of its own. */
export async function scanCases(owner) {
  const trip = await owner.addTrip({ boats: [60, 10] });
  const [later, tomorrow, calledOff] = [
    await owner.addTrip({ time: '14:00', boats: [20] }),
    await owner.addTrip({ date: owner.day(1), boats: [20] }),
    await owner.addTrip(),
  ];
  const overnight = await owner.addTrip({ date: owner.day(-1), time: '23:00' });
  const stranger = await signUp(owner.url);

  async function ticket(on, then) {
    const booking = await owner.book(on, 5);
    if (then) await owner.call(...then(booking.id));
    return booking.ticketCode;
  }
  async function reference(code, ...places) {
    for (const [on, boat] of places) await owner.book(on, 1, { reference: code, boat });
    return code;
  }
  const link = (id) => [`POST /bookings/${id}/link-voucher`, { code: '{"order":7731}' }];
  await ticket(trip, link);
  await reference('ＧＹＧ-４８２１３', [trip]);
  const atTrip = { departureId: trip.id };
  const rows = [
    ['valid', 'green', await ticket(trip)],
    ['valid', 'green', await ticket(later)],
    ['valid', 'green', await ticket(overnight)],
    ['valid', 'green', ` ${groupedCode(await ticket(trip)).toLowerCase()} `, atTrip],
    [
      'already_aboard',
      'amber',
      await ticket(trip, (bookingId) => ['POST /checkins', { bookingId }]),
    ],
    [
      'partly_aboard',
      'amber',
      await ticket(trip, (bookingId) => ['POST /checkins', { bookingId, guests: 3 }]),
    ],
    ['valid', 'green', 'gyg 48213'],
    ['valid', 'green', '{"order": 7731}'],
    ['valid', 'green', await reference('TWO-DAYS', [tomorrow], [trip])],
    ['several_matches', 'amber', await reference('SHARED', [trip], [later])],
    [
      'valid',
      'green',
      await reference('SPLIT', [trip, 0], [trip, 1]),
      { ...atTrip, boatId: trip.boats[1].boatId },
    ],
    ['other_date', 'amber', await ticket(tomorrow)],
    ['other_departure', 'amber', await ticket(later), atTrip],
    ['other_boat', 'amber', await ticket(trip), { ...atTrip, boatId: trip.boats[1].boatId }],
    [
      'booking_cancelled',
      'red',
      await ticket(trip, (id) => [`PATCH /bookings/${id}`, { status: 'cancelled' }]),
    ],
    [
      'booking_cancelled',
      'red',
      await ticket(tomorrow, (id) => [`PATCH /bookings/${id}`, { status: 'cancelled' }]),
    ],
    [
      'departure_cancelled',
      'red',
      await ticket(calledOff, () => [`POST /departures/${calledOff.id}/cancel`]),
    ],
    ['unknown', 'red', (await stranger.book(await stranger.addTrip())).ticketCode],
    ['unknown', 'red', '2222222222222222'],
    ['unknown', 'red', `https://example.com/\0${'x'.repeat(7000)}`],
  ];
  return rows.map(([reason, result, code, target = {}]) => ({
    code,
    target,
    verdict: { result, reason },
  }));
}
