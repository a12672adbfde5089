import { listOwnerIds } from '#server/crew/members/queries.js';

/**
 * @typedef {object} Notice
 * @property {string} title
 * @property {string} body Every line of it: the inbox folds a long one.
 * @property {string} [departureId] What a tap on it opens.
 * @property {string} [boatId] What a tap opens if it has no departure.
 */

/** @param {(Notice & { memberId: string })[]} notices */
export async function notifyEach(ctx, notices) {
  if (notices.length === 0) return;
  await ctx.db.rows(
    `insert into notices (company_id, member_id, title, body, departure_id, boat_id)
     select $1, notice.* from jsonb_to_recordset($2)
       as notice ("memberId" uuid, title text, body text, "departureId" uuid, "boatId" uuid)`,
    [ctx.company.id, JSON.stringify(notices)],
  );
  ctx.announce('notice');
}

export const notify = (ctx, memberIds, notice) =>
  notifyEach(
    ctx,
    [...new Set(memberIds)].map((memberId) => ({ ...notice, memberId })),
  );

/** Leaves out the Owner who is acting, if there is one. */
export async function notifyOwners(ctx, notice) {
  const others = (await listOwnerIds(ctx)).filter((id) => id !== ctx.member?.id);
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
