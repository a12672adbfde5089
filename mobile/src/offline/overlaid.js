import isEqual from 'lodash/isEqual.js';

/** A change with no departureId concerns every read of its topic. */
export const concerns = (read, changes) =>
  changes.some(
    ({ topic, departureId }) =>
      read.topics.includes(topic) &&
      (!read.departureId || !departureId || read.departureId === departureId),
  );

const lastOverlays = new WeakMap();

/** The server's last word with the writes that it has not heard of laid over it. */
export function overlaid(read, answer, writes) {
  const unheard = writes.filter(
    (write) => !(write.acceptedAt < answer.askedAt) && concerns(read, write.changes),
  );
  if (!read.overlay || unheard.length === 0) return answer.body;
  // A scan on one trip leaves the other trips' manifests as they were.
  if (!isEqual(lastOverlays.get(answer)?.unheard, unheard))
    lastOverlays.set(answer, { unheard, view: read.overlay(answer.body, unheard) });
  return lastOverlays.get(answer).view;
}
