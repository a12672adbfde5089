// Well-formed requests for any route, made from its schemas. Where the guess would be wrong, a
// schema's `meta` says better: an `example`, the `table` of an id, or the optional fields that an
// object `needs` in order to mean anything.
import snakeCase from 'lodash/snakeCase.js';
import { z } from 'zod';

const TABLES = {
  activitys: 'activities',
  split_bookings: 'bookings',
  default_boats: 'boats',
  replacements: 'boats',
  captains: 'members',
  deckhands: 'members',
  message_logs: 'messages',
};

const ALSO_NEEDED = { 'POST /checkins': 'bookingId', 'POST /dated-items': 'boatId' };
const FILE = 'Date,Time,Activity,Name,Guests\n2040-06-01,09:30,Sample,Sample,2\n';

/** Gives `{ params, query, body }` with ids from `rows`, and whether any was used. */
export function sampleRequest(route, rows) {
  const resource = route.path.split('/')[1];
  let namesRecords = false;

  function sampleId({ table }, name) {
    namesRecords = true;
    const guess = table ?? snakeCase(/^ids?$/.test(name) ? resource : name.replace(/Ids?$/, 's'));
    const found = rows[TABLES[guess] ?? guess];
    if (!found) throw new Error(`Give "${name}" of ${route.call} a table in its meta.`);
    return found[name === 'deckhandIds' ? 1 : 0].id;
  }

  function sample(given, name) {
    const schema = { ...(given.anyOf ?? given.oneOf)?.[0], ...given };
    const { type, format } = schema;
    const stated = schema.example ?? schema.const ?? schema.enum?.[0];
    if (stated !== undefined) return stated;
    if (format === 'date') return '2040-06-01';
    if (format === 'date-time') return '2040-06-01T09:30:00Z';
    if (format === 'uuid') return sampleId(schema, name);
    if (type === 'array') return Array(schema.minItems || 1).fill(sample(schema.items, name));
    if (type !== 'object')
      return { string: 'sample text', boolean: true, integer: schema.minimum }[type];
    const needed = [schema.required, schema.needs, ALSO_NEEDED[route.call]].flat();
    const names = Object.keys(schema.properties ?? {}).filter((key) => needed.includes(key));
    return Object.fromEntries(names.map((key) => [key, sample(schema.properties[key], key)]));
  }

  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const request = Object.fromEntries(
    parts.map((part) => [part, sample(z.toJSONSchema(route[part], { io: 'input' }))]),
  );
  return { ...(route.rawBody && { body: FILE }), ...request, namesRecords };
}

export function callOf(route, { params, query }) {
  const call = route.call.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return `${call}?${new URLSearchParams(query)}`;
}

export const send = (client, route, request) =>
  client.request(callOf(route, request), request.body);
