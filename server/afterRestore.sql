-- Run once on a restored database, before any server starts. See docs/deployment.md.
begin;

-- Phones and doors may hold counters from after the backup, so adding 1 is not enough. The number
-- of seconds since 2020 exceeds all of them, also when the same backup is restored twice.
create temporary table restore on commit drop as
select extract(epoch from now() - timestamptz '2020-01-01 00:00Z')::integer as counter;

-- Voids every sync cursor: each phone replaces its cache and keeps its outbox.
update members set scope_version = greatest(scope_version + 1, counter) from restore;

-- A door refuses a revision below the one that it holds.
update credentials set revision = greatest(revision + 1, counter), locked_until = null
from restore where state <> 'revoked';

-- The reader's event for an open enrolment would name the old revision.
update credentials set state = 'pending', enrolment_deadline = null where state = 'enrolling';

-- Each door must confirm the restored dates. It refuses for a credential that was revoked after the backup.
update credentials set attempts = 0, last_error = null, next_attempt_at = created_at
where state in ('pending', 'active', 'revoking');

commit;
