import { z } from 'zod';

import { type Member, ROLES } from '../entities';
import { idSchema, nameSchema } from '../input/fieldSchemas';
import { canSeeCommunity } from '../permissions';

export const memberFieldsSchema = z.object({
  displayName: nameSchema,
  role: z.enum(ROLES),
  communityIds: z.array(idSchema).transform((ids) => [...new Set(ids)]),
});

export const memberUpdateSchema = memberFieldsSchema.extend({ active: z.boolean() }).partial();
export type MemberUpdate = z.output<typeof memberUpdateSchema>;

export function isActiveManager({ role, active }: Member): boolean {
  return active && role === 'manager';
}

export function isLastActiveManager(member: Member, members: Member[]): boolean {
  return isActiveManager(member) && !members.some((other) => other.id !== member.id && isActiveManager(other));
}

/** Removes the ids of communities that `viewer` cannot see from the scope of `member`. */
export function redactMember(member: Member, viewer: Member): Member {
  return { ...member, communityIds: member.communityIds.filter((id) => canSeeCommunity(viewer, id)) };
}
