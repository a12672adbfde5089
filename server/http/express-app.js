import path from 'node:path';
import compression from 'compression';
import express from 'express';
import staticCompressed from 'express-static-gzip';
import helmet from 'helmet';
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import { mountRoute } from './mount.js';
import { describeApi } from './openapi.js';
import { answerErrors, notFound } from './refusals.js';

const WEB_APP = path.join(import.meta.dirname, '../../web');
const PAGE_ASSETS = path.join(import.meta.dirname, 'pages/assets');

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

// The build writes a Brotli copy beside each file.
const webAppFiles = () =>
  staticCompressed(WEB_APP, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { setHeaders: describeAppFile },
  });

export function createExpressApp(routes, deps) {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', deps.settings.TRUST_PROXY);
  app.locals.routes = routes;

  app.use((_req, res, next) => {
    // Devices set their clocks by this, and know by its absence that a Wi-Fi portal answered.
    res.setHeader('Server-Time', Date.now());
    res.setHeader('Cache-Control', 'no-store');
    next();
  });

  // Writes get JSON replies, which need no browser's guards and mostly no compressing.
  const compress = compression({ level: 2, threshold: 512 });
  const [reads, writes] = partition(routes, { method: 'get' });
  for (const route of writes) mountRoute(app, route, deps, route.largeReply ? [compress] : []);
  app.use(browserGuards, compress);
  for (const route of reads) mountRoute(app, route, deps);

  app.get('/health', async (_req, res) => {
    await deps.db.checkHealth();
    res.json({ status: 'ok' });
  });
  const apiDocument = once(() => describeApi(routes));
  app.get('/openapi.json', (_req, res) => res.json(apiDocument()));

  app.get('/', (_req, res) => res.redirect('/app/'));
  app.use('/pages', express.static(PAGE_ASSETS));
  app.use('/app', webAppFiles());
  app.get(/^\/app\/[^.]*$/, (_req, res) => res.sendFile('index.html', { root: WEB_APP }));

  app.use(() => {
    throw notFound('There is no such address.');
  });
  return app.use(answerErrors(deps.log));
}
