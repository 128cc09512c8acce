-- Rows are stored in order of time, so with many salons each row of one salon is on a page of its
-- own. These indexes hold a salon's rows together, with the columns that its lists and totals read.

-- Taken first, because upgrading a lock later could deadlock with a request in progress. Reads of
-- applications stay possible, because they can follow a read of either other table.
lock table applications in exclusive mode;
lock table threads, seat_times;

create index applications_pending on applications (salon_id) where status = 'sent';

alter table threads add column last_message_text text;
drop index threads_salon;
update threads set last_message_text = left(text, 200)
from messages where thread_id = threads.id and sequence = last_sequence;
create index threads_salon on threads (salon_id, last_message_at, id)
  include (hairdresser_id, last_sequence, last_message_text);

-- A writer must advance last_sequence before or within the statement that inserts the message.
create function copy_last_message_text() returns trigger language plpgsql as $$
begin
  update threads set last_message_text = left(text, 200)
  from new_messages where thread_id = threads.id and sequence = last_sequence;
  return null;
end $$;
create trigger copy_last_message_text after insert on messages
  referencing new table as new_messages
  for each statement execute function copy_last_message_text();

drop index seat_times_salon, seat_times_unbilled;
create index seat_times_salon on seat_times (salon_id, start_at)
  include (id, seat_id, hairdresser_id, contract_id, end_at, kind, status, business_date, slots,
    staff_added_slots, price_per_slot_yen);
create index seat_times_unbilled on seat_times (salon_id, business_date)
  include (id, seat_id, hairdresser_id, contract_id, kind, start_at, end_at, slots,
    staff_added_slots, price_per_slot_yen)
  where invoice_id is null and status = 'confirmed';

-- An index-only scan still visits each page that has changed since the last vacuum.
alter table threads set (autovacuum_vacuum_scale_factor = 0.01);
alter table seat_times
  set (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
