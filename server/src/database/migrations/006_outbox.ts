export const OUTBOX_SQL = `
create table outbox_outcomes (
  org_id uuid not null,
  member_id uuid not null,
  id uuid not null,
  version bigint not null,
  result jsonb,
  error jsonb,
  primary key (org_id, member_id, id),
  foreign key (org_id, member_id) references members,
  check ((result is null) <> (error is null))
);
create index on outbox_outcomes (org_id, member_id, version, id) where error is null;

create table photos (
  org_id uuid not null references organisations,
  id uuid not null,
  uploader_id uuid,
  kind text check (kind in ('face', 'repair')),
  community_id uuid,
  upload_hash text not null,
  short_side_pixels integer not null,
  bytes bytea not null,
  uploaded_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, uploader_id) references members,
  foreign key (org_id, community_id) references communities,
  check ((kind is null) = (community_id is null))
);
create index on photos (uploaded_at) where kind is null;
create index on photos (org_id) where kind = 'face';
`;
