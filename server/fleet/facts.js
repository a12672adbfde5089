import { listOpenSailings } from '#server/boarding/sailings/queries.js';
import { listBoats } from './boats/queries.js';
import { listOpenItems } from './dated-items/queries.js';
import { listDowntimes } from './downtimes/queries.js';
import { listFaults } from './faults/queries.js';

/** The Fleet that boatObstacle asks, given the departures around the trips in question. */
export const loadFleet = async (ctx, departures) => ({
  departures,
  boats: await listBoats(ctx),
  downtimes: await listDowntimes(ctx),
  faults: await listFaults(ctx),
  datedItems: await listOpenItems(ctx),
  atSea: await listOpenSailings(ctx),
  company: ctx.company,
  now: ctx.now,
});
