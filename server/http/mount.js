// Turns a route's description into an Express handler. docs/architecture.md lists a route's fields.
import express from 'express';
import { z } from 'zod';
import { id } from '#domain/fields.js';
import { requireRole, runCall } from './calls.js';
import { unauthenticated } from './refusals.js';

/** Fills in what a description leaves out. Parts of a path are ids unless it says otherwise. */
export function completeRoute(route) {
  const [method, path] = route.call.split(' ');
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = names.length
    ? z.object(Object.fromEntries(names.map((name) => [name, id])))
    : undefined;
  return { method: method.toLowerCase(), path, params, status: 200, bodyLimit: '64kb', ...route };
}

export const bearerToken = (req) => /^Bearer (.+)$/i.exec(req.headers.authorization)?.[1];

// Comes before the body is read, so that a stranger cannot make the server take in a large one.
const admit = (route, deps) => async (req, _res, next) => {
  if (route.access !== 'anyone') req.session = await deps.sessions.find(bearerToken(req));
  await (req.session ? deps.limits.member(req.session.member.id) : deps.limits.visitor(req.ip));
  if (req.session) requireRole(route, req.session);
  else if (route.access !== 'anyone') throw unauthenticated();
  next();
};

function readBody({ rawBody, body, bodyLimit: limit }) {
  if (rawBody) return [express.raw({ limit, type: () => true })];
  return body ? [express.json({ limit })] : [];
}

const respond = (route, deps) => async (req, res) => {
  const call = {
    route,
    session: req.session,
    path: req.path,
    key: req.headers['idempotency-key'],
    params: req.params,
    query: route.query && req.query,
    body: req.body,
    req,
    res,
  };
  const { status, reply, publish } = await runCall(call, deps);
  if (!res.headersSent) res.status(status).json(reply);
  publish?.();
};

export const mountRoute = (app, route, deps, middleware = []) =>
  app[route.method](
    route.path,
    middleware,
    admit(route, deps),
    readBody(route),
    respond(route, deps),
  );
