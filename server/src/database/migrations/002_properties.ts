export const PROPERTIES_SQL = `
create table communities (
  org_id uuid not null references organisations,
  id uuid not null,
  version bigint not null,
  name text not null,
  city text not null,
  address text not null,
  door_system_site_id text,
  created_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id)
);
create index on communities (org_id, version, id);

create table buildings (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  name text not null,
  floors integer not null check (floors between 1 and 200),
  gateway_id text,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, community_id) references communities
);
create index on buildings (org_id, version, id);

create table rooms (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  building_id uuid not null,
  community_id uuid not null,
  number text not null,
  floor integer not null,
  area_m2 double precision,
  rent_monthly integer check (rent_monthly >= 0),
  status text not null check (status in ('vacant', 'occupied', 'maintenance')),
  current_tenancy_id uuid,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, building_id) references buildings,
  foreign key (org_id, community_id) references communities,
  check ((status = 'occupied') = (current_tenancy_id is not null))
);
create index on rooms (org_id, version, id);
create index on rooms (building_id);
create index on rooms (community_id);
create unique index on rooms (building_id, upper(number), org_id) where deleted_at is null;
`;
