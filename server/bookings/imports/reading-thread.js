import { parentPort } from 'node:worker_threads';
import { Refusal } from '#server/http/refusals.js';
import { readFile } from './reading.js';

parentPort.on('message', async ({ bytes, options }) => {
  try {
    parentPort.postMessage({ file: await readFile(bytes, options) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refusal: { status: error.status, ...error.body } });
  }
});
