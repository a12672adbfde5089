import { ROLES } from '#domain/crew/roster.js';
import { startServer } from '#server/app.js';
import { readSettings } from '#server/settings.js';
import { createDemoCompany, DEMO_PASSWORD, demoEmail } from './company.js';

// Only the address is taken from the environment: the demo never touches real data or sends mail.
const { PORT, HOST } = process.env;
const server = await startServer(readSettings({ PORT, HOST, DATA_DIR: './data-demo' }));

if (!(await server.deps.db.row('select 1 from companies limit 1'))) {
  await createDemoCompany(server.url, {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
}

console.log(`The demo is running at ${server.url}`);
for (const role of ROLES) console.log(`  ${demoEmail(role).padEnd(24)} password: ${DEMO_PASSWORD}`);
console.log('To start afresh, stop it and delete the folder data-demo.');
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => server.stop().then(() => process.exit(0)));
