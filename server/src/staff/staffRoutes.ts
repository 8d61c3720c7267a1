import { assertPermission, idSchema, type MemberAddress, memberUpdateSchema } from '@lintel/domain';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { registerInvitationRoutes } from './invitationRoutes';
import { updateMember } from './updateMember';

export function registerStaffRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/members/addresses',
    { onRequest: app.requireMember },
    async ({ member }, reply): Promise<MemberAddress[]> => {
      assertPermission(member, 'manageOrganisation');
      reply.header('cache-control', 'no-store');
      return dependencies.database
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select(['members.id as memberId', 'address'])
        .where('orgId', '=', member.orgId)
        .execute();
    },
  );

  app.patch(
    '/members/:id',
    { onRequest: app.requireMember, schema: { params: z.object({ id: idSchema }), body: memberUpdateSchema } },
    ({ member, params, body }) => updateMember(dependencies, member, params.id, body),
  );

  registerInvitationRoutes(app, dependencies);
}
