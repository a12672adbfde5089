import { join } from 'node:path';
import { z } from 'zod';

const number = (fallback) => z.coerce.number().min(0).default(fallback);

const schema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// address' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'Must hold an email address').optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Must be an http:// or https:// address' })
    .overwrite((url) => url.replace(/\/+$/, ''))
    .optional(),
  TRUST_PROXY: z
    .union([z.coerce.number().int().min(0), z.stringbool().transform(Number), z.string()])
    .default(0),
  SIGNUP: z.enum(['open', 'first'], 'Must be open or first').optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
  WEATHER_GUST_KMH: number(15),
  WEATHER_WAVE_M: number(0.5),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const isLoopback = (host) => /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1]?)$/i.test(host);

/** Whether the settings are those of a server that people elsewhere are meant to reach. */
const isPublished = ({ PUBLIC_URL, TRUST_PROXY, SMTP_URL, HOST }) =>
  Boolean(PUBLIC_URL || TRUST_PROXY || (SMTP_URL && !isLoopback(HOST)));

export const isOpenToStrangers = (settings) => isPublished(settings) && settings.SIGNUP === 'open';

/** The defaults that depend on other settings. */
const derivedDefaults = (settings) => ({
  SIGNUP: isPublished(settings) ? 'first' : 'open',
  BACKUP_DIR: settings.DATABASE_URL ? undefined : join(settings.DATA_DIR, 'backups'),
});

export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return { ...derivedDefaults(data), ...data };
  throw new Error(
    error.issues.map(({ path, message }) => `${path[0]} is wrong. ${message}.`).join('\n'),
  );
}
