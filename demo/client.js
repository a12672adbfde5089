/** The HTTP API as the demo, the tests and the benchmarks call it. */
export function createClient(url, token) {
  /** Gives the status and the body, whatever they are. */
  async function request(call, body, headers) {
    const [method, path] = call.split(' ');
    const reply = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = reply.headers.get('Content-Type')?.includes('json');
    return { status: reply.status, body: await (isJson ? reply.json() : reply.text()) };
  }

  /** Gives the body, and throws on a refusal. */
  async function call(...args) {
    const { status, body } = await request(...args);
    if (status >= 400) throw new Error(`${args[0]} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Signs up, in or joins, and gives that person's client with their session. */
  async function enter(way, body) {
    const session = await call(`POST /auth/${way}`, body);
    return { ...session, ...createClient(url, session.token) };
  }

  return { url, request, call, enter };
}
