import times from 'lodash/times.js';
import { afterAll, expect, test } from 'vitest';
import { newEmail, refused, signUp } from '#testing/company.js';
import { rowsOf } from '#testing/full-company.js';
import { importFile, sendFile } from '#testing/imports.js';
import { testServer } from '#testing/server.js';
import { startSmtp } from '#testing/smtp.js';

const smtp = await startSmtp();
afterAll(() => smtp.stop());
const { url, deps } = await testServer({ SMTP_URL: smtp.url });

/** A company with trips tomorrow at 09:00 and 14:00. A row is "ref,time,name,size,status,phone". */
async function company({ boats = [10], ...options } = {}) {
  const owner = await signUp(url, options);
  const date = owner.day(1);
  const morning = await owner.addTrip({ date, boats });
  const fleet = morning.boats.map(({ boatId }) => ({ id: boatId }));
  const afternoon = await owner.addTrip({ date, time: '14:00', boats: fleet });
  const fileOf = (rows) =>
    [
      'Date,Tour,Ref,Time,Name,Pax,Status,Phone',
      ...rows.map((row) => `${date},reef SNORKEL,${row}`),
    ].join('\n');
  const load = (rows, query) => importFile(owner, fileOf(rows), query);
  const outcomes = async (...args) =>
    (await load(...args)).rows.map((row) => row.outcome).join(' ');
  const bookingsOn = async (trip) =>
    (await owner.manifest(trip)).bookings.filter(({ status }) => status === 'confirmed');
  const partiesOn = async (trip) =>
    (await bookingsOn(trip)).map((booking) => `${booking.guestName} ${booking.partySize}`).sort();
  return { owner, date, morning, afternoon, load, outcomes, bookingsOn, partiesOn };
}

test('a preview saves nothing, and the import then does what it showed', async () => {
  const { date, morning, load, bookingsOn } = await company();
  const rows = ['A1,9:00,Ana,2,,555', 'A2,9:00,Bo,4 or 5', 'A3,9:00,Cy,1,Cancelled'];
  const preview = await load(rows, { preview: true, source: 'Palm Hotel' });
  const booking = { reference: 'A1', guestName: 'Ana', guestPhone: '555', source: 'Palm Hotel' };
  expect(preview.rows).toMatchObject([
    { line: 2, outcome: 'new', booking: { ...booking, date, time: '09:00', partySize: 2 } },
    { line: 3, outcome: 'problem', message: 'Line 3: Pax “4 or 5”. Give one whole number.' },
    { line: 4, outcome: 'skipped' },
  ]);
  expect(await bookingsOn(morning)).toEqual([]);

  const saved = await load(rows, { source: 'Palm Hotel' });
  expect(saved.counts).toEqual(preview.counts);
  expect(await bookingsOn(morning)).toMatchObject([{ ...booking, id: saved.rows[0].booking.id }]);
});

test('tomorrow’s file changes only what it has changed itself', async () => {
  const { owner, morning, afternoon, outcomes, bookingsOn, partiesOn } = await company();
  const today = ['A,9:00,Ana,2', ',9:00,Bo,2', 'C,9:00,Cy,2', 'D,9:00,Di,2', 'E,9:00,Ed,2'];
  await outcomes(today);
  const [ana, bo, cy] = await bookingsOn(morning);
  for (const { id } of [ana, bo])
    await owner.call(`PATCH /bookings/${id}`, { departureId: afternoon.id, guestPhone: '555' });
  await owner.call(`PATCH /bookings/${cy.id}`, { status: 'cancelled' });
  expect(await outcomes(today)).toBe('unchanged unchanged unchanged unchanged unchanged');

  const tomorrow = [
    'F,9:00,Flo,8',
    'D,9:00,Di,0,Cancelled',
    'C,9:00,Cy,3',
    ',9:00,Bo,1',
    'A,9:00,Ana,3',
  ];
  expect(await outcomes(tomorrow)).toBe('new cancelled unchanged changed changed');
  expect(await partiesOn(morning)).toEqual(['Ed 2', 'Flo 8']);
  expect(await bookingsOn(afternoon)).toMatchObject([
    { ticketCode: ana.ticketCode, partySize: 3, guestPhone: '555' },
    { ticketCode: bo.ticketCode, partySize: 1 },
  ]);
  expect(await outcomes(tomorrow)).not.toMatch(/new|\bchanged|cancelled|problem/);

  expect(await outcomes(['D,14:00,Di,2,Amended'])).toBe('changed');
  expect(await partiesOn(afternoon)).toEqual(['Ana 3', 'Bo 1', 'Di 2']);
});

