import { digest } from '#server/http/digest.js';
import { randomCode } from '../secrets.js';

export const RESET_MINUTES = 30;

/** Replaces any earlier code. Gives nothing if nobody signs in with that email. */
export async function issueResetCode(db, email) {
  const code = randomCode(8);
  const issued = await db.row(
    `insert into password_resets (member_id, company_id, code_hash, expires_at)
     select id, company_id, $2, now() + interval '${RESET_MINUTES} minutes' from members where email = $1
     on conflict (member_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at
     returning company_id, expires_at`,
    [email, digest(code)],
  );
  return issued && { code, ...issued };
}

export const redeemResetCode = (db, email, code) =>
  db.row(
    `delete from password_resets r using members m
     where m.id = r.member_id and m.email = $1 and r.code_hash = $2 and r.expires_at > now()
     returning m.id, m.company_id`,
    [email, digest(code)],
  );

/** Also ends any reset code, and every sign-in but the one that `keptSession` names. */
export const setPassword = (db, memberId, passwordHash, keptSession = '') =>
  db.rows(
    `with ended as (delete from sessions where member_id = $1 and token_hash <> $3),
       spent as (delete from password_resets where member_id = $1)
     update members set password_hash = $2 where id = $1 and active`,
    [memberId, passwordHash, keptSession],
  );
