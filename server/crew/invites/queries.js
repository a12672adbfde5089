import { INVITE_CODE_LENGTH } from '#domain/codes.js';
import { randomCode } from '#server/accounts/secrets.js';

export const listInvites = ({ db, company }) =>
  db.rows(
    `select * from invite_codes where company_id = $1 and not used and expires_at > now()
     order by expires_at desc`,
    [company.id],
  );

export async function insertInvite(ctx, wanted) {
  const invite = await ctx.db.row(
    `insert into invite_codes (company_id, code, role, member_id) values ($1, $2, $3, $4)
     on conflict (code) do nothing returning *`,
    [ctx.company.id, randomCode(INVITE_CODE_LENGTH), wanted.role, wanted.memberId],
  );
  // Codes this short do collide now and then.
  return invite ?? insertInvite(ctx, wanted);
}
