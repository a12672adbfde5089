import path from 'node:path';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import { mountRoute } from './mount.js';
import { describeApi } from './openapi.js';
import { answerErrors, notFound, Refusal } from './refusals.js';

const WEB_APP = path.join(import.meta.dirname, '../../web');
const PAGE_ASSETS = path.join(import.meta.dirname, '../pages/assets');

const browserGuards = helmet({
  contentSecurityPolicy: {
    directives: {
      // The QR decoder is WebAssembly, and a jetty's own network has no HTTPS to upgrade to.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      upgradeInsecureRequests: null,
    },
  },
});

function describeAppFile(res, file) {
  // So that the bare address, which people type, also opens with no signal.
  res.setHeader('Service-Worker-Allowed', '/');
  const hashed = /[0-9a-f]{32}/.test(path.basename(file));
  res.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

export function createExpressApp(routes, deps) {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', deps.settings.TRUST_PROXY);

  app.use((_req, res, next) => {
    // Devices set their clocks by this, and know by its absence that a Wi-Fi portal answered.
    res.setHeader('Server-Time', Date.now());
    res.setHeader('Cache-Control', 'no-store');
    next();
  });

  // Writes get short JSON replies, which need neither compressing nor a browser's guards.
  const [reads, writes] = partition(routes, { method: 'get' });
  for (const route of writes) mountRoute(app, route, deps);
  app.use(browserGuards, compression({ level: 2 }));
  for (const route of reads) mountRoute(app, route, deps);

  app.get('/health', async (_req, res) => {
    await deps.db.run('select 1').catch(() => {
      throw new Refusal(503, 'unavailable', 'The database does not answer.');
    });
    res.json({ status: 'ok' });
  });
  const apiDocument = once(() => describeApi(routes));
  app.get('/openapi.json', (_req, res) => res.json(apiDocument()));

  app.get('/', (_req, res) => res.redirect('/app/'));
  app.use('/pages', express.static(PAGE_ASSETS));
  app.use('/app', express.static(WEB_APP, { setHeaders: describeAppFile }));
  app.get(/^\/app\/[^.]*$/, (_req, res) => res.sendFile('index.html', { root: WEB_APP }));

  app.use(() => {
    throw notFound('There is no such address.');
  });
  return app.use(answerErrors(deps.log));
}
