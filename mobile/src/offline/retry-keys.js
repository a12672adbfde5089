import isEqual from 'lodash/isEqual.js';
import { MINUTE } from '#domain/time.js';

// Later than this, the same request is a new wish, such as the next day's reminders.
const RETRY_WINDOW_MS = 30 * MINUTE;

/**
 * Gives a `send` that adds an Idempotency-Key. A request that got no answer keeps its key for the
 * next try, unless another change of its topic has come between.
 */
export function withRetryKeys(send, { newId, clock }) {
  const unanswered = new Map();

  return async (request) => {
    const [{ topic }] = request.changes;
    const last = unanswered.get(topic);
    const isRetry = isEqual(last?.request, request) && clock() - last.at < RETRY_WINDOW_MS;
    const key = isRetry ? last.key : newId();
    unanswered.set(topic, { request, key, at: clock() });
    try {
      const reply = await send({ ...request, key });
      unanswered.delete(topic);
      return reply;
    } catch (error) {
      if (error.isFinal) unanswered.delete(topic);
      throw error;
    }
  };
}
