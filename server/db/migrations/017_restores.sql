-- Devices know by restored_at that the server may have lost what they remember.
alter table companies add restored_at timestamptz, add access_changed_at timestamptz;
alter table members add access_changed_at timestamptz;

-- Of a backup and the database that it replaces, the later change to a login or a link holds.
create or replace function stamp_access_change() returns trigger language plpgsql as $$
begin
  new.access_changed_at := clock_timestamp();
  return new;
end $$;

create trigger stamp_access_change before update of public_slug, public_enabled on companies
for each row execute function stamp_access_change();

create trigger stamp_access_change before update of role, email, password_hash, active on members
for each row execute function stamp_access_change();

-- Only the id is kept, so that a restore does not let a deleted company's people back in.
create table deleted_companies (id uuid primary key);

create or replace function note_deleted_company() returns trigger language plpgsql as $$
begin
  insert into deleted_companies values (old.id) on conflict do nothing;
  return null;
end $$;

create trigger note_deleted_company after delete on companies
for each row execute function note_deleted_company();
