import { MOST_WRITES_IN_A_BATCH } from '#domain/sync/limits.js';
import { RequestError } from './connection';

// About two seconds of one bar of signal.
const MOST_BATCH_LENGTH = 100_000;

/**
 * The waiting writes that go next, in order, each with its `request`. One that `isResting` stays
 * back with all later ones about the same subject. One that `goesAlone` shares a batch with none.
 */
export function nextBatch(writes, { writeKinds, isResting, goesAlone }) {
  const heldBack = new Set();
  const batch = [];
  let length = 0;
  const waiting = writes.filter((write) => write.state === 'waiting');
  for (const [index, write] of waiting.entries()) {
    const subjects = writeKinds.subjects(write);
    if (isResting(write) || subjects.some((subject) => heldBack.has(subject))) {
      subjects.forEach((subject) => heldBack.add(subject));
      continue;
    }
    if (goesAlone(write) && batch.length) break;
    const request = { ...writeKinds.request(write), key: write.key };
    batch.push({ write, request });
    length += JSON.stringify(request).length;
    const full = batch.length === MOST_WRITES_IN_A_BATCH || length > MOST_BATCH_LENGTH;
    if (full || goesAlone(write)) break;
    // If this one is refused its revision takes its place, and nothing may have overtaken that.
    if (writeKinds.revised(write, waiting.slice(index + 1, index + MOST_WRITES_IN_A_BATCH))) break;
  }
  return batch;
}

/** Gives `{ reply }` or `{ error }` for the first of the requests, or more, or all. */
export async function sendTogether(send, requests) {
  if (requests.length === 1) {
    return send(requests[0]).then(
      (reply) => [{ reply }],
      (error) => [{ error }],
    );
  }
  const { answers } = await send({ call: 'POST /write-batches', body: { writes: requests } });
  return answers.map(({ status, body }) =>
    status < 400 ? { reply: body } : { error: new RequestError(status, body) },
  );
}
