import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { HOUR, toIso } from '#domain/time.js';
import { mailTrouble } from './mailer.js';
import { withdrawMessages } from './outbox.js';
import { listParties } from './parties.js';
import { insertMessages, listUnreached } from './queries.js';

const REMINDER_GAP = 12 * HOUR;

function withReminderState(ctx, party) {
  const since = toIso(Date.parse(ctx.now) - REMINDER_GAP);
  const earlier = party.latest.filter(({ kind }) => kind === 'reminder');
  const last = earlier.find(({ departureId }) => departureId === party.departureId);
  const isStuck = last?.waiting && (last.result === 'failed' || Boolean(mailTrouble(ctx)));
  const isTicked = last?.toldAt > since;
  const wasEmailed = party.parts.some((part) => part.lastReminderAt > since);
  const isMailable = Boolean(ctx.deps.mailer && party.guestEmail);
  return {
    ...party,
    earlier,
    isMailable,
    isStuck,
    isTicked,
    isReminded: wasEmailed || isTicked || (last?.waiting && !isStuck),
    // One that waits for the mail server, or for a phone call, needs no second one behind it.
    isQueued: last?.waiting || (last && !last.told && !isMailable),
  };
}

/** Who is due a reminder, and the summary that the API gives. */
export async function planReminders(ctx, departure) {
  const gone = departure.boats.filter(hasLeft).map(({ boatId }) => boatId);
  const unreached = new Set(await listUnreached(ctx, departure.id));
  const parties = (await listParties(ctx, { departureIds: [departure.id] }))
    .filter((party) => party.parts.some(({ boatId }) => !gone.includes(boatId)))
    .map((party) => withReminderState(ctx, party));

  const mailable = parties.filter((party) => party.isMailable);
  const skipped = mailable.filter((party) => party.isReminded).length;
  const toCall = parties
    .filter((party) => !party.isMailable || party.isStuck || unreached.has(party.id))
    .filter((party) => !party.isTicked)
    .map((party) => ({
      ...pick(party, 'id', 'guestName', 'guestPhone'),
      partySize: sumBy(party.parts, 'partySize'),
    }));
  return {
    due: parties.filter((party) => !party.isReminded && !party.isQueued),
    summary: { recipients: mailable.length - skipped, skipped, toCall },
  };
}

/** Emails those who have an address, and puts all of them among the guests to tell. */
export async function queueReminders(ctx, parties) {
  const changeId = randomUUID();
  await withdrawMessages(
    ctx.db,
    parties.flatMap((party) => party.earlier.map(({ id }) => id)),
  );
  await insertMessages(
    ctx,
    parties.map(({ id }) => ({ bookingId: id, kind: 'reminder', changeId })),
  );
  ctx.announce('telling');
}
