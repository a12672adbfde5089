// Well-formed requests for any route, made from its schemas.
import { z } from 'zod';

const TABLE_OF_FIELD = {
  activity: 'activities',
  boat: 'boats',
  defaultBoat: 'boats',
  replacement: 'boats',
  booking: 'bookings',
  departure: 'departures',
  member: 'members',
  captain: 'members',
  deckhand: 'members',
};
const TABLE_OF_PATH = { 'message-logs': 'messages' };

// Optional fields without which a request means nothing.
const ALSO_NEEDED = { 'POST /checkins': 'bookingId', 'POST /dated-items': 'boatId' };

/** Gives `{ params, query, body }` with ids from `rows`, and whether any was used. */
export function sampleRequest(route, rows) {
  const resource = route.path.split('/')[1];
  let namesRecords = false;

  function sample(schema, name) {
    const { type, format, example, enum: options } = (schema = schema.anyOf?.[0] ?? schema);
    if (example || options) return example ?? options[0];
    if (format === 'date') return '2040-06-01';
    if (format === 'uuid') {
      namesRecords = true;
      const table =
        TABLE_OF_FIELD[name.replace(/Ids?$/, '')] ??
        TABLE_OF_PATH[resource] ??
        resource.replace('-', '_');
      return rows[table][name === 'deckhandIds' ? 1 : 0].id;
    }
    if (type === 'array') return Array(schema.minItems || 1).fill(sample(schema.items, name));
    if (type !== 'object')
      return { string: 'sample text', boolean: true, integer: schema.minimum }[type];
    const names = Object.keys(schema.properties).filter(
      (key) => schema.required?.includes(key) || key === ALSO_NEEDED[route.call],
    );
    return Object.fromEntries(names.map((key) => [key, sample(schema.properties[key], key)]));
  }

  const parts = ['params', 'query', 'body'].filter((part) => route[part]);
  const request = Object.fromEntries(
    parts.map((part) => [part, sample(z.toJSONSchema(route[part], { io: 'input' }))]),
  );
  return { ...request, namesRecords };
}

export function send(client, route, { params, query, body }) {
  const call = route.call.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return client.request(`${call}?${new URLSearchParams(query)}`, body);
}
