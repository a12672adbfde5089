// Files are read one at a time in another thread, with limits on its memory and time, so that no
// file can hold up or bring down the server.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '#server/http/refusals.js';
import { tooLarge } from './refusals.js';

const MOST_MS = 30_000;
const MOST_MEGABYTES = 512;
// A preview is mostly followed by another, or by the import itself.
const KEPT_MS = 60_000;

let worker;
let idleTimer;
let lastRead = Promise.resolve();

function stopWorker() {
  worker?.terminate();
  worker = undefined;
}

async function askWorker(message) {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL('./reading-thread.js', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEGABYTES },
  });
  try {
    worker.postMessage(message);
    const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(MOST_MS) });
    worker.unref();
    idleTimer = setTimeout(stopWorker, KEPT_MS).unref();
    return answer;
  } catch (error) {
    stopWorker();
    const isOverLimit = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'].includes(error.code);
    throw isOverLimit ? tooLarge('This file has too many cells to read.') : error;
  }
}

/** Gives what readFile in reading.js does. */
export async function readInThread(bytes, options) {
  const reading = lastRead.then(() => askWorker({ bytes, options }));
  lastRead = reading.then(
    () => {},
    () => {},
  );
  const { file, refusal } = await reading;
  if (file) return file;
  const { status, code, message, ...details } = refusal;
  throw new Refusal(status, code, message, details);
}
