import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { manifestFrom } from '../manifest.js';
import { passengerCsv, passengerHtml, passengerText } from './passenger-formats.js';
import { passengerLists } from './passengers.js';
import { pickupsOf, pickupsText } from './pickups.js';
import { byBoardingTime, nextDeparture, ridesOf } from './rides.js';

const at = (time) => `2027-03-01T${time}:00.000Z`;
const company = { name: 'Reef Runners', timeZone: 'UTC', clockHours: 24 };
const boat = (boatId, more) => ({
  boatId,
  name: `Boat ${boatId}`,
  capacity: 12,
  captainId: 'sam',
  deckhandIds: [],
  ...more,
});
const trip = (time, endTime, more) => ({
  id: time,
  activityName: 'Reef snorkel',
  meetingPoint: 'Main jetty',
  status: 'scheduled',
  date: '2027-03-01',
  time,
  startAt: at(time),
  endAt: at(endTime),
  boardingFrom: at('00:00'),
  boats: [boat('A')],
  ...more,
});
const party = (guestName, partySize, more) => ({
  id: guestName,
  guestName,
  partySize,
  boatId: 'A',
  status: 'confirmed',
  ...more,
});
const checkin = (guestName, guests) => ({
  id: guestName,
  bookingId: guestName,
  guestName,
  guests,
  boatId: 'A',
  checkedInAt: at('08:50'),
});
const headCount = (leg, guests, time) => ({
  id: leg,
  leg,
  guests,
  crew: 1,
  boatId: 'A',
  boatName: 'Boat A',
  countedAt: at(time),
});

function listsOf(facts) {
  const empty = { bookings: [], checkins: [], headCounts: [], stepsAshore: [] };
  return passengerLists(manifestFrom({ departure: trip('09:00', '11:00'), ...empty, ...facts }), {
    company,
    boats: [{ id: 'A', registration: 'RR-104' }],
    members: [{ id: 'sam', name: 'Sam', active: true }],
  });
}

describe('a passenger list', () => {
  test('before boarding has those who are due, and neither contact details nor codes', () => {
    const secrets = {
      ticketCode: 'SECRET',
      guestPhone: 'SECRET',
      guestEmail: 'SECRET',
      notes: 'SECRET',
      reference: 'SECRET',
    };
    const lists = listsOf({
      bookings: [
        party('Ana', 5, { guestNames: ['Luis'], children: 2, infants: 1, ...secrets }),
        party('Walk-up', 2),
        party('Bo', 2, { noShow: true }),
        party('Cy', 2, { status: 'cancelled' }),
      ],
      checkins: [checkin('Walk-up', 2)],
    });
    expect(passengerText(lists)).toBe(`Passenger list
Company: Reef Runners
Boat: Boat A
Registration: RR-104
Trip: Reef snorkel, Mon 1 Mar 2027, 09:00
Crew: Sam (captain)
Cast off: Not logged

Expected or aboard: 7 guests (4 adults, 2 children, 1 infant), 5 not named
- Ana (5): Expected. Luis, 3 not named, 2 children, 1 infant
- Walk-up (2): Checked in`);
    expect(passengerCsv(lists) + passengerHtml(lists, 'List')).not.toContain('SECRET');
  });

  test('gives both head counts of a boat that came back short, in every format', () => {
    const lists = listsOf({
      bookings: [party('Ana', 12)],
      checkins: [checkin('Ana', 12)],
      headCounts: [headCount('out', 12, '09:02'), headCount('back', 11, '11:05')],
    });
    for (const text of [passengerText(lists), passengerCsv(lists), passengerHtml(lists, 'List')]) {
      expect(text).toMatch(
        /09:02, 12 guests and 1 crew[^]*11:05, 11 guests and 1 crew[^]*came back with 11/,
      );
      expect(text).not.toContain('aboard');
    }
  });

  test('keeps those who sailed, whatever became of their booking or their boat', () => {
    const lists = listsOf({
      departure: trip('09:00', '11:00', { boats: [boat('B')] }),
      bookings: [party('Ana', 5, { boatId: 'B' })],
      checkins: [checkin('Ana', 3), checkin('Moved away', 2)],
      headCounts: [headCount('out', 5, '09:02')],
    });
    expect(lists.find(({ boatId }) => boatId === 'A').groups).toMatchObject([
      {
        parties: [
          { label: 'Ana', guests: 3, status: '3 of 5 checked in' },
          { label: 'Moved away', guests: 2 },
        ],
      },
    ]);
  });

  test('names those booked on a boat whose crew only counted heads', () => {
    const lists = listsOf({
      bookings: [party('Ana', 4)],
      headCounts: [headCount('out', 4, '09:02')],
    });
    expect(passengerText(lists)).toMatch(
      /Due back: .*11:02\n\nBooked, not checked in: 4 guests.*\n- Ana/,
    );
  });

  test('guesses no ages for part of a party, and names a skipper who works alone', () => {
    const lists = listsOf({
      departure: trip('09:00', '11:00', { boats: [boat('A', { captainId: null })] }),
      bookings: [party('Ana', 5, { children: 3, infants: 1 })],
      checkins: [checkin('Ana', 2)],
      headCounts: [headCount('out', 2, '09:02')],
    });
    expect(passengerText(lists)).toMatch(
      /Crew: Sam\n[^]*2 guests \(2 of unknown age\).*\n.*2 of 5 checked in; booked with 3 children and 1 infant/,
    );
    expect(passengerCsv(lists)).toContain('Ana,2,,,,1,');
  });

  test('keeps what was typed as text', () => {
    const names = ['=1+1\n2', '<img src=x>', 'O"Neil, 李'];
    const lists = listsOf({ bookings: names.map((name) => party(name, 1)) });
    const cells = Papa.parse(passengerCsv(lists), { delimiter: ',' }).data.map(([first]) => first);
    expect(cells).toEqual(expect.arrayContaining([`'${names[0]}`, names[1], names[2]]));
    expect(passengerHtml(lists, names[1])).not.toContain('<img');
  });
});

