import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { DETAILS } from '#domain/bookings/details.js';
import { IMPORT_FIELDS, OUTCOMES } from '#domain/bookings/imports/fields.js';
import { booking } from '../replies.js';

const id = z.guid();
const text = z.string().nullable();
const outcome = z.enum(OUTCOMES);
const status = z.enum(['confirmed', 'cancelled']);

const row = z.object({
  line: z.int(),
  outcome,
  message: text,
  guestName: text,
  booking: z
    .object({
      id: id.nullable(),
      departureId: id.nullable(),
      boatId: id.nullable(),
      status,
      date: z.iso.date().nullable(),
      time: text,
      activityName: text,
      partySize: z.int().nullable(),
      ...mapValues(DETAILS, (_, field) => booking.shape[field]),
    })
    .nullable(),
});

const column = z.object({
  header: z.string(),
  field: z.enum(Object.keys(IMPORT_FIELDS)).nullable(),
  samples: z.array(z.string()),
});

const missingTrip = z.object({
  activityId: id,
  activityName: z.string(),
  date: z.iso.date(),
  time: z.string(),
  boatIds: z.array(id),
  rows: z.int(),
  problem: text,
});

const named = z.object({ key: z.string(), name: z.string() });

export const importReport = z
  .object({
    counts: z.record(outcome, z.int()),
    rows: z.array(row),
    layout: z.object({ sheet: text, sheets: z.array(z.string()), columns: z.array(column) }),
    activities: z.array(named.extend({ activityId: text, rows: z.int() })),
    statuses: z.array(named.extend({ status: status.nullable() })),
    missingTrips: z.array(missingTrip),
    tripsAdded: z.int().nullable().meta({ description: 'Null in a preview' }),
    rowsOverPlan: z.int(),
    problemsCsv: text,
  })
  .meta({ id: 'ImportReport' });
