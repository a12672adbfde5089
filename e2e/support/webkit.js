// Safari's engine, driven over plain WebDriver.
import { spawn } from 'node:child_process';
import { expect } from '@playwright/test';
import { freePort, scratchFolder } from '#testing/scratch.js';

const CAPABILITIES = {
  timeouts: { implicit: 30_000, script: 60_000 },
  'webkitgtk:browserOptions': {
    args: ['--automation', '--enable-media-stream=true', '--enable-mock-capture-devices=true'],
  },
};

export async function startWebKit() {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    env: { PATH: process.env.PATH, HOME: scratchFolder() },
    stdio: 'ignore',
    // In a process group of their own, the display, the driver and the browser can be ended together.
    detached: true,
  });

  async function post(path, body = {}) {
    const reply = await fetch(`http://127.0.0.1:${port}/session${path}`, {
      method: 'POST',
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${value.message} ${JSON.stringify(body)}`);
    return value;
  }

  let session;
  await expect(async () => {
    session = await post('', { capabilities: { alwaysMatch: CAPABILITIES } });
  }).toPass({ timeout: 60_000 });
  const send = (path, body) => post(`/${session.sessionId}/${path}`, body);

  async function find(selector) {
    const value = `${selector}:not([aria-hidden="true"] *)`;
    return `element/${Object.values(await send('element', { using: 'css selector', value }))[0]}`;
  }

  return {
    go: (url) => send('url', { url }),
    run: (script, ...args) =>
      send('execute/sync', { script: `return (${script})(...arguments)`, args }),
    tap: (selector) =>
      expect(async () => send(`${await find(selector)}/click`)).toPass({ timeout: 30_000 }),
    type: async (selector, text) => send(`${await find(selector)}/value`, { text }),
    text: async (selector) => {
      await find(selector);
      const script = 'return document.querySelector(arguments[0]).textContent';
      return send('execute/sync', { script, args: [selector] });
    },
    stop: () => process.kill(-driver.pid),
  };
}
