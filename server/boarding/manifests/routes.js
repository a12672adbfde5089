import { manifest } from '../replies.js';
import { manifestCsv } from './csv.js';
import { getManifest } from './queries.js';

export const routes = [
  {
    call: 'GET /departures/:id/manifest',
    operation: 'getManifest',
    summary: 'A departure with all its bookings, anyone else aboard, and its sailings',
    access: 'member',
    snapshot: true,
    reply: manifest,
    handle: (ctx) => getManifest(ctx, ctx.params.id),
  },
  {
    call: 'GET /departures/:id/manifest.csv',
    operation: 'getManifestCsv',
    summary: 'A manifest for a spreadsheet',
    access: 'member',
    produces: 'text/csv',
    async handle(ctx) {
      const whole = await getManifest(ctx, ctx.params.id);
      ctx.res
        .attachment(`manifest-${whole.departure.date}.csv`)
        .send(manifestCsv(whole, ctx.company.timeZone));
    },
  },
];
