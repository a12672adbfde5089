// Turns a route's description into its handler: sign-in, role, limits, validation, one
// transaction, and events after the commit. docs/architecture.md lists a route's fields.
import express from 'express';
import { z } from 'zod';
import { isOwner } from '#domain/crew/roster.js';
import { id } from '#domain/fields.js';
import { keepRefusal, onlyOnce, writeKeyOf } from './idempotency.js';
import { forbidden, invalid, unauthenticated } from './refusals.js';

/** Fills in what a description leaves out. Parts of a path are ids unless it says otherwise. */
export function completeRoute(route) {
  const [method, path] = route.call.split(' ');
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = names.length
    ? z.object(Object.fromEntries(names.map((name) => [name, id])))
    : undefined;
  return { method: method.toLowerCase(), path, params, status: 200, bodyLimit: '64kb', ...route };
}

function validate(schema, input) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

const admit =
  (route, { sessions, limits }) =>
  async (req, _res, next) => {
    if (route.access === 'anyone') {
      await limits.visitor(req.ip);
      return next();
    }
    req.session = await sessions.find(/^Bearer (.+)$/i.exec(req.headers.authorization)?.[1]);
    if (!req.session) {
      await limits.visitor(req.ip);
      throw unauthenticated();
    }
    await limits.member(req.session.member.id);
    if (route.access !== 'member' && !isOwner(req.session.member)) throw forbidden();
    next();
  };

function perform(route, ctx) {
  const answer = async (db) => {
    ctx.db = db;
    const reply = await route.handle(ctx);
    return { status: ctx.status, reply };
  };
  if (route.snapshot) return ctx.db.snapshot(answer);
  if (route.method === 'get' || !ctx.company || route.unlocked?.(ctx)) return answer(ctx.db);

  // A company's writes take turns, so that what one of them reads still holds when it commits.
  return ctx.db.transaction(async (db) => {
    await db.rows('select pg_advisory_xact_lock(hashtextextended($1, 0))', [ctx.company.id]);
    return onlyOnce({ ...ctx, db }, () => answer(db));
  });
}

const respond = (route, deps) => async (req, res) => {
  const changes = [];
  const ctx = {
    deps,
    db: deps.db,
    member: req.session?.member,
    company: req.session?.company,
    now: new Date().toISOString(),
    params: validate(route.params, req.params),
    query: route.query && validate(route.query, req.query),
    body: validate(route.body, req.body),
    status: route.status,
    writeKey: writeKeyOf(req),
    announce: (topic, payload = {}) => changes.push({ topic, payload }),
    req,
    res,
  };
  const { status, reply } = await perform(route, ctx).catch((error) => keepRefusal(ctx, error));
  if (!res.headersSent) res.status(status).json(reply ?? {});
  if (changes.length && status < 400) deps.live.publish(ctx.company.id, changes);
};

export function mountRoute(app, route, deps) {
  const readBody = route.body ? [express.json({ limit: route.bodyLimit })] : [];
  app[route.method](route.path, admit(route, deps), readBody, respond(route, deps));
}
