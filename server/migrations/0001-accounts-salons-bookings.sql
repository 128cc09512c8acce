-- Timestamps have no defaults: the server's clock supplies them, never the database's.
create extension if not exists btree_gist;

create type user_role as enum ('hairdresser', 'salon_staff');
create type user_language as enum ('ja', 'en');

-- A deleted user remains as a tombstone without credentials, because contracts and bookings
-- refer to it.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null unique default gen_random_uuid(),
  role user_role not null,
  salon_id uuid,
  email text,
  password_hash text,
  language user_language not null,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (role = 'salon_staff' or salon_id is null),
  check (num_nulls(email, password_hash) = case when deleted_at is null then 0 else 2 end)
);
create unique index users_email on users (email) where email is not null;
create index users_salon on users (salon_id) where salon_id is not null;

-- Deleting a row revokes its refresh token and every access token issued for it.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_token_hash text not null unique,
  user_agent text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null
);
create index sessions_user on sessions (user_id);

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  request_hash text not null,
  result_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  primary key (user_id, key)
);

create type file_kind as enum ('resume_photo', 'salon_photo', 'pdf');

create table files (
  id uuid primary key default gen_random_uuid(),
  kind file_kind not null,
  uploader_id uuid references users,
  created_at timestamptz not null
);
create index files_uploader on files (uploader_id);

-- Only the PostgreSQL file store reads this table.
create table file_contents (
  file_id uuid primary key references files,
  content bytea not null
);
-- Photos and PDFs are compressed already.
alter table file_contents alter column content set storage external;

create table profiles (
  user_id uuid primary key references users,
  name text not null,
  name_kana text not null,
  birth_date date not null,
  licence_no text not null check (licence_no ~ '^[0-9]{1,10}$'),
  years_experience integer not null check (years_experience >= 0),
  specialties text[] not null,
  history jsonb not null,
  intro text not null,
  photo_id uuid references files,
  resume_version integer not null default 1,
  contract_details jsonb
);
create index profiles_photo on profiles (photo_id) where photo_id is not null;

create table salons (
  id uuid primary key default gen_random_uuid(),
  sort_order integer not null unique generated always as identity,
  owner_id uuid not null references users,
  name text not null,
  prefecture text not null,
  city text not null,
  -- 大阪市 for 大阪市北区, so that a search for a city includes its wards.
  municipality text not null generated always as (regexp_replace(city, '^(.+市).+区$', '\1')) stored,
  address_text text not null,
  photo_ids uuid[] not null default '{}',
  hours jsonb not null,
  price_per_slot_yen integer not null check (price_per_slot_yen >= 0),
  rules text not null,
  contract_terms text not null,
  cancel_cutoff_hours integer not null check (cancel_cutoff_hours >= 0),
  active boolean not null default true,
  created_at timestamptz not null
);
create index salons_prefecture on salons (prefecture, sort_order);
create index salons_municipality on salons (municipality, sort_order);
create index salons_city on salons (city, sort_order);
alter table users add foreign key (salon_id) references salons;

create table seats (
  id uuid primary key default gen_random_uuid(),
  salon_id uuid not null references salons,
  sort_order integer not null generated always as identity,
  label text not null,
  active boolean not null default true,
  constraint seats_label unique (salon_id, label),
  unique (id, salon_id)
);

create type application_status as enum (
  'sent', 'interview_scheduled', 'offered', 'contracted', 'declined', 'withdrawn'
);

create table applications (
  id uuid primary key default gen_random_uuid(),
  sort_order integer not null generated always as identity,
  hairdresser_id uuid not null references users,
  salon_id uuid not null references salons,
  status application_status not null default 'sent',
  resume_version integer not null,
  resume_snapshot jsonb,
  resume_photo_id uuid references files,
  created_at timestamptz not null,
  -- Set on decline, on withdrawal, and when the signed contract is voided.
  closed_at timestamptz,
  check (status = 'contracted' or (closed_at is not null) = (status in ('declined', 'withdrawn')))
);
create unique index applications_open on applications (hairdresser_id, salon_id)
  where closed_at is null;
create index applications_hairdresser on applications (hairdresser_id, sort_order);
create index applications_salon on applications (salon_id, sort_order);
create index applications_photo on applications (resume_photo_id) where resume_photo_id is not null;

