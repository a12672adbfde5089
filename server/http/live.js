import { createAdapter } from '@socket.io/postgres-adapter';
import throttle from 'lodash/throttle.js';
import { Server } from 'socket.io';

// Each message between servers is a commit of its own, so changes travel in batches.
const RELAY_MS = 25;

/** The adapter never gives back a connection that PostgreSQL has dropped. */
const lendTo = (pool) => ({
  query: (...args) => pool.query(...args),
  async connect() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  },
});

/** Tells a company's devices what has changed. Events carry ids and no guest data. */
export function createLive({ db, sessions, settings, log }) {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 4096 });
  const complain = (err) => log.warn({ err }, 'Live updates were interrupted');
  const shared = Boolean(settings.DATABASE_URL);
  if (shared) io.adapter(createAdapter(lendTo(db.pool), { errorHandler: complain }));

  const sessionOf = (socket) => sessions.find(socket.handshake.auth.token);

  io.use((socket, next) =>
    sessionOf(socket).then(
      (session) => {
        socket.data.companyId = session?.company.id;
        next(session ? undefined : new Error('unauthenticated'));
      },
      () => next(new Error('server_error')),
    ),
  );
  io.on('connection', (socket) => socket.join(socket.data.companyId));

  async function dropSignedOut(companyId) {
    for (const socket of await io.local.in(companyId).fetchSockets()) {
      if (!(await sessionOf(socket))) socket.disconnect(true);
    }
  }

  function deliver({ companyId, changes }) {
    if (!io.sockets.adapter.rooms.has(companyId)) return;
    for (const { topic, payload } of changes) {
      if (topic === 'access') dropSignedOut(companyId).catch(complain);
      else io.local.to(companyId).emit(`${topic}:changed`, payload);
    }
  }

  const outbox = [];
  const relay = throttle(() => io.serverSideEmit('changes', outbox.splice(0)), RELAY_MS);
  io.on('changes', (batch) => batch.forEach(deliver));

  return {
    attach: (httpServer) => io.attach(httpServer),
    /** The topic "access" reaches no device: it closes the sockets whose sign-in has ended. */
    publish(companyId, changes) {
      deliver({ companyId, changes });
      if (!shared) return;
      outbox.push({ companyId, changes });
      relay();
    },
    close() {
      relay.flush();
      return io.close();
    },
  };
}
