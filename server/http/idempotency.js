import { digest } from '../accounts/secrets.js';

/** Answers a repeated Idempotency-Key as the first time. Runs in the write's own transaction. */
export async function onlyOnce({ db, company, member }, req, write) {
  const header = req.get('Idempotency-Key');
  if (!header) return write();

  const key = digest(`${req.method} ${req.path} ${header}`);
  const earlier = await db.row(
    'select status, reply from applied_writes where member_id = $1 and key = $2',
    [member.id, key],
  );
  if (earlier) return earlier;

  const answer = await write();
  await db.rows(
    `insert into applied_writes (company_id, member_id, key, status, reply)
     values ($1, $2, $3, $4, $5)`,
    [company.id, member.id, key, answer.status, JSON.stringify(answer.reply)],
  );
  return answer;
}
