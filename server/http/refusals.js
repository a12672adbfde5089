import { TOO_MANY_CHILDREN } from '#domain/bookings/schemas.js';

/** An answer of "no" that a client can act on. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const forbidden = (message = 'Only an Owner can do this.') =>
  new Refusal(403, 'forbidden', message);
export const notFound = (message = 'That record does not exist.') =>
  new Refusal(404, 'not_found', message);
export const unauthenticated = (message = 'Sign in to go on.') =>
  new Refusal(401, 'unauthenticated', message);
export const departureClosed = () =>
  conflict('departure_closed', 'This departure is cancelled or completed.');
const crewChanged = () =>
  conflict('crew_conflict', 'The rota has changed meanwhile. Look at it again.', { warnings: [] });

/** `fields` gives each wrong field's message under its path. */
export function invalid(fields) {
  const causes = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new Refusal(400, 'invalid', causes.join('; '), { fields });
}

export function found(record) {
  if (!record) throw notFound();
  return record;
}

const BY_CONSTRAINT = {
  seats_within_capacity: () => conflict('boat_full', 'Boat full'),
  children_within_party: () => invalid({ children: TOO_MANY_CHILDREN }),
  one_trip_at_a_time: () => conflict('boat_busy', 'That boat is on another trip at that time.'),
  boat_keeps_its_bookings: () =>
    conflict(
      'has_bookings',
      'That boat still holds bookings or held seats. Move, cancel or release them first.',
    ),
  boat_is_in_service: () =>
    conflict('boat_out_of_service', 'That boat is out of service for this trip.'),
  boat_is_on_departure: () => notFound('That boat is not on this departure.'),
  departure_is_open: departureClosed,
  one_login_per_email: () =>
    conflict('email_taken', 'That email already has an account. Sign in instead.'),
  one_place_a_boat: crewChanged,
  one_captain_a_boat: crewChanged,
  downtime_ends_after_start: () => invalid({ until: 'Must be after the start' }),
};

const FOREIGN_KEY_VIOLATION = '23503';

export function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.constraint in BY_CONSTRAINT) return BY_CONSTRAINT[error.constraint]();
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound();
  if (error.status === 413) {
    return new Refusal(413, 'too_large', `The request is larger than ${error.limit / 1024} kB.`);
  }
  if (error.status < 500) {
    const cause = error.type ? 'The body is not valid JSON in UTF-8.' : 'The address is malformed.';
    return new Refusal(400, 'invalid', cause);
  }
  return null;
}

export const answerErrors = (log) => (err, req, res, _next) => {
  let refusal = asRefusal(err);
  if (!refusal) {
    // The route's pattern, since the address itself may hold a ticket code or a guest's name.
    log.error({ err, route: `${req.method} ${req.route?.path}` }, 'Request failed');
    refusal = new Refusal(500, 'server_error', 'The server could not do that. Try again.');
  }
  if (refusal.body.retryAfter) res.set('Retry-After', refusal.body.retryAfter);
  res.status(refusal.status).json(refusal.body);
};
