import type { Member, Role } from './entities';
import { DomainError } from './errors';

const ROLES_BY_PERMISSION = {
  checkIn: ['manager', 'staff'],
  retryCredential: ['manager', 'staff'],
  workRepairs: ['manager', 'staff'],
  setMaintenance: ['manager', 'staff'],
  /** For an unoccupied room. An occupied one needs `manageCredentials`. */
  issueVisitorPasscode: ['manager', 'staff'],
  manageTenancies: ['manager'],
  manageCredentials: ['manager'],
  manageProperties: ['manager'],
  /** Staff, roles, settings, import, export, the activity log and full ID numbers. */
  manageOrganisation: ['manager'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(member: Pick<Member, 'role'>, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(member.role);
}

export function assertPermission(member: Pick<Member, 'role'>, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw new DomainError('forbidden', `role ${member.role} lacks permission ${permission}`);
  }
}

export function canSeeCommunity(member: Pick<Member, 'role' | 'communityIds'>, communityId: string): boolean {
  return member.role === 'manager' || member.communityIds.includes(communityId);
}