test('a booking that was typed in is known again, and keeps what the file leaves blank', async () => {
  const { owner, morning, outcomes, bookingsOn } = await company();
  await owner.book(morning, 2, { guestName: 'Ana Díaz', guestPhone: '555' });
  await owner.book(morning, 2, { guestName: 'Bo', reference: 'b-7' });
  expect(await outcomes(['A1,9:00,Ana Díaz,2', '#B-7,9:00,Bo Lind,3'])).toBe('changed changed');
  expect(await bookingsOn(morning)).toMatchObject([
    { reference: 'A1', guestPhone: '555' },
    { guestName: 'Bo Lind', partySize: 3 },
  ]);
});

test('namesakes and two sellers’ references stay apart, and a repeated row goes in once', async () => {
  const { morning, outcomes, partiesOn } = await company();
  expect(await outcomes([',9:00,Lee,1', ',9:00,Lee,2', ',9:00,Lee,2'])).toBe('new new problem');
  expect(await outcomes([',9:00,Lee,2', ',9:00,Lee,1'])).toBe('unchanged unchanged');
  expect(await outcomes(['7,9:00,Ana,1', '7,14:00,Ana,1'], { source: 'Palm' })).toBe('new problem');
  expect(await outcomes(['7,9:00,Bo,1'], { source: 'Coral' })).toBe('new');
  expect(await partiesOn(morning)).toEqual(['Ana 1', 'Bo 1', 'Lee 1', 'Lee 2']);
});

test('a party that fits no one boat is split, and nothing is oversold, held seats included', async () => {
  const { owner, morning, load, outcomes, bookingsOn, partiesOn } = await company({
    boats: [6, 6],
  });
  await owner.call('POST /holds', {
    departureId: morning.id,
    boatId: morning.boats[1].boatId,
    seats: 1,
    label: 'Palm',
  });
  expect((await load(['A,9:00,Ana,9', 'B,9:00,Bo,3', 'C,9:00,Cy,2'])).rows).toMatchObject([
    { outcome: 'new', message: 'Split over 2 boats.' },
    { outcome: 'problem', message: expect.stringContaining('2 seats left') },
    { outcome: 'new' },
  ]);
  const [first, second] = await bookingsOn(morning);
  expect([first.id, second.id]).toContain(first.partyId);
  expect(second.partyId).toBe(first.partyId);

  expect(await outcomes(['A,9:00,Ana,9'])).toBe('unchanged');
  expect(await outcomes(['A,9:00,Ana,10'])).toBe('problem');
  expect(await outcomes(['A,9:00,Ana,4', 'B,9:00,Bo,3'])).toBe('changed new');
  expect(await partiesOn(morning)).toEqual(['Ana 4', 'Bo 3', 'Cy 2']);
  expect(await outcomes(['A,9:00,Ana,8', 'B,9:00,Bo,3,Cancelled'])).toBe('changed cancelled');
  expect(await outcomes(['A,9:00,Ana,8,Cancelled'])).toBe('cancelled');
  expect(await partiesOn(morning)).toEqual(['Cy 2']);
});

test('two parties on full trips can swap, but not one that has boarded', async () => {
  const { owner, morning, afternoon, outcomes, bookingsOn, partiesOn } = await company();
  await outcomes(['A,9:00,Ana,10', 'B,14:00,Bo,10']);
  expect(await outcomes(['A,14:00,Ana,10', 'B,9:00,Bo,10'])).toBe('changed changed');
  const [bo] = await bookingsOn(morning);
  await owner.call('POST /checkins', { bookingId: bo.id, admitted: true });
  expect(await outcomes(['A,9:00,Ana,10', 'B,9:00,Bo,10,Cancelled'])).toBe('problem problem');
  expect([await partiesOn(morning), await partiesOn(afternoon)]).toEqual([['Bo 10'], ['Ana 10']]);
});

test('a row follows its trip if that was postponed here, and is a problem if it was cancelled', async () => {
  const { owner, date, morning, afternoon, load, partiesOn } = await company();
  await owner.call(`POST /departures/${morning.id}/postpone`, {
    date,
    time: '10:00',
    reason: 'other',
  });
  await owner.call(`POST /departures/${afternoon.id}/cancel`);
  expect((await load(['A,9:00,Ana,2', 'B,14:00,Bo,2'], { createTrips: true })).rows).toMatchObject([
    { outcome: 'new', message: expect.stringContaining('10:00') },
    { outcome: 'problem', message: expect.stringContaining('is cancelled') },
  ]);
  expect(await partiesOn(morning)).toEqual(['Ana 2']);
});

test('a private trip takes no second party from a file', async () => {
  const { owner, morning, outcomes } = await company();
  await owner.call(`PATCH /departures/${morning.id}`, { private: true });
  expect(await outcomes(['A,9:00,Ana,2', 'B,9:00,Bo,2'])).toBe('new problem');
});