create type contract_status as enum ('offered', 'signed', 'void');

create table contracts (
  id uuid primary key default gen_random_uuid(),
  sort_order integer not null generated always as identity,
  application_id uuid not null references applications,
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  status contract_status not null default 'offered',
  salon_name text not null,
  salon_address text not null,
  terms_snapshot text not null,
  offered_at timestamptz not null,
  details_snapshot jsonb,
  signed_name text,
  signer_email text,
  signed_at timestamptz,
  content_sha256 text,
  pdf_file_id uuid references files,
  voided_at timestamptz,
  check (num_nulls(details_snapshot, signed_name, signer_email, signed_at, content_sha256) in (0, 5)),
  check (status = 'void' or (status = 'signed') = (signed_at is not null)),
  check ((status = 'void') = (voided_at is not null))
);
create unique index contracts_live on contracts (hairdresser_id, salon_id) where status <> 'void';
create index contracts_application on contracts (application_id, sort_order);
create index contracts_hairdresser on contracts (hairdresser_id);
create index contracts_salon on contracts (salon_id);
create index contracts_pdf on contracts (pdf_file_id);

create function protect_contract() returns trigger language plpgsql as $$
declare
  mutable_columns text[] := '{}';
begin
  if old.status <> 'void' then
    mutable_columns := mutable_columns || '{status,voided_at}';
  end if;
  if old.status = 'offered' then
    mutable_columns := mutable_columns
      || '{details_snapshot,signed_name,signer_email,signed_at,content_sha256}';
  end if;
  if old.pdf_file_id is null then
    mutable_columns := mutable_columns || '{pdf_file_id}';
  end if;
  if tg_op = 'DELETE' or to_jsonb(new) - mutable_columns <> to_jsonb(old) - mutable_columns then
    raise integrity_constraint_violation using message = format('contract %s is immutable', old.id);
  end if;
  return new;
end $$;
create trigger protect_contract before update or delete on contracts
  for each row execute function protect_contract();

create type seat_time_kind as enum ('booking', 'block');
create type seat_time_status as enum ('confirmed', 'cancelled_by_hairdresser', 'cancelled_by_salon');

-- Bookings and blocks share a table so that one exclusion constraint covers both.
create table seat_times (
  id uuid primary key default gen_random_uuid(),
  kind seat_time_kind not null,
  status seat_time_status not null default 'confirmed',
  salon_id uuid not null,
  seat_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  slots integer not null generated always as (extract(epoch from end_at - start_at) / 900) stored,
  created_at timestamptz not null,
  -- Bookings only. Price, cutoff and business date are frozen when the booking is made.
  hairdresser_id uuid references users,
  contract_id uuid references contracts,
  price_per_slot_yen integer check (price_per_slot_yen >= 0),
  cancel_cutoff_hours integer,
  business_date date,
  cancel_reason text,
  -- Blocks only.
  note text,
  foreign key (seat_id, salon_id) references seats (id, salon_id),
  -- Overlap queries look back 24 hours on a btree, which relies on this bound.
  check (slots between 1 and 96),
  check (extract(epoch from start_at) % 900 = 0 and extract(epoch from end_at) % 900 = 0),
  check (
    num_nulls(hairdresser_id, contract_id, price_per_slot_yen, cancel_cutoff_hours, business_date)
      = case kind when 'booking' then 0 else 5 end
  ),
  check ((kind = 'block') = (note is not null)),
  check (status <> 'cancelled_by_salon' or cancel_reason is not null),
  constraint seat_times_no_overlap
    exclude using gist (seat_id with =, tstzrange(start_at, end_at) with &&)
    where (status = 'confirmed')
);
-- Reads use these btrees, which are several times faster than the constraint's GiST index.
create index seat_times_salon on seat_times (salon_id, start_at)
  include (seat_id, end_at, status, hairdresser_id, id);
create index seat_times_hairdresser on seat_times (hairdresser_id, start_at, id)
  where hairdresser_id is not null;

-- Holds ids only, so that account deletion leaves no personal details here.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  sort_order bigint not null generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  salon_id uuid not null,
  hairdresser_id uuid not null,
  subject_id uuid not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notifications_user on notifications (user_id, sort_order);
