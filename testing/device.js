// The app's own queue, cache and scanner, with no screen. Needs the `@/` alias.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import { createDevice } from '@/offline/device';
import * as departures from '@/services/departures';
import { createScanner } from '@/services/scanner';
import { cachePolicy } from '@/services/cache-policy';
import { writeKinds } from '@/writes';
import { PASSWORD } from './company.js';

export const requestOf = writeKinds.request;

export const never = () => new Promise(() => {});

/** A network on which no request is ever answered. */
export const hang = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

export const noSignal = () => Promise.reject(new TypeError('Network request failed'));

/** The calls that a device's request makes, alone or as a batch, such as `GET /boats`. */
export function callsIn(url, { method, body }) {
  const { pathname } = new URL(url);
  if (pathname === '/read-batches') return JSON.parse(body).reads.map(({ path }) => `GET ${path}`);
  if (pathname === '/write-batches') return JSON.parse(body).writes.map(({ call }) => call);
  return [`${method} ${pathname}`];
}

export const isWrite = (url, request) => !callsIn(url, request)[0].startsWith('GET');

export async function until(condition, what, seconds = 30) {
  for (const deadline = Date.now() + seconds * 1000; !(await condition()); await sleep(5))
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
}

/**
 * A signed-in device. `fetch`, `skew` and `quota` can be changed as it runs. `rows` is its storage,
 * which holds `quota` characters and alone outlives a `restart`.
 */
export async function openDevice({ url, token, ...person }, { rows, ...setup } = {}) {
  let life;
  const self = {
    rows:
      rows ??
      new Map([
        ['token', token],
        ['identity', JSON.stringify(pick(person, 'member', 'company', 'server', 'deviceId'))],
      ]),
    fetch: setup.fetch ?? fetch,
    skew: 0,
    quota: setup.quota ?? Infinity,

    workspace: () => self.device.state.getState().workspace,
    writes: () => self.workspace().queue.state.getState().writes,
    manifest: (trip) => self.workspace().view(departures.manifest(trip.id)),
    enqueue: (draft, id) => self.workspace().queue.add(draft, id),

    signIn: ({ member }) =>
      self.device.enter({
        call: 'POST /auth/login',
        body: { email: member.email, password: PASSWORD },
      }),

    edit: (booking, edits) => self.enqueue({ kind: 'editBooking', args: { booking, edits } }),

    /** Queues a booking, and gives its id. */
    async book(departure, partySize, guestName = 'Walk-up') {
      const parts = [{ id: randomUUID(), boatId: departure.boats[0].boatId, partySize }];
      await self.enqueue({
        kind: 'book',
        args: {
          departure: pick(departure, 'id', 'activityName', 'date', 'time'),
          guest: { guestName, partySize },
          parts,
          createdAt: self.device.now(),
        },
      });
      return parts[0].id;
    },

    /** Whether the device has a current answer to all that it keeps. */
    isFresh() {
      const { client, optionsFor, alwaysCached: kept } = self.workspace().cache;
      return kept()
        .map((read) => client.getQueryState(optionsFor(read).queryKey))
        .every((state) => state?.data && !state.isInvalidated);
    },

    /** Waits until only refusals are left in the queue, and the cache is whole and fresh. */
    async settle() {
      await self.workspace().catchUp();
      await until(
        () => self.writes().every((write) => write.refusal) && self.isFresh(),
        'the queue is empty',
      );
    },

    /** As a crash does: whatever was under way never goes on. */
    stop() {
      life = undefined;
      self.device?.close();
    },

    async restart() {
      self.stop();
      const own = (life = {});
      const alive =
        (work) =>
        async (...args) => {
          if (life !== own) return never();
          const result = await work(...args);
          return life === own ? result : never();
        };
      const storage = {
        getItem: alive((key) => self.rows.get(key) ?? null),
        setItem: alive((key, value) => {
          const used = () => sumBy([...new Map(self.rows).set(key, value).values()], 'length');
          if (self.quota < Infinity && used() > self.quota) throw new Error('Disk full');
          self.rows.set(key, value);
        }),
        removeItem: alive((key) => self.rows.delete(key)),
        getAllKeys: alive(() => [...self.rows.keys()]),
        multiGet: alive((keys) => keys.map((key) => [key, self.rows.get(key)])),
      };
      self.device = createDevice({
        serverUrl: url,
        storage,
        tokenStore: storage,
        newId: randomUUID,
        policy: cachePolicy,
        writeKinds,
        clock: () => Date.now() + self.skew,
        ...setup,
        fetch: alive((...args) => self.fetch(...args)),
      });
      self.scanner = createScanner(self.device);
      await self.device.start();
    },
  };
  await self.restart();
  return self;
}
