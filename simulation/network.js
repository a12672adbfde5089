import { setTimeout as sleep } from 'node:timers/promises';
import omit from 'lodash/omit.js';
import { isWrite, noSignal } from '#testing/device.js';

/** Takes away all by which a server knows a repeat. */
function anonymous(request) {
  const { id, writes, ...fields } = JSON.parse(request.body ?? '{}');
  const unmarked = writes?.map((write) => omit(write, 'key', 'body.id'));
  const body = request.body && JSON.stringify({ ...fields, writes: unmarked });
  return { ...request, body, headers: omit(request.headers, 'Idempotency-Key') };
}

/** Spreads requests over the servers, and loses, delays and repeats them until it is calmed. */
export function createNetwork({ urls, idempotency, note }) {
  const strays = [];
  let calm = false;

  const fetchWith = (random) => async (url, request) => {
    const happens = (fault, odds) => !calm && random.chance(odds) && note(fault);
    async function deliver(signal) {
      const { pathname, search } = new URL(url);
      const reply = await fetch(random.pick(urls) + pathname + search, {
        ...(idempotency ? request : anonymous(request)),
        signal,
      });
      return new Response(await reply.text(), reply);
    }

    if (isWrite(url, request) && happens('repeated requests', 0.2))
      strays.push(
        sleep(random.upTo(random.pick([2, 1000])))
          .then(deliver)
          .catch(() => {}),
      );
    if (happens('lost requests', 0.04)) return noSignal();
    if (happens('delayed requests', 0.05)) await sleep(random.upTo(100));
    const reply = await deliver(request.signal);
    if (happens('delayed replies', 0.05)) await sleep(random.upTo(100));
    return happens('lost replies', 0.04) ? noSignal() : reply;
  };

  return {
    fetchWith,
    calm() {
      calm = true;
      return Promise.all(strays);
    },
  };
}
