import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';
import { reportError } from '@/platform/report-error';
import { connectLive } from '@/realtime/live-updates';
import { createConnection } from './connection';
import { cacheStorage, openWorkspace, queueStorageOf } from './workspace';

const DEFAULTS = {
  clock: () => Date.now(),
  fetch: (...args) => fetch(...args),
  connectLive,
  retryMs: 1000,
  pauseMs: 150,
};

/**
 * All that the app does below its screens: who is signed in, and their workspace. Storage, network
 * and clock are passed in, so that the simulation runs this same code.
 */
export function createDevice(dependencies) {
  const setup = { ...DEFAULTS, ...dependencies };
  const { storage, tokenStore } = setup;
  const connection = createConnection(setup);
  const state = createStore(() => ({
    started: false,
    identity: null,
    workspace: null,
    expired: false,
  }));
  let token = null;

  const readJson = async (key) => JSON.parse(await storage.getItem(key));
  // Both are learnt again from the next answer, so a failure to store them loses nothing.
  const note = (key, value) => storage.setItem(key, JSON.stringify(value)).catch(reportError);

  connection.state.subscribe(
    ({ clockOffset }, before) =>
      clockOffset !== before.clockOffset && note('clockOffset', clockOffset),
  );

  // Bound to one token, so that a write can never go out under the next person's name.
  const sendAs = (own) => (request) =>
    connection.send({ ...request, token: own }).catch(async (error) => {
      if (error.status === 401 && own && own === token) await forget({ expired: true });
      throw error;
    });

  function learnIdentity({ path, body }) {
    if (path !== '/session' || isEqual(body, state.getState().identity)) return;
    state.setState({ identity: body });
    note('identity', body);
  }

  async function open(identity, newToken) {
    token = newToken;
    const workspace = await openWorkspace(setup, {
      connection,
      token,
      send: sendAs(token),
      member: identity.member,
      onAnswer: learnIdentity,
    });
    state.setState({ identity, workspace, expired: false });
  }

  function close(more) {
    token = null;
    state.getState().workspace?.close();
    state.setState({ identity: null, workspace: null, ...more });
  }

  /** Guest data goes. The queue stays, for when the same person signs in again. */
  async function forget(more) {
    close(more);
    await Promise.all([
      tokenStore.removeItem('token'),
      storage.removeItem('identity'),
      cacheStorage(storage).clear(),
    ]);
  }

  /** Opens on what is stored, without waiting for the server. */
  async function start() {
    const [stored, identity, clockOffset] = await Promise.all([
      tokenStore.getItem('token'),
      readJson('identity'),
      readJson('clockOffset'),
    ]);
    connection.state.setState({ clockOffset: clockOffset ?? 0 });
    if (stored && identity) await open(identity, stored);
    state.setState({ started: true });
  }

  return {
    state,
    connection,
    start,
    close,
    now: connection.now,
    newId: setup.newId,
    send: (request) => sendAs(token)(request),

    /** Sends a request that answers with a token: sign-in, sign-up, joining or a reset. */
    async enter(request) {
      const { token: granted, ...identity } = await connection.send(request);
      await cacheStorage(storage).clear();
      await storage.setItem('identity', JSON.stringify(identity));
      await tokenStore.setItem('token', granted);
      await open(identity, granted);
    },

    signOut() {
      // With no signal the token cannot be revoked, but it is gone from here and will expire.
      connection.send({ call: 'POST /auth/logout', token }).catch(reportError);
      return forget();
    },

    /** For an account that is deleted, whose unsent work can never go out. */
    async erase({ member }) {
      await forget({ expired: false });
      await queueStorageOf(storage, member).clear();
    },

    noticeOtherTab(key) {
      if (key !== 'token') return state.getState().workspace?.noticeOtherTab(key);
      close();
      return start();
    },
  };
}
