import throttle from 'lodash/throttle.js';
import uniqBy from 'lodash/uniqBy.js';
import { reportError } from '@/platform/report-error';
import { POLL_MS } from '@/realtime/live-updates';
import { overlaid } from './overlaid';
import { cacheStorage, queueStorage } from './prefixed-storage';
import { createReadCache } from './read-cache';
import { withRetryKeys } from './retry-keys';
import { createSequence } from './sequence';
import { createWriteQueue } from './write-queue';

// Longer than this, and a queue of guests is better served by "Pending".
const ANSWER_WAIT_MS = 2000;

const LOST_IN_RESTORE = {
  code: 'server_restored',
  message: 'The server was put back to a backup from before this was saved.',
};

/** One signed-in person's cache, queue and live updates, and what makes them act on each other. */
export async function openWorkspace(setup, { connection, send, token, member, onAnswer }) {
  const { storage, serverUrl, policy, writeKinds, connectLive, retryMs } = setup;
  const shared = { ...setup, send, sequence: createSequence(setup.clock) };
  const writeStorage = queueStorage(storage, member);
  const writes = () => queue.state.getState().writes;
  let closed = false;

  const cache = createReadCache({
    ...shared,
    companyId: member.companyId,
    storage: cacheStorage(storage),
    writesSent: () => queue.whenSent(),
    onStored(answer) {
      if (closed) return;
      onAnswer(answer);
      updateAlwaysCached();
      const isDone = (write) =>
        write.refusal
          ? writeKinds.isSaved(write, answer.body)
          : write.state === 'accepted' && cache.hasCaughtUp(write);
      const done = writes().filter(isDone);
      // A failure shows in the connection notice, and the next answer tries again.
      if (done.length) queue.remove(...done.map(({ id }) => id)).catch(reportError);
    },
    async onRestore(outdated) {
      await queue.reopen(await policy.findLost(outdated, send), LOST_IN_RESTORE);
      queue.flush();
    },
  });
  const queue = createWriteQueue({
    ...shared,
    storage: writeStorage,
    makeRoom: cache.giveWay,
    onAdded: () => updateAlwaysCached(),
    onAnswers(answered) {
      const changes = answered.flatMap((write) => write.changes);
      cache.refresh(uniqBy(changes, ({ topic, departureId }) => topic + departureId));
    },
  });

  const bodyOf = (read) => cache.answerTo(read)?.body;
  const updateAlwaysCached = () =>
    closed || cache.keep(policy.alwaysCached({ member, writes: writes(), bodyOf }));

  function catchUp() {
    queue.endRests();
    queue.flush();
    return cache.refreshAll();
  }

  // A weak signal comes and goes with every few requests, so mostly only what failed is asked again.
  const catchUpRarely = throttle(catchUp, POLL_MS, { trailing: false });
  function resume() {
    catchUpRarely();
    queue.flush();
    cache.retryFailed();
  }

  // Its answer, or its silence, sets `reachable`, and a 401 signs the person out.
  const probe = () => send({ call: 'GET /session' }).catch(reportError);

  await Promise.all([cache.load().catch(reportError), queue.load().catch(reportError)]);
  updateAlwaysCached();

  const probing = setInterval(() => connection.state.getState().reachable || probe(), 3 * retryMs);
  const endings = [
    () => clearInterval(probing),
    catchUpRarely.cancel,
    connection.state.subscribe((now, before) => now.reachable && !before.reachable && resume()),
    queue.stop,
    cache.stop,
  ];

  function connect() {
    if (closed) return;
    catchUp();
    endings.push(
      connectLive({
        serverUrl,
        token,
        onChange: (change) => cache.refresh([change]),
        onMissedChanges: catchUp,
        onDrop: probe,
      }),
    );
  }
  // What is stored is drawn first, since asking the server takes a slow phone's time too.
  if (cache.answers().length) setup.afterFirstScreen(connect);
  else connect();

  return {
    cache,
    queue,
    catchUp,

    /** What a screen would show for a read just now, if it is cached. */
    view(read) {
      const answer = cache.answerTo(read);
      return answer && overlaid(read, answer, writes());
    },

    /** Sends a change that needs a connection. Trying it again after a lost reply is safe. */
    sendChange: withRetryKeys(send, setup),

    /** Queues a write, and gives it once the server has answered or is plainly not about to. */
    async submit(draft, replacesId) {
      const id = await queue.add(draft, replacesId);
      queue.flush();
      return new Promise((resolve) => {
        const check = () =>
          (queue.find(id)?.state !== 'waiting' || !connection.state.getState().reachable) &&
          finish();
        const watching = [queue.state.subscribe(check), connection.state.subscribe(check)];
        const timer = setTimeout(finish, ANSWER_WAIT_MS);
        function finish() {
          clearTimeout(timer);
          watching.forEach((stop) => stop());
          resolve(queue.find(id) ?? { id, state: 'accepted' });
        }
        check();
      });
    },

    noticeOtherTab: (key) => writeStorage.holds(key) && queue.load().then(updateAlwaysCached),

    close() {
      closed = true;
      endings.forEach((end) => end());
    },
  };
}
