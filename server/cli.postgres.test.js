import { expect, test } from 'vitest';
import { signUp } from '#testing/company.js';
import { runCli } from '#testing/server-process.js';
import { emptyDatabase, testServer } from '#testing/server.js';

test('a wrong setting or command is refused by name', async () => {
  await expect(runCli({ PORT: 'eighty', SMTP_URL: 'mail.example' }, 'serve')).rejects.toThrow(
    /PORT is wrong[^]*SMTP_URL is wrong/,
  );
  await expect(runCli({}, 'backup')).rejects.toThrow(/Usage: boat-tours/);
});

test('where email is not set up, a command gives the reset code', async () => {
  const settings = await emptyDatabase();
  const owner = await signUp((await testServer(settings)).url);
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
