import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { id } from '#domain/fields.js';
import { guestsToTellFilter, told } from '#domain/messages/schemas.js';
import { shortMessage, wordNews } from '#domain/messages/wording.js';
import { getCompany } from '#server/accounts/company/queries.js';
import { updateRecord } from '#server/db/records.js';
import { guestsToTell } from '../replies.js';
import { listMessagesToTell } from './queries.js';

function emailState({ result, problem, dueAt }) {
  if (dueAt) return 'waiting';
  return !result || problem === 'not_set_up' ? 'none' : result;
}

function asGuestToTell(message, company) {
  const isCancelled = message.kind === 'cancel';
  const parts = message.parts.filter((part) => part.cancelled === isCancelled);
  return {
    ...pick(message, 'id', 'changeId', 'bookingId', 'departureId', 'fromDepartureId', 'kind'),
    ...pick(message, 'guestName', 'guestPhone', 'activityName', 'date', 'time', 'told', 'toldBy'),
    partySize: sumBy(parts, 'partySize'),
    heading: wordNews(message, message, company).heading,
    text: shortMessage(message, message, company),
    ticketCode: isCancelled ? null : parts[0].ticketCode,
    email: emailState(message),
  };
}

export const routes = [
  {
    call: 'GET /guests-to-tell',
    operation: 'listGuestsToTell',
    summary: 'Who must hear of a change or be reminded. With no filter, all whom no email reached',
    access: 'member',
    query: guestsToTellFilter,
    reply: guestsToTell,
    async handle(ctx) {
      const messages = await listMessagesToTell(ctx, ctx.query);
      if (messages.length === 0) return { total: 0, untold: 0, guests: [] };
      const company = await getCompany(ctx);
      return {
        ...pick(messages[0], 'total', 'untold'),
        guests: messages.map((message) => asGuestToTell(message, company)),
      };
    },
  },
  {
    call: 'PUT /guests-to-tell/:id',
    operation: 'setGuestTold',
    summary: 'Tick a guest as told, or take the tick off. It never counts for a later change',
    access: 'member',
    params: z.object({ id: id.meta({ table: 'messages' }) }),
    body: told,
    reply: z.object({}),
    async handle(ctx) {
      await updateRecord(ctx, 'messages', ctx.params.id, {
        toldAt: ctx.body.told ? ctx.now : null,
        toldBy: ctx.body.told ? ctx.member.id : null,
      });
      ctx.announce('telling');
    },
  },
];
