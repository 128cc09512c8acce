create table billing_details (
  salon_id uuid primary key references salons,
  legal_name text not null,
  registration_no text,
  bank_account jsonb not null,
  account_holder text not null default '',
  due_day integer not null check (due_day between 1 and 31)
);

create table invoices (
  id uuid primary key default gen_random_uuid(),
  sort_order integer not null generated always as identity,
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  contract_id uuid not null references contracts,
  -- Counts from 1 without gaps for each salon.
  number integer not null,
  month text not null,
  issued_at timestamptz not null,
  due_date date not null,
  issuer jsonb not null,
  recipient jsonb not null,
  lines jsonb not null,
  adjustments jsonb not null,
  total_yen bigint not null check (total_yen >= 0),
  tax_yen bigint not null,
  -- The number of the cancelled invoice that this one corrects.
  replaces_number integer,
  -- Received under the invoices that this one corrects.
  prepaid_yen bigint not null default 0 check (prepaid_yen >= 0),
  paid_at timestamptz,
  cancelled_at timestamptz,
  pdf_file_id uuid references files,
  unique (salon_id, number),
  unique (salon_id, replaces_number),
  foreign key (salon_id, replaces_number) references invoices (salon_id, number)
);
create unique index invoices_live on invoices (salon_id, month, hairdresser_id)
  where cancelled_at is null;
create index invoices_salon on invoices (salon_id, sort_order);
create index invoices_hairdresser on invoices (hairdresser_id, sort_order);
create index invoices_pdf on invoices (pdf_file_id);

create function protect_invoice() returns trigger language plpgsql as $$
declare
  mutable_columns text[] := '{}';
begin
  if old.cancelled_at is null then
    mutable_columns := mutable_columns || '{paid_at,cancelled_at}';
  end if;
  if old.pdf_file_id is null then
    mutable_columns := mutable_columns || '{pdf_file_id}';
  end if;
  if tg_op = 'DELETE' or to_jsonb(new) - mutable_columns <> to_jsonb(old) - mutable_columns then
    raise integrity_constraint_violation using message = format('invoice %s is immutable', old.id);
  end if;
  return new;
end $$;
create trigger protect_invoice before update or delete on invoices
  for each row execute function protect_invoice();

-- A single column, so that no booking can be on two live invoices.
alter table seat_times add column invoice_id uuid references invoices;
create index seat_times_invoice on seat_times (invoice_id) where invoice_id is not null;
create index seat_times_unbilled on seat_times (salon_id, business_date)
  where invoice_id is null and status = 'confirmed';

create function protect_invoiced_booking() returns trigger language plpgsql as $$
declare
  -- `slots` is listed because a generated column is not yet computed in a BEFORE trigger.
  mutable_columns text[] := '{memo,series_id,remind_at,slots}';
begin
  if (select cancelled_at is not null from invoices where id = old.invoice_id) then
    mutable_columns := mutable_columns || '{invoice_id}';
  end if;
  if tg_op = 'DELETE' or to_jsonb(new) - mutable_columns <> to_jsonb(old) - mutable_columns then
    raise integrity_constraint_violation using message = format('booking %s is invoiced', old.id);
  end if;
  return new;
end $$;
create trigger protect_invoiced_booking before update or delete on seat_times
  for each row when (old.invoice_id is not null) execute function protect_invoiced_booking();

-- Dates only: the notices to the health centre have medical attachments, which are never stored.
create table roster_records (
  salon_id uuid not null references salons,
  hairdresser_id uuid not null references users,
  licence_seen_on date,
  notice_filed_on date,
  primary key (salon_id, hairdresser_id)
);
