alter table users
  add column display_name text,
  add column push_enabled boolean not null default true;

-- Events that exceed the 8,000-byte limit of NOTIFY, which then carries only the id. They are read
-- within milliseconds and need not survive a crash.
create unlogged table oversized_events (
  id uuid primary key default gen_random_uuid(),
  payload text not null,
  created_at timestamptz not null default now()
);

-- A row exists once the pair has exchanged a message.
create table threads (
  id text collate "C" primary key check (id = salon_id || ':' || hairdresser_id),
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  last_sequence integer not null,
  last_message_at timestamptz not null
);
create index threads_salon on threads (salon_id, last_message_at, id);
create index threads_hairdresser on threads (hairdresser_id, last_message_at, id);

create table messages (
  -- Chosen by the sender, so that a retry cannot store a message twice.
  id uuid not null unique,
  thread_id text collate "C" not null references threads,
  -- Counts from 1 without gaps within a thread, and defines the order of its messages.
  sequence integer not null,
  sender_id uuid not null references users,
  text text not null,
  sent_at timestamptz not null,
  primary key (thread_id, sequence)
);

create table thread_reads (
  user_id uuid not null references users,
  thread_id text collate "C" not null references threads,
  sequence integer not null,
  primary key (user_id, thread_id)
);

alter table notifications
  add column start_at timestamptz,
  add column end_at timestamptz;
create index notifications_unread on notifications (user_id) where read_at is null;
create index notifications_thread on notifications (salon_id, hairdresser_id)
  where kind = 'message_received';

create type device_platform as enum ('ios', 'android');

-- A token belongs to one session, so signing out stops its notifications.
create table devices (
  push_token text primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  platform device_platform not null
);
create index devices_user on devices (user_id);
create index devices_session on devices (session_id);

-- Keeps a retried job from pushing twice, and holds each receipt id until it has been checked.
create table push_deliveries (
  notification_id uuid not null,
  push_token text not null references devices on delete cascade,
  receipt_id text,
  sent_at timestamptz not null,
  primary key (push_token, notification_id)
);
create index push_deliveries_sent on push_deliveries (sent_at);
