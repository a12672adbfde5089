#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { count } from '#domain/words.js';
import { RESET_MINUTES } from './accounts/passwords/queries.js';
import { restore } from './commands/restore.js';
import { runTask } from './commands/run-task.js';
import { confirm, say } from './commands/terminal.js';
import { saveWhole } from './db/backups/write.js';
import { readSettings } from './settings.js';
import { serviceEnvironment } from './setup/files.js';
import { thisMachine } from './setup/machine.js';
import { setUp } from './setup/set-up.js';

const USAGE = `Usage: boat-tours COMMAND

  serve                       Run the server and the web app
  setup DOMAIN [--yes]        On Debian or Ubuntu, run it as a service at https://DOMAIN
  backup FILE                 Write the whole database to a new file
  restore FILE [--replace]    Load a backup; --replace first saves the data that is there
  reset-password EMAIL        Print a code with which that person sets a new password
  companies                   List the companies on this server
  remove-company ID [--yes]   Delete a company with all its data and logins

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL and others.`;

const describeCompany = ({ id, name, createdAt, bookings, owners }) =>
  [id, name, `since ${createdAt.slice(0, 10)}`, count(bookings, 'booking'), ...owners].join('  ');

const commands = {
  // Loaded only here, since the other commands start in half the time without the routes.
  serve: async ({ settings }) => (await import('./commands/serve.js')).serve(settings),

  setup: ({ agree }, domain) => setUp(domain, thisMachine(), { agree, print: console.log }),

  async backup({ settings }, file) {
    const rows = await saveWhole(file, (draft) => runTask(settings, 'backup', draft));
    say(`Wrote ${rows} rows to ${file}`);
  },

  restore: async ({ settings, replace }, file) =>
    say(...(await restore(settings, file, { replace }))),

  'reset-password': async ({ settings }, email) =>
    say(
      `Reset code: ${await runTask(settings, 'issueResetCode', email)}`,
      `Enter it under "Forgot password" in the app within ${RESET_MINUTES} minutes.`,
    ),

  async companies({ settings }) {
    const companies = await runTask(settings, 'listCompanies');
    say(...companies.map(describeCompany), count(companies.length, 'company', 'companies'));
  },

  async 'remove-company'({ settings, agree }, id) {
    const company = (await runTask(settings, 'listCompanies')).find((each) => each.id === id);
    if (!company) throw new Error(`No company has the id ${id}. See "boat-tours companies".`);
    say(describeCompany(company));
    await agree('Delete this company, with all its data and logins?');
    await runTask(settings, 'removeCompany', id);
    say(`Deleted ${company.name}`);
  },
};

const flag = { type: 'boolean' };
const options = { replace: flag, yes: flag, help: { ...flag, short: 'h' } };

async function main() {
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [name, ...args] = positionals;
  if (values.help) return console.log(USAGE);
  if (!Object.hasOwn(commands, name) || commands[name].length !== positionals.length)
    throw new Error(USAGE);

  // Unless they are given another database, commands work on that of the service that `setup` made.
  const { DATA_DIR, DATABASE_URL } = process.env;
  const ownSettings = ['serve', 'setup'].includes(name) || DATA_DIR || DATABASE_URL;
  const service = ownSettings ? {} : serviceEnvironment(thisMachine());
  const settings = readSettings({ ...service, ...process.env });
  const agree = (question) => values.yes || confirm(question);
  await commands[name]({ settings, agree, ...values }, ...args);
}

await main().catch((error) => {
  console.error(error.message || error.code);
  process.exit(1);
});
