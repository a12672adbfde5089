export const hasCompany = (db) => db.row('select id from companies limit 1').then(Boolean);

export const lockSignUps = (db) =>
  db.rows(`select pg_advisory_xact_lock(hashtextextended('sign-up', 0))`);

export const findLogin = (db, email) =>
  db.row('select id, company_id, password_hash from members where email = $1', [email]);

export const redeemInvite = (db, code) =>
  db.row(
    `update invite_codes set used = true
     where code = $1 and not used and expires_at > now()
     returning company_id, role, member_id`,
    [code],
  );

/** Gives a casual crew member's record its login, unless it has one or has been removed. */
export const claimMember = (db, memberId, { name, email, passwordHash }) =>
  db.row(
    `update members set name = $2, email = $3, password_hash = $4
     where id = $1 and active and email is null
     returning id, company_id`,
    [memberId, name, email, passwordHash],
  );

/** Every company of the server, oldest first, for whoever runs it. */
export const listCompanies = (db) =>
  db.rows(`
    select id, name, created_at, coalesce(bookings, 0) as bookings,
      array(select email from members
        where company_id = c.id and role = 'owner' and active order by email) as owners
    from companies c
    left join (select company_id as id, count(*) as bookings from bookings group by 1) b using (id)
    order by created_at, id`);
