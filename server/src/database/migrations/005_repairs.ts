export const REPAIRS_SQL = `
create table repair_tickets (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  tenancy_id uuid,
  reported_by text not null,
  source text not null check (source in ('staff', 'tenant_channel')),
  category text not null,
  priority text not null,
  description text not null,
  photo_refs uuid[] not null,
  status text not null check (status in ('open', 'assigned', 'in_progress', 'done', 'closed', 'cancelled')),
  assignee_id uuid,
  cost integer check (cost >= 0),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, room_id) references rooms,
  foreign key (org_id, tenancy_id) references tenancies,
  foreign key (org_id, assignee_id) references members
);
create index on repair_tickets (org_id, version, id);
create index on repair_tickets (room_id);

create table repair_events (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  ticket_id uuid not null,
  actor_id uuid not null,
  assignee_id uuid,
  from_status text not null,
  to_status text not null,
  note text,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, ticket_id) references repair_tickets,
  foreign key (org_id, actor_id) references members
);
create index on repair_events (org_id, version, id);

create table repair_notes (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  ticket_id uuid not null,
  author_id uuid not null,
  text text not null,
  ticket_status text not null,
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, ticket_id) references repair_tickets,
  foreign key (org_id, author_id) references members
);
create index on repair_notes (org_id, version, id);
create index on repair_notes (room_id);

create table notifications (
  org_id uuid not null,
  id uuid not null,
  version bigint not null,
  community_id uuid not null,
  room_id uuid not null,
  member_id uuid not null,
  ticket_id uuid not null,
  kind text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, ticket_id) references repair_tickets,
  foreign key (org_id, member_id) references members
);
create index on notifications (org_id, version, id);
`;
