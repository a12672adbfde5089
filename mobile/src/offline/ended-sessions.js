import chunk from 'lodash/chunk.js';
import { createStore } from 'zustand/vanilla';
import { reportError } from '@/platform/report-error';
import { prefixedStorage, queueStorage } from './prefixed-storage';
import { createSequence } from './sequence';
import { createWriteQueue, FAULTS_ALLOWED } from './write-queue';

const WRITES_IN_A_HANDOVER = 50;

/**
 * @typedef {object} EndedSession
 * @property {string} id
 * @property {{id: string, companyId: string, name: string}} member
 * @property {object} company
 * @property {'handed_over' | 'too_late' | 'company_deleted' | 'refused'} [outcome] Set once the
 *   server has answered, if there is something to tell whoever holds the device.
 * @property {string[]} [work] The writes that the outcome is about, in words.
 */

const tokenKey = ({ id }) => `token-${id}`;

/** Each write takes in its later edits, so that an Owner is asked only about the result. */
function latestDrafts(writes, writeKinds) {
  const absorbed = new Set();
  return writes.flatMap((write, index) => {
    if (absorbed.has(write.id)) return [];
    const revision = writeKinds.revised(write, writes.slice(index + 1));
    if (!revision) return write;
    revision.absorbed.forEach((id) => absorbed.add(id));
    return revision.args ? { ...write, args: revision.args } : [];
  });
}

/**
 * Sign-ins that are over on this device, but whose business with the server is not. Each keeps its
 * token aside until the server answers: it then sends its queue and signs out, or, if the token is
 * refused, learns why and hands its work over.
 */
export function createEndedSessions(setup, { sendAs, isSignedIn }) {
  const { storage, tokenStore, writeKinds, newId, retryMs } = setup;
  const rows = prefixedStorage(storage, 'ended:');
  const state = createStore(() => ({ sessions: [] }));
  const list = () => state.getState().sessions;
  const others = ({ id }) => list().filter((session) => session.id !== id);
  let stopped = false;
  let retry;

  async function save(session) {
    state.setState({ sessions: [...others(session), session] });
    await rows.put(session.id, JSON.stringify(session)).catch(reportError);
  }

  // The keychain can fail, and the token then still serves until the app is closed.
  const tokens = new Map();
  const forgetToken = (session) => tokenStore.removeItem(tokenKey(session)).catch(reportError);

  async function drop(session) {
    state.setState({ sessions: others(session) });
    await Promise.all([forgetToken(session), rows.remove(session.id)]);
  }

  const unsaved = (queue) => queue.state.getState().writes.filter((w) => w.state !== 'accepted');

  // Signing out gives back the device's held seats, so it must come after the bookings made on them.
  async function signOut(send, queue) {
    await send({ call: 'GET /session' });
    for (let tries = 0; !(await queue.flush()); tries++)
      if (tries > FAULTS_ALLOWED) throw new Error('The queue could not be sent.');
    await send({ call: 'POST /auth/logout' });
    return { outcome: unsaved(queue).length ? 'refused' : 'signed_out' };
  }

  async function handOver(send, queue, { member, company }) {
    const offer = (writes) =>
      send({
        call: 'POST /handovers',
        body: { companyId: member.companyId, memberId: member.id, writes },
      });
    const result = await offer([]);
    if (result.outcome !== 'handed_over') return result;
    const writes = latestDrafts(unsaved(queue), writeKinds).map((write) => ({
      ...writeKinds.request(write),
      key: write.key,
      description: [...writeKinds.described(write, company)].slice(0, 150).join(''),
    }));
    try {
      for (const some of chunk(writes, WRITES_IN_A_HANDOVER)) await offer(some);
      return result;
    } catch (error) {
      if (error.isFinal) return { outcome: 'too_late' };
      throw error;
    }
  }

  async function finish(session) {
    const { id, member, company } = session;
    const send = sendAs(tokens.get(id) ?? (await tokenStore.getItem(tokenKey(session))));
    const queue = createWriteQueue({
      ...setup,
      send,
      storage: queueStorage(storage, member),
      sequence: createSequence(setup.clock),
    });
    try {
      // A member who has signed in again sends their queue from their own workspace.
      if (!isSignedIn(member)) await queue.load();
      const result = await signOut(send, queue).catch((error) => {
        if (error.status !== 401) throw error;
        return handOver(send, queue, session);
      });
      const accepted = queue.state.getState().writes.filter((write) => write.state === 'accepted');
      await queue.remove(...accepted.map((write) => write.id));

      const { outcome } = result;
      const work = unsaved(queue).map((write) => writeKinds.described(write, company));
      if (outcome === 'signed_out' || !list().includes(session)) await drop(session);
      else await save({ ...session, outcome, work }).then(() => forgetToken(session));
      return result;
    } finally {
      queue.stop();
    }
  }

  const underWay = new Map();
  /** Gives the server's answer, or nothing if it must be tried again later. */
  function tryToFinish(session) {
    if (underWay.has(session.id)) return underWay.get(session.id);
    const attempt = finish(session)
      .catch((error) => {
        reportError(error);
        clearTimeout(retry);
        if (!stopped) retry = setTimeout(finishAll, 3 * retryMs);
      })
      .finally(() => underWay.delete(session.id));
    underWay.set(session.id, attempt);
    return attempt;
  }

  const finishAll = () => Promise.all(list().map((each) => each.outcome || tryToFinish(each)));
  const dropWhere = (wanted) => Promise.all(list().filter(wanted).map(drop));

  return {
    state,
    tryToFinish,

    async load() {
      for (const [id, json] of await rows.readAll()) {
        try {
          state.setState({ sessions: [...list(), JSON.parse(json)] });
        } catch {
          await drop({ id });
        }
      }
      finishAll();
    },

    async add({ member: { id, companyId, name }, company }, token) {
      const session = { id: newId(), member: { id, companyId, name }, company };
      tokens.set(session.id, token);
      await tokenStore.setItem(tokenKey(session), token).catch(reportError);
      await save(session);
      return session;
    },

    /** Before a member's workspace opens, which takes their queue over. */
    async makeWayFor({ id }) {
      await finishAll();
      await dropWhere(({ member, outcome }) => member.id === id && outcome);
    },

    /** Work that a member could still put right stays for their next sign-in. The rest goes. */
    async dismiss({ member, outcome }) {
      await dropWhere((session) => session.member.id === member.id);
      if (outcome !== 'refused') await queueStorage(storage, member).clear();
    },

    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
