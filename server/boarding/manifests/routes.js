import { manifestCsv } from './csv.js';
import { getManifest } from './queries.js';

export const routes = [
  {
    call: 'GET /departures/:id/manifest',
    summary: 'A departure with all its bookings, anyone else aboard, and its head counts',
    access: 'member',
    snapshot: true,
    handle: (ctx) => getManifest(ctx, ctx.params.id),
  },
  {
    call: 'GET /departures/:id/manifest.csv',
    summary: 'A manifest for a spreadsheet',
    access: 'member',
    async handle(ctx) {
      const manifest = await getManifest(ctx, ctx.params.id);
      ctx.res
        .attachment(`manifest-${manifest.departure.date}.csv`)
        .send(manifestCsv(manifest, ctx.company.timeZone));
    },
  },
];