test('pickups go by trip and place, with a split party once and nobody who is not coming', () => {
  const pickup = 'Hotel Mar';
  const split = { pickup, partyId: 'Ana', guestPhone: '0770' };
  const pickups = pickupsOf([
    { departure: trip('14:00', '16:00'), bookings: [party('Di', 1, { pickup })] },
    {
      departure: trip('11:00', '13:00', { status: 'cancelled' }),
      bookings: [party('Ed', 1, { pickup })],
    },
    {
      departure: trip('09:00', '11:00'),
      bookings: [
        party('Ana', 8, split),
        party('Ana', 3, { ...split, id: 'rest', children: 1 }),
        party('Bo', 2, { pickup: 'hotel  mar' }),
        party('Cy', 2, { pickup: 'Bus station' }),
        party('Flo', 2, { pickup, status: 'cancelled' }),
        party('Gus', 2),
      ],
    },
  ]);
  expect(pickupsText(pickups, '2027-03-01', { ...company, clockHours: 12 }))
    .toBe(`Reef Runners: pickups, Mon 1 Mar 2027

9:00 am Reef snorkel, from Main jetty
Bus station: 2 guests
- Cy (2)
Hotel Mar: 13 guests
- Ana (11), 1 child, 0770
- Bo (2)

2:00 pm Reef snorkel, from Main jetty
Hotel Mar: 1 guest
- Di (1)`);
});

test('at midday the rides nearest in time lead, and a boat’s next is one that can board', () => {
  const trips = [
    trip('06:00', '16:00', { boats: [boat('B')] }),
    trip('09:00', '09:30'),
    trip('11:45', '12:15', { boats: [boat('A', { lastLeg: 'out' }), boat('C')] }),
    trip('12:15', '12:45', { status: 'cancelled' }),
    ...['13', '14', '15', '16'].map((hour) => trip(`${hour}:00`, `${hour}:30`)),
  ];
  const { near, others, gone } = byBoardingTime(ridesOf(trips), at('12:00'));
  const names = (rides) =>
    rides.map((ride) => `${ride.departure.time}${ride.boat.boatId}`).join(' ');
  expect([near, others, gone].map(names)).toEqual([
    '11:45C 13:00A 14:00A 15:00A',
    '06:00B 16:00A',
    '11:45A 09:00A',
  ]);
  expect(nextDeparture(trips, gone[1]).time).toBe('13:00');
  expect(nextDeparture(trips, near[0])).toBeUndefined();
});
