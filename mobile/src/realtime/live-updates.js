import { io } from 'socket.io-client';

export const POLL_MS = 30_000;
// Events can be lost while the socket stays up, so every fourth poll happens regardless.
const POLLS_SKIPPED_WHILE_LIVE = 3;

/** Turns the server's events into changes to refetch, and polls when there are none to be had. */
export function connectLive({ serverUrl, token, onChange, onMissedChanges, onDrop }) {
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });

  socket.onAny((event, payload) => {
    const [topic] = event.split(':');
    onChange({ topic, departureId: topic === 'departure' ? payload.id : payload.departureId });
  });
  socket.on('connect', onMissedChanges);
  socket.on('disconnect', onDrop);

  let skipped = 0;
  const poll = setInterval(() => {
    // socket.io does not try again by itself after the server has turned it away.
    if (!socket.active) socket.connect();
    if (socket.connected && skipped++ < POLLS_SKIPPED_WHILE_LIVE) return;
    skipped = 0;
    onMissedChanges();
  }, POLL_MS);

  return () => {
    clearInterval(poll);
    socket.off().disconnect();
  };
}
