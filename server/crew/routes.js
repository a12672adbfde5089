import uniq from 'lodash/uniq.js';
import { proposeCrew } from '#domain/crew/proposal.js';
import { personWarnings } from '#domain/crew/warnings.js';
import { buildRoster, canSkipper, crewOf } from '#domain/crew/roster.js';
import { assignments, boatCrew } from '#domain/crew/schemas.js';
import { dateRange, LIMITS, optionalRange } from '#domain/fields.js';
import { boatOn } from '#domain/bookings/seats.js';
import { KEPT_DAYS } from '#domain/time.js';
import { listBoats } from '#server/fleet/boats/queries.js';
import { getRecords, updateRecord } from '#server/db/records.js';
import { boat as boatReply } from '#server/fleet/replies.js';
import { departure } from '#server/departures/replies.js';
import { requireOpen } from '#server/departures/scheduling.js';
import { announceDepartures, comingDays, getDeparture } from '#server/departures/view.js';
import { conflict, found, invalid } from '#server/http/refusals.js';
import { placesOf, tellAssigned, tellPlacesLost } from './assigning.js';
import { deletePlaces, insertPlaces } from './queries.js';
import * as replies from './replies.js';
import { rotaAround, rotaBetween } from './rota.js';

const postsOf = (crew) =>
  crewOf(crew).map((memberId) => ({
    memberId,
    post: memberId === crew.captainId ? 'captain' : 'deckhand',
  }));

/** What no confirmation can override. */
async function requireEligible(ctx, posts) {
  const members = await getRecords(
    ctx,
    'members',
    posts.map(({ memberId }) => memberId),
  );
  for (const { memberId, post } of posts) {
    const member = found(members.find(({ id, active }) => id === memberId && active));
    if (post === 'captain' && !canSkipper(member))
      throw invalid({ captainId: `${member.name} is a deckhand and cannot skipper` });
  }
}

/** Saves first and then looks, so that the new places are also checked against each other. */
async function assign(ctx, wanted, { confirm }) {
  if (wanted.length === 0) return [];
  const departureIds = wanted.map(({ departureId }) => departureId);
  await getRecords(ctx, 'departures', departureIds);
  await insertPlaces(ctx, wanted);
  await requireEligible(ctx, wanted);
  const rota = await rotaAround(ctx, departureIds);
  const roster = buildRoster(rota);
  const places = placesOf(wanted, rota);
  for (const { trip } of places) requireOpen(trip);

  const warnings = places.flatMap((place) =>
    personWarnings(roster.get(place.memberId), place, ctx.company),
  );
  if (warnings.length === 0 || confirm) return places;
  throw conflict('crew_conflict', `${warnings[0].message}.`, { warnings });
}

export const routes = [
  {
    call: 'PUT /departures/:id/boats/:boatId/crew',
    operation: 'setCrew',
    summary: 'Set a boat’s crew. Warnings about a person need `confirm`',
    access: 'owner',
    body: boatCrew,
    reply: departure,
    async handle(ctx) {
      const { id, boatId } = ctx.params;
      const trip = requireOpen(await getDeparture(ctx, id));
      const boat = found(boatOn(trip, boatId));
      const [before, wanted] = [boat, ctx.body].map((crew) =>
        postsOf(crew).map((post) => ({ ...post, departureId: id, boatId })),
      );
      const isNew = (place) =>
        !before.some(({ memberId, post }) => memberId === place.memberId && post === place.post);

      await deletePlaces(ctx, before);
      await tellAssigned(ctx, (await assign(ctx, wanted, ctx.body)).filter(isNew));
      const lost = before.filter(({ memberId }) => !crewOf(ctx.body).includes(memberId));
      await tellPlacesLost(ctx, placesOf(lost, { departures: [trip] }));
      ctx.announce('departure', { id });
      return getDeparture(ctx, id);
    },
  },
  {
    call: 'PUT /boats/:id/usual-crew',
    operation: 'setUsualCrew',
    summary: 'Set who is put on a boat’s new trips when free',
    access: 'owner',
    body: boatCrew,
    reply: boatReply,
    async handle(ctx) {
      const { captainId, deckhandIds } = ctx.body;
      const boat = await updateRecord(ctx, 'boats', ctx.params.id, {
        usualCaptainId: captainId,
        usualDeckhandIds: deckhandIds,
      });
      await requireEligible(ctx, postsOf(ctx.body));
      ctx.announce('boat', ctx.params);
      return boat;
    },
  },
  {
    call: 'GET /rota',
    operation: 'getRota',
    summary: 'People, trips, days off and certificates for a range of dates; by default 8 days',
    access: 'member',
    query: optionalRange(LIMITS.rotaDays),
    reply: replies.rota,
    handle: (ctx) => rotaBetween(ctx, ctx.query.from ? ctx.query : comingDays(ctx, KEPT_DAYS.rota)),
  },
  {
    call: 'GET /rota/proposal',
    operation: 'proposeCrew',
    summary: 'Propose crew for the empty places, and say why any stays empty',
    access: 'owner',
    query: dateRange(7),
    reply: replies.proposal,
    handle: async (ctx) =>
      proposeCrew(await rotaBetween(ctx, ctx.query), await listBoats(ctx), {
        ...ctx.query,
        now: ctx.now,
      }),
  },
  {
    call: 'POST /rota/assignments',
    operation: 'assignCrew',
    summary: 'Apply a proposal, all or none. Refused if it now makes a conflict',
    access: 'owner',
    body: assignments,
    bodyLimit: '1mb',
    reply: replies.assigned,
    async handle(ctx) {
      const places = await assign(ctx, ctx.body.assignments, { confirm: false });
      await tellAssigned(ctx, places);
      announceDepartures(ctx, uniq(places.map(({ departureId }) => departureId)));
      return { assigned: places.length };
    },
  },
];
