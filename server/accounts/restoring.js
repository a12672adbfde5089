// A restore brings back the records of an earlier moment, but not its access. Logins, roles, sign-ins,
// invites and public links stay as they were just before it.
import * as members from '#server/crew/members/queries.js';

const CARRIED = [
  'companies',
  'deleted_companies',
  'members',
  'sessions',
  'removed_sessions',
  'invite_codes',
];

// Release 0.1.0 did not stamp its changes. Where neither row has a stamp, the backup's is the older.
const NOT_OLDER = `coalesce(was.access_changed_at, '-infinity') >= coalesce(t.access_changed_at, '-infinity')`;
const KNOWN = 'company_id in (select id from was_companies union table was_deleted_companies)';

const REAPPLY = `
  update companies t set (public_slug, public_enabled) = (was.public_slug, was.public_enabled)
  from was_companies was where was.id = t.id and ${NOT_OLDER}
    and (t.public_slug, t.public_enabled) is distinct from (was.public_slug, was.public_enabled);

  delete from sessions where ${KNOWN};
  delete from invite_codes where ${KNOWN} and not used;
  delete from password_resets where ${KNOWN};

  -- What is left in was_members is more recent than the backup.
  delete from was_members was
  where company_id not in (select id from companies)
    or exists (select from members t where t.id = was.id and not ${NOT_OLDER});

  -- An email may have passed from one member to another.
  update members t set email = null, password_hash = null
  from was_members was where was.email = t.email and was.id <> t.id;

  update members t set (role, email, password_hash, active, phone, push_token)
    = (was.role, was.email, was.password_hash, was.active, was.phone, was.push_token)
  from was_members was where was.id = t.id and (t.role, t.email, t.password_hash, t.active)
    is distinct from (was.role, was.email, was.password_hash, was.active);

  -- Those who joined since come too, for one of them may be the only Owner.
  insert into members table was_members on conflict do nothing;
  insert into sessions select * from was_sessions where member_id in (select id from was_members);
  insert into removed_sessions select * from was_removed_sessions
  where member_id in (select id from was_members) on conflict do nothing;
  insert into invite_codes select * from was_invite_codes
  where company_id in (select id from companies) on conflict do nothing;
  insert into deleted_companies table was_deleted_companies on conflict do nothing;

  update companies set restored_at = now()`;

// The members whom REAPPLY changed: a trigger stamped each after this transaction began.
const JUST_CHANGED = 'select id, company_id, active from members where access_changed_at >= now()';

const LOCK_DELETED = `
  with back as (delete from deleted_companies where id in (select id from companies) returning id),
    logins as (update members set password_hash = null where company_id in (table back))
  update companies set public_enabled = false where id in (table back) returning id, name`;

/** Called in the restore's transaction, before the backup is loaded. */
export async function rememberAccess(db) {
  for (const table of CARRIED)
    await db.run(`create temp table was_${table} on commit drop as table ${table}`);
}

/**
 * Called after it. A company that was deleted since the backup comes back, since that may be why
 * it is restored, but nobody can sign in to it. Gives those companies.
 */
export async function reapplyAccess(db) {
  await db.run(REAPPLY);
  for (const { id, companyId, active } of await db.rows(JUST_CHANGED)) {
    const ctx = { db, company: { id: companyId } };
    if (!active) await members.forgetPersonalRecords(ctx, id);
    await members.vacateUsualPlaces(ctx, id);
    await members.vacatePlaces(ctx, id);
  }
  return db.rows(LOCK_DELETED);
}
