alter table users
  add column email_confirmed_at timestamptz,
  add column suspended_at timestamptz;

alter table salons
  add column suspended_at timestamptz,
  -- Set when the last staff member deletes their account.
  add column closed_at timestamptz;

create type email_challenge_purpose as enum ('password_reset', 'email_confirmation');

-- Only the client that requested a code knows the id, so a stranger cannot use up its attempts.
create table email_challenges (
  id uuid primary key,
  user_id uuid not null references users,
  purpose email_challenge_purpose not null,
  email text not null,
  -- Null until the mail job has generated the code, which is never stored in plain text.
  code_hash text,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index email_challenges_user on email_challenges (user_id);

create type security_alert_kind as enum ('password_changed', 'email_changed');

-- Holds the recipient of an alert until it is sent; after an email change, that is the old address.
create table security_alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind security_alert_kind not null,
  email text not null
);

create table invitations (
  id uuid primary key default gen_random_uuid(),
  salon_id uuid not null references salons,
  code_hash text not null unique,
  expires_at timestamptz not null
);
create index invitations_salon on invitations (salon_id);

create table contact_blocks (
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  blocked_by party_side not null,
  primary key (salon_id, hairdresser_id, blocked_by)
);
create index contact_blocks_hairdresser on contact_blocks (hairdresser_id);

create type report_category as enum ('harassment', 'fraud', 'spam', 'inappropriate', 'other');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  category report_category not null,
  details text not null,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index reports_reporter on reports (reporter_id);

-- The layout that rate-limiter-flexible expects. Keys are hashes.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
