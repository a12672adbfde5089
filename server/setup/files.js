// The files that `setup` writes.
import { parseEnv } from 'node:util';
import { readFile } from './machine.js';

/** The name of the service, and of its user. */
export const SERVICE = 'boat-tours';
export const SETTINGS_FILE = '/etc/boat-tours.env';
export const UNIT_FILE = '/etc/systemd/system/boat-tours.service';
export const SITE_FILE = '/etc/caddy/boat-tours.caddy';
export const CADDYFILE = '/etc/caddy/Caddyfile';
export const DATA_DIR = '/var/lib/boat-tours';

const IMPORT = 'import boat-tours.caddy';

const INTRODUCTION = `# The settings of Boat Tours. After a change, run "boat-tours setup" with your domain again.

# To send email, take the # off the next two lines and put in your mail provider's details.
#SMTP_URL=smtps://user:password@mail.example.com
#MAIL_FROM=tickets@example.com
`;

const NEEDED = { PORT: 3000, TRUST_PROXY: 1, DATA_DIR, BACKUP_DIR: `${DATA_DIR}/backups` };

/** The service's settings, or none on a machine where `setup` has not run. */
export function serviceEnvironment(machine) {
  try {
    return parseEnv(readFile(machine, SETTINGS_FILE) ?? '');
  } catch (cause) {
    throw new Error(`${SETTINGS_FILE} cannot be read. Put sudo before the command.`, { cause });
  }
}

/** Sets the address and adds what is missing. People's own edits stay. */
export function settingsText(domain, present = INTRODUCTION) {
  const PUBLIC_URL = `https://${domain}`;
  const missing = Object.entries({ PUBLIC_URL, ...NEEDED })
    .filter(([name]) => !(name in parseEnv(present)))
    .map(([name, value]) => `${name}=${value}\n`);
  const updated = present.replace(/^PUBLIC_URL=.*$/gm, `PUBLIC_URL=${PUBLIC_URL}`);
  return missing.length ? `${updated}\n${missing.join('')}` : updated;
}

// systemd reads % and $ as its own, even within quotes.
const quoted = (word) => JSON.stringify(word).replace(/[%$]/g, '$&$&');

export const unitText = (program) => `[Unit]
Description=Boat Tours
After=network-online.target postgresql.service
Wants=network-online.target
StartLimitIntervalSec=0

[Service]
User=${SERVICE}
EnvironmentFile=${SETTINGS_FILE}
ExecStart=${program.map(quoted).join(' ')} serve
Restart=always
RestartSec=5
StateDirectory=${SERVICE}
StateDirectoryMode=0700
WorkingDirectory=${DATA_DIR}
UMask=0077
NoNewPrivileges=true
PrivateTmp=true
ProtectSystem=full

[Install]
WantedBy=multi-user.target
`;

/** Caddy gets and renews the certificate for any site that is named by its domain. */
export const siteText = (domain, port) => `${domain} {\n\treverse_proxy 127.0.0.1:${port}\n}\n`;

export const withImport = (caddyfile = '') =>
  caddyfile.split('\n').some((line) => line.trim() === IMPORT)
    ? caddyfile
    : `${caddyfile}\n${IMPORT}\n`;
