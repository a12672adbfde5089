import { io } from 'socket.io-client';

/** A connected socket that keeps its events as `[name, payload]` in `heard`. */
export function listen({ url, token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  socket.heard = [];
  socket.onAny((...event) => socket.heard.push(event));
  return new Promise((resolve, reject) =>
    socket.on('connect', () => resolve(socket)).on('connect_error', reject),
  );
}
