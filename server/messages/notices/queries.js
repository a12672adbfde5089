import { listOwnerIds } from '#server/crew/members/queries.js';

export async function notify(ctx, memberIds, { title, body, departureId = null }) {
  if (memberIds.length === 0) return;
  await ctx.db.rows(
    `insert into notices (company_id, member_id, title, body, departure_id)
     select $1, unnest($2::uuid[]), $3, $4, $5`,
    [ctx.company.id, [...new Set(memberIds)], title, body, departureId],
  );
  ctx.announce('notice');
}

export async function notifyOwners(ctx, notice) {
  const others = (await listOwnerIds(ctx)).filter((id) => id !== ctx.member.id);
  await notify(ctx, others, notice);
}

export const listNotices = ({ db, member }) =>
  db.rows('select * from notices where member_id = $1 order by created_at desc limit 100', [
    member.id,
  ]);

export const deliverNotices = ({ db, member }) =>
  db.rows(
    `with taken as (update notices set delivered = true where member_id = $1 and not delivered returning *)
     select * from taken order by created_at`,
    [member.id],
  );

export const markRead = ({ db, member }, ids) =>
  db.rows(
    'update notices set read = true, delivered = true where member_id = $1 and id = any($2)',
    [member.id, ids],
  );
