import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAILY_MAIL_LIMIT } from '#domain/messages/problems.js';
import { isOpenToStrangers } from '#server/settings.js';
import { MOST_CONNECTIONS } from '../mailer.js';
import * as outbox from '../outbox.js';
import { writeLetter } from './letters.js';

const OVER_LIMIT = { problem: 'over_limit', scope: 'company', answer: null };

async function deliver({ db, mailer, settings, live, log }, company, message) {
  const { id, departureId, changeId } = message;
  const letter = await writeLetter({ db, company, settings }, message);
  if (!letter) return outbox.withdrawMessages(db, [id]);
  if (!letter.to) return outbox.stopEmailing(db, id);

  const renewal = setInterval(
    () => outbox.renewLease(db, id).catch((err) => log.warn({ err }, 'A lease was not renewed')),
    outbox.LEASE_MS / 3,
  );
  const failure = await mailer.send(company, { id, ...letter });
  clearInterval(renewal);

  if (failure) log.warn({ messageId: id, problem: failure.problem }, 'An email was not sent');
  await (failure ? outbox.recordFailed(db, id, failure) : outbox.recordSent(db, id));
  if (changeId) live.publish(company.id, [{ topic: 'telling', payload: {} }]);
  if (departureId) live.publish(company.id, [{ topic: 'message', payload: { departureId } }]);
}

/** Every company's mail leaves under the host's name, and a later one may be a stranger's. */
async function allowance({ db, settings }, company) {
  if (company.isFirst || !isOpenToStrangers(settings)) return Infinity;
  return DAILY_MAIL_LIMIT - (await outbox.countSentToday(db, company.id));
}

/** Sends up to `atOnce` of a company's messages, and gives how many it tried. */
async function sendSome(deps, company, atOnce) {
  const { backoff } = deps.mailer;
  if (backoff.isWaiting(company.id)) return 0;
  const allowed = await allowance(deps, company);
  if (allowed <= 0) {
    backoff.failed(company.id, OVER_LIMIT);
    return 0;
  }
  const most = Math.min(allowed, backoff.isFlowing(company.id) ? atOnce : 1);
  const messages = await outbox.claimDue(deps.db, company.id, most);
  await Promise.all(messages.map((message) => deliver(deps, company, message)));
  return messages.length;
}

/** Whether requests keep the process busy while the mail worker stands still. */
async function isBusy() {
  const before = performance.eventLoopUtilization();
  await sleep(10);
  return performance.eventLoopUtilization(before).utilization > 0.3;
}

export const jobs = [
  {
    name: 'Send queued mail',
    every: 500,
    when: (settings) => Boolean(settings.SMTP_URL),
    async run(deps) {
      // Drawing tickets takes time from bookings, so a busy server sends less and then pauses.
      const busy = await isBusy();
      let tried = 0;
      // A few from each company, so that one's backlog does not hold up another's ticket.
      for (const company of await outbox.listSenders(deps.db))
        tried += await sendSome(deps, company, busy ? 1 : MOST_CONNECTIONS);
      return tried > 0 && !busy;
    },
  },
];
