#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { email as emailField } from '#domain/fields.js';
import { startServer } from './app.js';
import { readBackup } from './db/backups/read.js';
import { writeBackup } from './db/backups/write.js';
import { openDatabase } from './db/database.js';
import { createLog } from './log.js';
import { issueResetCode, RESET_MINUTES } from './accounts/passwords/queries.js';
import { readSettings } from './settings.js';

const USAGE = `Usage: boat-tours COMMAND

  serve                      Run the server and the web app
  backup FILE                Write the whole database to a new file
  restore FILE [--replace]   Load a backup; --replace deletes the data that is there
  reset-password EMAIL       Print a code with which that person sets a new password

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL and others.`;

async function withDatabase(settings, work) {
  const db = await openDatabase(settings, createLog(settings));
  return work(db).finally(db.close);
}

const commands = {
  async serve({ settings }) {
    const server = await startServer(settings);
    let stopping;
    const stop = () => (stopping ??= server.stop().then(() => process.exit(0)));
    process.on('SIGINT', stop).on('SIGTERM', stop);
    console.log(`Boat Tours is running at ${server.url}`);
  },
  async backup({ settings }, file) {
    const rows = await withDatabase(settings, (db) => writeBackup(db, file));
    console.log(`Wrote ${rows} rows to ${file}`);
  },
  async restore({ settings, replace }, file) {
    const rows = await withDatabase(settings, (db) => readBackup(db, file, { replace }));
    console.log(`Restored ${rows} rows from ${file}`);
  },
  async 'reset-password'({ settings }, email) {
    const reset = await withDatabase(settings, (db) =>
      issueResetCode(db, emailField.safeParse(email).data),
    );
    if (!reset) throw new Error(`Nobody signs in as ${email}.`);
    console.log(`Reset code: ${reset.code}`);
    console.log(`Enter it under "Forgot password" in the app within ${RESET_MINUTES} minutes.`);
  },
};

try {
  const options = { replace: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [name, ...args] = positionals;
  if (values.help) console.log(USAGE);
  else if (!Object.hasOwn(commands, name) || commands[name].length !== positionals.length)
    throw new Error(USAGE);
  else await commands[name]({ settings: readSettings(process.env), ...values }, ...args);
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
