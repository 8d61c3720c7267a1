export const ACCOUNTS_SQL = `
create table users (
  id uuid primary key,
  address text not null unique,
  language text not null,
  last_member_id uuid,
  created_at timestamptz not null
);

create table organisations (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  created_at timestamptz not null,
  version bigint not null default 0
);

create table members (
  org_id uuid not null references organisations,
  id uuid not null,
  version bigint not null,
  user_id uuid not null references users,
  display_name text not null,
  role text not null check (role in ('manager', 'staff')),
  community_ids uuid[] not null,
  active boolean not null,
  scope_version integer not null default 1,
  primary key (org_id, id),
  unique (user_id, org_id)
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  org_id uuid,
  member_id uuid,
  expires_at timestamptz not null,
  foreign key (org_id, member_id) references members
);

create table verification_codes (
  address text primary key,
  code_hash text not null,
  wrong_try_count integer not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key text primary key,
  request_count integer not null,
  expires_at timestamptz not null
);

create table invitations (
  org_id uuid not null references organisations,
  id uuid not null unique,
  inviter_id uuid not null,
  address text not null,
  display_name text not null,
  role text not null check (role in ('manager', 'staff')),
  community_ids uuid[] not null,
  expires_at timestamptz not null,
  primary key (org_id, id),
  unique (address, org_id),
  foreign key (org_id, inviter_id) references members
);

create table audit_events (
  org_id uuid not null,
  id bigint generated always as identity,
  member_id uuid not null,
  action text not null,
  record_id uuid not null,
  community_id uuid,
  room_id uuid,
  subject_name text not null,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, member_id) references members
);
create index on audit_events (org_id, community_id, id);
create index on audit_events (org_id, member_id, id);
`;
