create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- Instants inside JSON are written as the driver writes those in columns.
create or replace function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A trigger refuses under a constraint's name, so that one table words every refusal.
create or replace function refuse(rule text) returns void language plpgsql as $$
begin
  raise check_violation using constraint = rule, message = rule;
end $$;

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  reply_email text not null,
  public_slug text unique,
  public_enabled boolean not null default false,
  plan_active boolean not null default false,
  plan_expires_at timestamptz,
  created_at timestamptz not null default now()
);

-- Casual and removed crew have no email and no password. The row goes only with its company.
create table members (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  name text not null,
  role text not null check (role in ('owner', 'captain', 'deckhand')),
  email text constraint one_login_per_email unique,
  password_hash text,
  phone text,
  push_token text,
  weekly_days_off integer[] not null default '{}',
  active boolean not null default true,
  unique (company_id, id)
);

create table sessions (
  token_hash text primary key,
  company_id uuid not null,
  member_id uuid not null,
  used_at timestamptz not null default now(),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on sessions (member_id);

create table invite_codes (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  code text not null unique,
  role text not null check (role in ('captain', 'deckhand')),
  member_id uuid,
  expires_at timestamptz not null default now() + interval '7 days',
  used boolean not null default false,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on invite_codes (company_id);

create table password_resets (
  member_id uuid primary key,
  company_id uuid not null,
  code_hash text not null,
  expires_at timestamptz not null,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

-- The first answer to each Idempotency-Key.
create table applied_writes (
  company_id uuid not null,
  member_id uuid not null,
  key text not null,
  status integer not null,
  reply json,
  applied_at timestamptz not null default now(),
  primary key (member_id, key),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);

-- These two have the shapes that rate-limiter-flexible and socket.io's adapter ask for.
create table guesses (key varchar(255) primary key, points integer not null default 0, expire bigint);
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
