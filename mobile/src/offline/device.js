import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';
import { learnZone } from '#domain/zones.js';
import { reportError } from '@/platform/report-error';
import { connectLive } from '@/realtime/live-updates';
import { createConnection } from './connection';
import { createEndedSessions } from './ended-sessions';
import { cacheStorage } from './prefixed-storage';
import { isFromBefore } from './read-batches';
import { createServerClock } from './server-clock';
import { openWorkspace } from './workspace';

const DEFAULTS = {
  clock: () => Date.now(),
  uptime: () => performance.now(),
  fetch: (...args) => fetch(...args),
  connectLive,
  afterFirstScreen: (work) => work(),
  retryMs: 1000,
  pauseMs: 150,
};

/**
 * All that the app does below its screens: who is signed in, and their workspace. Storage, network
 * and clock are passed in, so that the simulation runs this same code.
 */
export function createDevice(dependencies) {
  const serverClock = createServerClock({ ...DEFAULTS, ...dependencies });
  let setup = { ...DEFAULTS, ...dependencies, now: serverClock.now };
  const connection = createConnection({ ...setup, onServerTime: serverClock.learn });
  const state = createStore(() => ({
    started: false,
    serverUrl: null,
    identity: null,
    workspace: null,
    endedSessions: null,
    expired: false,
  }));
  const ended = () => state.getState().endedSessions;
  let token = null;
  let keychainFailed = false;

  // What is stored this way can be learnt again, so a failure to read or store it stops nothing.
  const recall = (key) => setup.storage.getItem(key).then(JSON.parse).catch(reportError);
  const note = (key, value) => setup.storage.setItem(key, JSON.stringify(value)).catch(reportError);

  serverClock.state.subscribe(({ offset, readAt }, before) => {
    if (offset !== before.offset) note('clockOffset', offset);
    if (readAt !== before.readAt) note('clockReadAt', readAt);
  });

  // Bound to one token and its server, so that nothing can go out under the next person's name.
  const senderTo =
    ({ serverUrl }) =>
    (own) =>
    (request) =>
      connection.send({ ...request, serverUrl, token: own }).catch(async (error) => {
        if (error.status === 401 && own && own === token) await turnedAway();
        throw error;
      });

  function learnIdentity({ path, body }) {
    if (path !== '/session' || isEqual(body, state.getState().identity)) return;
    learnZone(body.company);
    state.setState({ identity: body });
    note('identity', body);
  }

  async function open(identity, newToken) {
    learnZone(identity.company);
    const workspace = await openWorkspace(setup, {
      connection,
      token: newToken,
      send: senderTo(setup)(newToken),
      member: identity.member,
      onAnswer: learnIdentity,
    });
    state.getState().workspace?.close();
    token = newToken;
    state.setState({ identity, workspace, expired: false });
  }

  function closeWorkspace() {
    token = null;
    state.getState().workspace?.close();
    state.setState({ identity: null, workspace: null, expired: false });
  }

  const forgetSignIn = ({ storage, tokenStore } = setup) =>
    Promise.all([
      tokenStore.removeItem('token').catch(reportError),
      storage.removeItem('identity'),
    ]);

  const wipeCache = ({ storage } = setup) =>
    Promise.all([cacheStorage(storage).clear(), storage.removeItem('cacheKeptFor')]);

  async function signOut() {
    const signIn = [state.getState().identity, token];
    closeWorkspace();
    await wipeCache();
    const session = await ended().add(...signIn);
    await forgetSignIn();
    ended().tryToFinish(session);
  }

  async function turnedAway(place = setup) {
    const { identity, workspace } = state.getState();
    const cached = workspace.cache.answers();
    const signIn = [identity, token];
    closeWorkspace();
    const session = await ended().add(...signIn);
    await forgetSignIn();
    const { outcome, restoredAt } = (await ended().tryToFinish(session)) ?? {};
    if (token) return;
    state.setState({ expired: !outcome || outcome === 'signed_out' });
    // If a restore ended the sign-in, this cache may hold the only copy of the bookings that it lost.
    if (outcome === 'signed_out' && cached.some(isFromBefore(restoredAt)))
      await note('cacheKeptFor', identity.member.id);
    else await wipeCache(place);
  }

  function close() {
    closeWorkspace();
    ended()?.stop();
  }

  /**
   * Opens on what is stored, without waiting for the server.
   * @param {{serverUrl: string | null, storage: object, tokenStore: object}} [place]
   */
  async function start(place) {
    close();
    setup = { ...setup, ...place };
    const endedSessions = createEndedSessions(setup, {
      sendAs: senderTo(setup),
      isSignedIn: ({ id }) => state.getState().identity?.member.id === id,
    });
    state.setState({ serverUrl: setup.serverUrl, endedSessions });

    const [stored, noted, offset, readAt, cacheKeptFor] = await Promise.all([
      setup.tokenStore.getItem('token').catch(reportError),
      ...['identity', 'clockOffset', 'clockReadAt', 'cacheKeptFor'].map(recall),
    ]);
    keychainFailed = stored === undefined;
    serverClock.state.setState({ offset: Number(offset) || 0, readAt: readAt ?? 0 });
    const identity = noted?.member ? noted : (await recall('cache:/session'))?.body;
    if (stored && identity) await open(identity, stored).catch(reportError);
    else if (!keychainFailed && !cacheKeptFor) await wipeCache().catch(reportError);
    await endedSessions.load().catch(reportError);
    state.setState({ started: true });
  }

  return {
    state,
    connection,
    start,
    close,
    signOut,
    now: serverClock.now,
    newId: setup.newId,
    send: (request) => senderTo(setup)(token)(request),

    /** Sends a request that answers with a token: sign-in, sign-up, joining or a reset. */
    async enter(request) {
      const place = setup;
      const { token: granted, ...identity } = await senderTo(place)(null)(request);
      await ended().makeWayFor(identity.member);
      if (place.serverUrl !== setup.serverUrl) return;
      if ((await recall('cacheKeptFor')) !== identity.member.id) await wipeCache();
      await place.storage.setItem('identity', JSON.stringify(identity));
      await place.tokenStore.setItem('token', granted).catch(reportError);
      await open(identity, granted);
    },

    /** For an account that is deleted, whose unsent work can never go out. */
    async erase(identity) {
      closeWorkspace();
      await Promise.all([forgetSignIn(), wipeCache()]);
      await ended().dismiss(identity);
    },

    /** A keychain that was locked at the start may be open by now. */
    wakeUp: () => (keychainFailed && !token ? start() : state.getState().workspace?.catchUp()),

    noticeOtherTab: (key) =>
      key === 'token' ? start() : state.getState().workspace?.noticeOtherTab(key),
  };
}
