import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { scratchFolder } from '#testing/scratch.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';

const settings = await emptyDatabase();
const { url, sql } = await testServer(settings);

test('a wrong setting or command is refused by name', async () => {
  await expect(runCli({ PORT: 'eighty', SMTP_URL: 'mail.example' }, 'serve')).rejects.toThrow(
    /PORT is wrong[^]*SMTP_URL is wrong/,
  );
  await expect(runCli({}, 'backup')).rejects.toThrow(/Usage: boat-tours/);
});

test('where email is not set up, a command gives the reset code', async () => {
  const owner = await signUp(url);
  const { email } = owner.member;
  expect((await owner.request('POST /auth/reset-code', { email })).body.code).toBe(
    'mail_not_set_up',
  );
  const { stdout } = await runCli(settings, 'reset-password', email.toUpperCase());
  const code = /code: (\w+)/.exec(stdout)[1];
  expect((await owner.enter('reset', { email, code, password: 'following seas' })).member.id).toBe(
    owner.member.id,
  );
});

test('the host lists the companies, and removes one only after agreeing', async () => {
  const [kept, unwanted] = [await signUp(url), await signUp(url, { name: 'Spam Tours' })];
  await unwanted.book(await unwanted.addTrip());
  await sql(`update companies set name = E'Spam\\x1b[2J' where id = $1`, [unwanted.company.id]);
  const { stdout } = await runCli(settings, 'companies');
  expect(stdout).toMatch(
    new RegExp(
      `${unwanted.company.id}  Spam \\[2J  since \\S+  1 booking  ${unwanted.member.email}`,
    ),
  );

  const asked = runCli(settings, 'remove-company', kept.company.id);
  asked.child.stdin.end('no\n');
  await expect(asked).rejects.toThrow('Nothing was changed');
  await runCli(settings, 'remove-company', unwanted.company.id, '--yes');
  expect((await unwanted.request('GET /boats')).status).toBe(401);
  expect((await kept.request('GET /boats')).status).toBe(200);
});

test('a running server takes tasks only with the key in DATA_DIR', async () => {
  const keyFile = path.join(settings.DATA_DIR, 'run/channel.json');
  expect(fs.statSync(keyFile).mode & 0o007).toBe(0);
  const { port } = JSON.parse(fs.readFileSync(keyFile));
  const reply = await fetch(`http://127.0.0.1:${port}/listCompanies`, {
    method: 'POST',
    body: '[]',
  });
  expect(reply.status).toBe(403);
});

test('a command given the wrong folder makes no database there', async () => {
  const DATA_DIR = scratchFolder();
  await expect(runCli({ DATA_DIR }, 'companies')).rejects.toThrow(/Check DATA_DIR/);
  expect(fs.readdirSync(DATA_DIR)).toEqual([]);
});