test('missing trips are offered, and added only where their boat is free', async () => {
  const { owner, date, load } = await company();
  const rows = ['A,17:00,Ana,2', 'B,17:00,Bo,2', 'C,10:00,Cy,2'];
  expect(await load(rows)).toMatchObject({
    counts: { problem: 3 },
    missingTrips: [
      { time: '17:00', rows: 2, problem: null },
      { time: '10:00', problem: expect.stringContaining('Boat A') },
    ],
  });
  expect(await load(['D,2:00,Di,2'])).toMatchObject({
    rows: [{ message: expect.stringContaining('the trip at 14:00?') }],
    missingTrips: [],
  });
  const counts = { new: 2, problem: 1 };
  expect(await load(rows, { createTrips: true, preview: true })).toMatchObject({ counts });
  expect(await load(rows, { createTrips: true })).toMatchObject({ counts, tripsAdded: 1 });
  expect((await owner.call(`GET /departures?from=${date}&to=${date}`)).at(-1)).toMatchObject({
    time: '17:00',
    seatsBooked: 4,
  });
});

test('choices for another language are remembered, also for the mended problems, and no price is kept', async () => {
  const { owner, date, morning, partiesOn } = await company();
  const file = (...rows) =>
    [
      'Varaukset',
      'Päivä;Klo;Retki;Asiakas;Hlö;Tila;Hinta',
      ...rows.map((row) => `${date};9.00;${row};987,65`),
    ].join('\n');
  const first = file(
    'Riutta;Ana;2;Vahvistettu',
    'Riutta;Bo;pari;Vahvistettu',
    'Bussi;Cy;1;Vahvistettu',
  );
  const refusal = await sendFile(owner, first, { preview: true });
  expect(refusal).toMatchObject(refused(400, 'invalid'));
  expect(refusal.body.layout.columns[3]).toEqual({
    header: 'Asiakas',
    field: null,
    samples: ['Ana', 'Bo', 'Cy'],
  });

  const choices = {
    fields: ['date', 'time', 'activity', 'guestName', 'partySize', 'status', null],
    activities: { riutta: morning.activityId, bussi: 'skip' },
    statuses: { vahvistettu: 'confirmed' },
  };
  const { counts, problemsCsv } = await importFile(owner, first, { choices });
  expect(counts).toMatchObject({ new: 1, problem: 1, skipped: 1 });
  await importFile(owner, problemsCsv.replace('pari', '2'));
  await importFile(owner, file('RIUTTA;Di;3;Vahvistettu'));
  expect(await partiesOn(morning)).toEqual(['Ana 2', 'Bo 2', 'Di 3']);
  expect(problemsCsv + JSON.stringify(await rowsOf(deps.db, owner.company.id))).not.toContain(
    '987,65',
  );
});

test('the free plan’s limit shows in the preview, and holds', async () => {
  const { morning, load, bookingsOn } = await company({ subscribed: false, boats: [50] });
  const rows = times(23, (n) => `R${n},9:00,Guest ${n},1`);
  const expected = { counts: { new: 20, problem: 3 }, rowsOverPlan: 3 };
  expect(await load(rows, { preview: true })).toMatchObject(expected);
  expect(await load(rows)).toMatchObject(expected);
  expect(await bookingsOn(morning)).toHaveLength(20);
});

test('guests are emailed only if the Owner asks', async () => {
  const { owner, date, morning } = await company();
  const file = (email) => `Date,Time,Name,Guests,Email\n${date},9:00,${email},1,${email}`;
  const [quiet, told] = [newEmail(), newEmail()];
  await importFile(owner, file(quiet));
  await importFile(owner, file(told), { email: true });
  await expect
    .poll(() => owner.call(`GET /message-logs?departureId=${morning.id}`))
    .toMatchObject([{ guestName: told, result: 'sent' }]);
  expect(smtp.mailTo(quiet)).toEqual([]);
});

test('one file sent twice at once, beside other bookings, goes in once and oversells nothing', async () => {
  const { owner, morning, load, partiesOn } = await company();
  const rows = times(8, (n) => `R${n},9:00,Guest ${n},1`);
  const walkUp = (n) => owner.book(morning, 1, { guestName: `Late ${n}` }).catch(() => {});
  await Promise.all([load(rows), load(rows), ...times(5, walkUp)]);
  expect(new Set(await partiesOn(morning)).size).toBe(10);
  expect((await owner.reload(morning)).seatsBooked).toBe(10);
});

test('a file over 10 MB is refused', async () => {
  expect(await sendFile(await signUp(url), Buffer.alloc(10 * 2 ** 20 + 1))).toMatchObject(
    refused(413, 'too_large'),
  );
});
