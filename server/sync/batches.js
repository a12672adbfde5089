// A batch may answer only its first calls, and the caller then sends the rest again. That keeps
// every reply inside a device's time-out, on a slow server or a slow link.
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import { makePatch, summarize } from '#domain/sync/patches.js';
import { runAllOrNone } from '#server/http/calls.js';
import { digest } from '#server/http/digest.js';
import { innerCall, runInnerCall } from './inner-calls.js';

const LONGEST_MS = 3000;
const MOST_REPLY_LENGTH = 1_000_000;
const READS_AT_ONCE = 4;
const WRITES_IN_A_TRANSACTION = 25;

export const versionOf = (text) => digest(text).slice(0, 12);

/** Those of the calls that the rate limit allows. The request has paid for the batch's first. */
async function affordable({ deps, member }, calls) {
  const charges = await Promise.allSettled(calls.slice(1).map(() => deps.limits.member(member.id)));
  return calls.slice(0, 1 + charges.filter(({ status }) => status === 'fulfilled').length);
}

const maySucceedLater = ({ status }) => status === 429 || status >= 500;

async function runOneByOne(ctx, writes) {
  const results = [];
  for (const write of writes) {
    results.push(await runInnerCall(ctx, write));
    if (maySucceedLater(results.at(-1))) break;
  }
  return results;
}

async function runGroup(ctx, writes) {
  try {
    return await runAllOrNone(
      writes.map((write) => innerCall(ctx, write)),
      ctx.deps,
    );
  } catch {
    return runOneByOne(ctx, writes);
  }
}

/** Stops at a write that may succeed later, so that none overtakes it. */
export async function runWrites(ctx, writes) {
  const deadline = Date.now() + LONGEST_MS;
  const results = [];
  for (const group of chunk(await affordable(ctx, writes), WRITES_IN_A_TRANSACTION)) {
    results.push(...(await runGroup(ctx, group)));
    if (maySucceedLater(results.at(-1)) || Date.now() > deadline) break;
    // The embedded database answers without letting other requests in.
    await setImmediate();
  }
  // Together, so that each device refetches once.
  for (const { publish } of results) publish?.();
  return results.map(({ status, reply }) => ({ status, body: reply }));
}

async function runRead(ctx, { path, version: held, sums }) {
  const { status, reply: body } = await runInnerCall(ctx, { call: `GET ${path}` });
  if (status !== 200) return { answer: { status, body }, length: 0 };
  const text = JSON.stringify(body);
  const version = versionOf(text);
  // The sums also show a copy that was damaged in the device's storage.
  if (version === held && (!sums || sums === summarize(text)))
    return { answer: { status: 304 }, length: 0 };
  const content = sums ? { patch: makePatch(text, sums) } : { body };
  return { answer: { status, version, ...content }, length: text.length };
}

export async function runReads(ctx, reads) {
  const deadline = Date.now() + LONGEST_MS;
  const answers = [];
  let total = 0;
  for (const some of chunk(await affordable(ctx, reads), READS_AT_ONCE)) {
    for (const { answer, length } of await Promise.all(some.map((read) => runRead(ctx, read)))) {
      answers.push(answer);
      total += length;
    }
    if (total > MOST_REPLY_LENGTH || Date.now() > deadline) break;
  }
  return answers;
}
