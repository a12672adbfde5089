import { execFile } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { spawnServer } from '#testing/server-process.js';
import { ROOT } from '../scripts/run.js';
import { expect, manifestOf, test, typeBooking } from './support/fixtures.js';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

async function packed(folder) {
  const { stdout } = await npm(ROOT, 'pack', '--silent', '--pack-destination', folder);
  return path.join(folder, stdout.trim());
}

// With INSTALL_FROM=git, npm builds the last commit in a clone of its own, which takes minutes.
test('installed outside the checkout, it serves the app and takes a booking', async ({ open }) => {
  test.slow();
  const folder = scratchFolder();
  const source =
    process.env.INSTALL_FROM === 'git' ? `git+${pathToFileURL(ROOT)}` : await packed(folder);
  await npm(folder, 'install', '--prefix', folder, '--prefer-offline', '--no-audit', source);
  const server = await spawnServer({ DATA_DIR: scratchFolder() }, [
    path.join(folder, 'node_modules/.bin/boat-tours'),
    'serve',
  ]);

  const owner = await signUp(server.url);
  const trip = await owner.addTrip();
  const phone = await open(owner, manifestOf(trip));
  await typeBooking(phone, 'Bo Lind', 3);
  await phone.tap('Save');
  await expect.poll(async () => (await owner.reload(trip)).seatsBooked).toBe(3);
  // Only a server that has just started is sure to have none.
  await phone.visit('settings');
  await expect(phone.id('backups')).toContainText('No backup has been made yet');
  expect(await server.stop()).toBe(0);
});
