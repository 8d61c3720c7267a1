export const CREDENTIALS_SQL = `
create table credentials (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  tenancy_id uuid,
  holder_name text not null,
  type text not null check (type in ('passcode', 'fingerprint', 'face')),
  face_photo_ref uuid,
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  end_date_override date,
  consent jsonb check (type = 'passcode' or consent is not null),
  state text not null check (state in ('pending', 'active', 'enrolling', 'revoking', 'revoked', 'failed')),
  device_ref text,
  last_error text,
  attempts integer not null,
  revision integer not null,
  next_attempt_at timestamptz check (state not in ('pending', 'revoking') or next_attempt_at is not null),
  door_site_id text not null,
  door_gateway_id text not null,
  enrolment_deadline timestamptz,
  needs_reset boolean not null,
  revoked_at timestamptz,
  removed_by_member_id uuid,
  created_at timestamptz not null,
  secret_hash text,
  passcode_ciphertext bytea check (passcode_ciphertext is null or state = 'pending'),
  locked_until timestamptz,
  primary key (org_id, id),
  foreign key (org_id, room_id) references rooms,
  foreign key (org_id, tenancy_id) references tenancies
);
create index on credentials (org_id, version, id);
create index on credentials (room_id);
create index on credentials (secret_hash) where state <> 'revoked';
create index on credentials (face_photo_ref) where face_photo_ref is not null;
create index on credentials (next_attempt_at) where next_attempt_at is not null;

create table door_grants (
  org_id uuid not null,
  credential_id uuid not null,
  id bigint generated always as identity,
  revision integer not null,
  site_id text not null,
  gateway_id text not null,
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  primary key (org_id, credential_id, id),
  foreign key (org_id, credential_id) references credentials on delete cascade
);
`;
