import { dateRange, LIMITS } from '#domain/fields.js';
import { bookingsCsv, crewCsv, sourcesCsv } from './tables.js';

const csvRoute = (name, write, description) => ({
  call: `GET /exports/${name}.csv`,
  access: 'owner',
  query: dateRange(LIMITS.rangeDays),
  produces: 'text/csv',
  ...description,
  async handle(ctx) {
    const { from, to } = ctx.query;
    const csv = await write(ctx, ctx.query);
    ctx.res.attachment(`${name}-${from}-${to}.csv`).send(csv);
  },
});

export const routes = [
  csvRoute('bookings', bookingsCsv, {
    operation: 'exportBookings',
    summary: 'The bookings of some dates, as a file that can be imported',
  }),
  csvRoute('sources', sourcesCsv, {
    operation: 'exportSources',
    summary: 'The guests of some dates, counted by their source',
  }),
  csvRoute('crew', crewCsv, {
    operation: 'exportCrewHours',
    summary: 'Each crew member’s trips and hours on some dates',
  }),
];
