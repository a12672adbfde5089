import partition from 'lodash/partition.js';
import { MOST_READS_IN_A_BATCH } from '#domain/sync/limits.js';
import { applyPatch, summarize } from '#domain/sync/patches.js';
import { RequestError } from './connection';

// So few background reads delay nothing much, and save a request by going with the others.
const FEW = 3;

/**
 * @typedef {object} Answer
 * @property {string} path
 * @property {*} body
 * @property {number} askedAt On the same sequence as a write's `acceptedAt`.
 * @property {string} fetchedAt
 * @property {string} [version]
 * @property {string | null} [restoredAt] When the server had last been restored from a backup.
 */

export const isFromBefore = (restoredAt) => (answer) =>
  answer.restoredAt !== undefined && (answer.restoredAt ?? '') < (restoredAt ?? '');

/**
 * Gathers the reads of one moment into one request, which brings only what differs from the copies
 * held. Background reads go one batch at a time, after any writes, so that they hold up nothing.
 */
export function createReadBatches({ send, sequence, now, answerAt, beforeAnswers, writesSent }) {
  const unsent = new Map();
  const sums = new WeakMap();
  let timer;
  let backgroundBusy = false;

  function sumsOf({ body }) {
    if (!sums.has(body)) sums.set(body, summarize(JSON.stringify(body)));
    return sums.get(body);
  }

  function contentOf({ status, version, body, patch }, held) {
    if (status === 304) return held;
    if (!patch) return { version, body };
    const text = applyPatch(JSON.stringify(held.body), sumsOf(held), patch);
    return text && { version, body: JSON.parse(text) };
  }

  async function exchange(wanted) {
    const copies = wanted.map(({ path, whole }) => (whole ? undefined : answerAt(path)));
    const reads = wanted.map(({ path }, index) => ({
      path,
      ...(copies[index] && { version: copies[index].version, sums: sumsOf(copies[index]) }),
    }));
    const askedAt = sequence.next();
    const { answers, restoredAt } = await send({ call: 'POST /read-batches', body: { reads } });
    await beforeAnswers(restoredAt);

    const stamps = { askedAt, fetchedAt: now(), restoredAt };
    wanted.forEach((read, index) => {
      const answer = answers[index];
      if (answer?.status >= 400) return read.reject(new RequestError(answer.status, answer.body));
      const content = answer && contentOf(answer, copies[index]);
      if (content) read.resolve({ path: read.path, ...content, ...stamps });
      else read.resolve(ask(read.path, { ...read, whole: Boolean(answer) || read.whole }));
    });
  }

  function sendBatch(wanted) {
    for (const { path } of wanted) unsent.delete(path);
    return exchange(wanted).catch((error) => wanted.forEach(({ reject }) => reject(error)));
  }

  function sendUnsent() {
    timer = undefined;
    const [background, urgent] = partition([...unsent.values()], 'background');
    if (background.length <= FEW) urgent.push(...background.splice(0));
    while (urgent.length) sendBatch(urgent.splice(0, MOST_READS_IN_A_BATCH));
    if (background.length && !backgroundBusy) sendBackground();
  }

  async function sendBackground() {
    backgroundBusy = true;
    await writesSent();
    if (unsent.size) await sendBatch([...unsent.values()].slice(0, MOST_READS_IN_A_BATCH));
    backgroundBusy = false;
    sendSoon();
  }

  const sendSoon = () => (timer ??= setTimeout(sendUnsent));

  /** @returns {Promise<Answer>} */
  function ask(path, { background, whole }) {
    if (!unsent.has(path)) {
      const read = { path, background, whole };
      read.answer = new Promise((resolve, reject) => Object.assign(read, { resolve, reject }));
      unsent.set(path, read);
    }
    if (background) sendSoon();
    else hurry(path);
    return unsent.get(path).answer;
  }

  /** For a read that a screen has begun to wait for. */
  function hurry(path) {
    if (!unsent.has(path)) return;
    unsent.get(path).background = false;
    sendSoon();
  }

  return { ask, hurry, stop: () => unsent.clear() };
}
