/**
 * Push in its local version: a made-up token, and notices taken from the server's queue while the
 * app is open. A vendor's push gives the same two calls.
 */
export const createPush = ({ newId, saveToken, watchQueue, takeNotices }) => ({
  register: () => saveToken(`local-${newId()}`),
  onReceive: (handler) => watchQueue(async () => (await takeNotices()).forEach(handler)),
});
