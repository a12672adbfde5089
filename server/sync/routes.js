import { KEPT_DAYS } from '#domain/time.js';
import { manifestsOf } from '#server/boarding/manifests/queries.js';
import { comingDays, listDepartures } from '#server/departures/view.js';
import { runReads, runWrites, versionOf } from './batches.js';
import { listMissingBookings } from './queries.js';
import * as replies from './replies.js';
import * as schemas from './schemas.js';

const batch = { access: 'member', holdsCalls: true, largeReply: true };

export const routes = [
  {
    ...batch,
    call: 'POST /write-batches',
    operation: 'sendWrites',
    summary:
      'Make queued writes in order, each with its own key and answer. Send unanswered ones again',
    body: schemas.writeBatch,
    bodyLimit: '512kb',
    reply: replies.writeAnswers,
    handle: async (ctx) => ({ answers: await runWrites(ctx, ctx.body.writes) }),
  },
  {
    ...batch,
    call: 'POST /read-batches',
    operation: 'readMany',
    summary: 'Make several reads, and get only what has changed. Send unanswered ones again',
    body: schemas.readBatch,
    reply: replies.readAnswers,
    handle: async (ctx) => ({
      restoredAt: ctx.company.restoredAt ?? null,
      answers: await runReads(ctx, ctx.body.reads),
    }),
  },
  {
    call: 'GET /manifest-versions',
    operation: 'listManifestVersions',
    summary: 'The version of each of today’s and tomorrow’s manifests, by departure',
    access: 'member',
    snapshot: true,
    reply: replies.manifestVersions,
    async handle(ctx) {
      const departures = await listDepartures(ctx, comingDays(ctx, KEPT_DAYS.manifests));
      return (await manifestsOf(ctx, departures)).map((manifest) => ({
        id: manifest.departure.id,
        version: versionOf(JSON.stringify(manifest)),
      }));
    },
  },
  {
    call: 'POST /missing-bookings',
    operation: 'findMissingBookings',
    summary: 'Which of these bookings the server does not have, as after a restore',
    access: 'member',
    body: schemas.bookingIds,
    snapshot: true,
    reply: replies.missingBookings,
    handle: (ctx) => listMissingBookings(ctx, ctx.body.ids),
  },
];
