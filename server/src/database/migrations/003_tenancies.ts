export const TENANCIES_SQL = `
create table tenants (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  name text not null,
  document_type text not null check (document_type in ('resident_id', 'other')),
  id_number_last_four text,
  id_number_ciphertext bytea,
  phone text,
  note text,
  primary key (org_id, id),
  foreign key (org_id, room_id) references rooms
);
create index on tenants (org_id, version, id);

create table tenancies (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  tenant_id uuid not null,
  occupants integer not null check (occupants between 1 and 10),
  start_date date not null,
  end_date date not null check (end_date > start_date),
  rent integer not null check (rent >= 0),
  deposit integer not null,
  status text not null check (status in ('active', 'ended')),
  previous_terms jsonb not null,
  check_in_meter_note text,
  moved_out_at date,
  deposit_deduction integer not null check (deposit_deduction between 0 and deposit),
  deduction_reason text,
  meter_note text,
  has_unmanaged_access boolean not null,
  primary key (org_id, id),
  foreign key (org_id, room_id) references rooms,
  foreign key (org_id, tenant_id) references tenants
);
create index on tenancies (org_id, version, id);
create index on tenancies (room_id);
create unique index on tenancies (room_id, org_id) where status = 'active';
`;
