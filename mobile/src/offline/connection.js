import { createStore } from 'zustand/vanilla';

const TIMEOUT_MS = 10_000;

/** The server's refusal, or with the code "offline" its silence. */
export class RequestError extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }

  /** Whether asking again would only get the same answer. */
  get isFinal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

const silence = () =>
  new RequestError(0, {
    code: 'offline',
    message: 'The server cannot be reached. Check your connection and try again.',
  });

/** The one HTTP client. It learns from each answer whether the server is there, and its time. */
export function createConnection({ serverUrl, fetch, clock }) {
  const state = createStore(() => ({ reachable: true, clockOffset: 0 }));

  function setClock(serverTime, askedAt) {
    const roundTrip = clock() - askedAt;
    const clockOffset = Math.round(serverTime - askedAt - roundTrip / 2);
    // A slow answer says little about the time, and a small drift is not worth storing.
    const drift = Math.abs(clockOffset - state.getState().clockOffset);
    if (drift > Math.abs(roundTrip) + 1000) state.setState({ clockOffset });
  }

  async function exchange({ call, body, upload, token, key, bytes }, signal) {
    const [method, path] = call.split(' ');
    const askedAt = clock();
    const reply = await fetch(serverUrl + path, {
      method,
      signal,
      body: upload ?? JSON.stringify(body),
      headers: {
        Accept: 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(upload && { 'Content-Type': 'application/octet-stream' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(key && { 'Idempotency-Key': key }),
      },
    });
    // A Wi-Fi sign-in page or a proxy can answer with any status, but not with this header.
    const serverTime = Number(reply.headers.get('Server-Time'));
    if (!serverTime) throw silence();
    setClock(serverTime, askedAt);
    const content =
      bytes && reply.ok ? new Uint8Array(await reply.arrayBuffer()) : await reply.json();
    return { status: reply.status, content };
  }

  async function send({ timeout = TIMEOUT_MS, ...request }) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    const answer = await exchange(request, deadline.signal).catch(() => null);
    clearTimeout(timer);

    state.setState({ reachable: answer !== null && answer.status < 500 });
    if (!answer) throw silence();
    if (answer.status >= 400) throw new RequestError(answer.status, answer.content);
    return answer.content;
  }

  return { state, send, now: () => new Date(clock() + state.getState().clockOffset).toISOString() };
}
