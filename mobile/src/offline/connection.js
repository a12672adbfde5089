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

/**
 * @typedef {object} Request
 * @property {string} call Such as `POST /boats`.
 * @property {object} [body]
 * @property {Uint8Array | string} [upload] A file, in place of a JSON body.
 * @property {boolean} [bytes] Whether the reply is a file.
 * @property {string} [key] Its Idempotency-Key.
 * @property {number} [timeout]
 */

/** The one HTTP client. It learns from each answer whether the server is there, and its time. */
export function createConnection({ fetch, clock, onServerTime }) {
  const state = createStore(() => ({ reachable: true }));

  async function exchange({ serverUrl, call, body, upload, token, key, bytes }, signal) {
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
    onServerTime(serverTime, askedAt);
    const content =
      bytes && reply.ok ? new Uint8Array(await reply.arrayBuffer()) : await reply.json();
    return { status: reply.status, content };
  }

  async function answerTo({ timeout = TIMEOUT_MS, ...request }) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    const answer = await exchange(request, deadline.signal).catch(() => null);
    clearTimeout(timer);
    return answer;
  }

  const isHealthy = async ({ serverUrl }) =>
    (await answerTo({ serverUrl, call: 'GET /health' }))?.status === 200;

  /** @param {Request & {serverUrl: string, token?: string}} request */
  async function send(request) {
    const answer = await answerTo(request);
    const fromHealthyServer = answer?.status === 500 && (await isHealthy(request));
    state.setState({ reachable: answer?.status < 500 || fromHealthyServer });
    if (!answer) throw silence();
    if (answer.status < 400) return answer.content;
    throw new RequestError(answer.status, {
      ...answer.content,
      ...(fromHealthyServer && { fromHealthyServer }),
    });
  }

  return { state, send };
}
