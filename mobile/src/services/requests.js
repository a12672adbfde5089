export const read = (path, topics, more) => ({ path, topics, ...more });

export const within = ({ from, to }) => `?from=${from}&to=${to}`;

/** Makes requests that change these topics, which this device then refetches. */
export const invalidating =
  (...topics) =>
  (call, body, departureId) => ({
    call,
    body,
    changes: topics.map((topic) => ({ topic, departureId })),
  });
