import pino from 'pino';

// Messages from PostgreSQL and SMTP servers quote the values that they were given, so only an
// error's kind and origin are kept.
const withoutValues = ({ name, code, constraint, stack = '' }) => ({
  name,
  code,
  constraint,
  stack: stack.split('\n').filter((line) => /^\s+at .+:\d+\)?$/.test(line)),
});

export const createLog = ({ LOG_LEVEL }, destination) =>
  pino({ level: LOG_LEVEL, serializers: { err: withoutValues } }, destination);

/** For commands, which print their own failures. */
export const silentLog = pino({ enabled: false });
