create type interview_status as enum ('scheduled', 'done', 'cancelled');
create type party_side as enum ('hairdresser', 'salon');

create table interviews (
  id uuid primary key default gen_random_uuid(),
  sort_order integer not null generated always as identity,
  application_id uuid not null references applications,
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  room_name uuid not null unique default gen_random_uuid(),
  start_at timestamptz not null,
  duration_min integer not null check (duration_min in (30, 45, 60)),
  -- A scheduled interview also counts as done once its room has closed.
  status interview_status not null default 'scheduled',
  -- The SEQUENCE of the calendar entry, by which a calendar replaces the earlier one.
  revision integer not null default 0,
  reminded_at timestamptz,
  -- When both participants were first in the room together.
  met_at timestamptz
);
create unique index interviews_scheduled on interviews (application_id) where status = 'scheduled';
create index interviews_application on interviews (application_id, sort_order);
create index interviews_hairdresser on interviews (hairdresser_id, start_at);
create index interviews_start on interviews (start_at);

-- The primary key limits a room to one participant from each side.
create table room_participants (
  interview_id uuid not null references interviews,
  side party_side not null,
  user_id uuid not null references users,
  -- Identifies one call of one client, and outlives that client's reconnections.
  peer_id uuid not null,
  connection_id uuid not null,
  is_connected boolean not null,
  -- Renewed while the socket is open, because a crashed process leaves is_connected true.
  seen_at timestamptz not null,
  primary key (interview_id, side)
);
create index room_participants_connection on room_participants (connection_id);
