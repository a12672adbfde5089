// Turns a route's description into an Express handler. docs/architecture.md lists a route's fields.
import express from 'express';
import { z } from 'zod';
import { id } from '#domain/fields.js';
import { requireRole, runCall, tryShortcut } from './calls.js';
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

function requireAccess(route, session) {
  if (session) requireRole(route, session);
  else if (route.access !== 'anyone') throw unauthenticated();
  return session;
}

function sessionOf(req, route, { sessions }) {
  if (route.access === 'anyone') return;
  const token = bearerToken(req);
  return (route.shortcut && sessions.recall(token)) || sessions.find(token);
}

// Comes before the body is read, so that a stranger cannot make the server take in a large one.
const admit = (route, deps) => async (req, _res, next) => {
  const session = await sessionOf(req, route, deps);
  await (session ? deps.limits.member(session.member.id) : deps.limits.visitor(req.ip));
  req.session = requireAccess(route, session);
  next();
};

function readBody({ rawBody, body, bodyLimit: limit }) {
  if (rawBody) return [express.raw({ limit, type: () => true })];
  return body ? [express.json({ limit })] : [];
}

async function run(call, deps) {
  if (!call.route.shortcut) return runCall(call, deps);
  const result = await tryShortcut(call, deps);
  if (result) return result;
  const session = requireAccess(call.route, await deps.sessions.find(bearerToken(call.req)));
  return runCall({ ...call, session }, deps);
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
  const { status, reply, publish } = await run(call, deps);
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
