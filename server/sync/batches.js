// A batch may answer only its first calls, and the caller then sends the rest again. That keeps
// every reply inside a device's time-out, on a slow server or a slow link.
import chunk from 'lodash/chunk.js';
import { makePatch } from '#domain/sync/patches.js';
import { digest } from '#server/http/digest.js';
import { runInnerCall } from './inner-calls.js';

const LONGEST_MS = 3000;
const MOST_REPLY_LENGTH = 1_000_000;
const READS_AT_ONCE = 4;

export const versionOf = (text) => digest(text).slice(0, 12);

/** Stops at a write that may succeed later, so that none overtakes it. */
export async function runWrites(ctx, writes) {
  const deadline = Date.now() + LONGEST_MS;
  const results = [];
  for (const write of writes) {
    const result = await runInnerCall(ctx, write);
    results.push(result);
    if (result.status === 429 || result.status >= 500 || Date.now() > deadline) break;
  }
  // Together, so that each device refetches once.
  for (const { publish } of results) publish();
  return results.map(({ status, reply }) => ({ status, body: reply }));
}

async function runRead(ctx, { path, version: held, sums }) {
  const { status, reply: body } = await runInnerCall(ctx, { call: `GET ${path}` });
  if (status !== 200) return { answer: { status, body }, length: 0 };
  const text = JSON.stringify(body);
  const version = versionOf(text);
  if (version === held) return { answer: { status: 304 }, length: 0 };
  const content = sums ? { patch: makePatch(text, sums) } : { body };
  return { answer: { status, version, ...content }, length: text.length };
}

export async function runReads(ctx, reads) {
  const deadline = Date.now() + LONGEST_MS;
  const answers = [];
  let total = 0;
  for (const some of chunk(reads, READS_AT_ONCE)) {
    for (const { answer, length } of await Promise.all(some.map((read) => runRead(ctx, read)))) {
      answers.push(answer);
      total += length;
    }
    if (total > MOST_REPLY_LENGTH || Date.now() > deadline) break;
  }
  return answers;
}
