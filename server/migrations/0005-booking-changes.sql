alter table salons
  add column phone text not null default '',
  add column entry_instructions text not null default '';

-- Replaces the weekly hours on one date. Null hours mean closed.
create table salon_exceptions (
  salon_id uuid not null references salons,
  date date not null,
  hours jsonb,
  primary key (salon_id, date)
);

-- Stored in plain text, because the user can display the feed's address again.
alter table users add column calendar_token text;
create unique index users_calendar_token on users (calendar_token) where calendar_token is not null;

alter table seat_times
  add column version integer not null default 1,
  add column series_id uuid,
  -- Set when staff enter, move or extend the booking; the renter may then cancel until it starts.
  add column is_cutoff_waived boolean not null default false,
  add column staff_added_slots integer not null default 0,
  -- Visible to the hairdresser only.
  add column memo text,
  -- When the reminder of the cancellation deadline is due. Cleared once it is sent.
  add column remind_at timestamptz,
  add check (staff_added_slots between 0 and slots);
create index seat_times_series on seat_times (series_id) where series_id is not null;
create index seat_times_reminder on seat_times (remind_at) where remind_at is not null;

create type booking_event_kind as enum ('created', 'extended', 'shortened', 'moved', 'cancelled');

-- Each row holds the booking's seat, time and price as they were after the event.
create table booking_events (
  booking_id uuid not null references seat_times,
  version integer not null,
  kind booking_event_kind not null,
  side party_side not null,
  -- Null if the event followed from a deletion or suspension.
  actor_id uuid,
  seat_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  price_yen integer not null,
  created_at timestamptz not null,
  primary key (booking_id, version)
);

create table seat_watches (
  id uuid primary key default gen_random_uuid(),
  hairdresser_id uuid not null references users,
  salon_id uuid not null,
  seat_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  foreign key (seat_id, salon_id) references seats (id, salon_id),
  constraint seat_watches_time unique (hairdresser_id, seat_id, start_at, end_at)
);
create index seat_watches_salon on seat_watches (salon_id, start_at);
