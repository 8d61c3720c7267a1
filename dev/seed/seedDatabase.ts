import { getCalendarDate } from '@lintel/domain';

import { listMemberships, upsertUser } from '../../server/src/auth/accounts';
import { createOrganisation } from '../../server/src/organisations/createOrganisation';
import type { DevServer } from '../server/createDevServer';
import { TEST_LOGINS } from '../testLogins';
import { seedCredentials } from './seedCredentials';
import { seedProperties } from './seedProperties';
import { seedRepairs } from './seedRepairs';
import { seedStaff } from './seedStaff';
import { seedTenancies } from './seedTenancies';

const ORGANISATION = { name: 'Anju Apartments', timeZone: 'Asia/Shanghai', displayName: 'Lin Wei' };

/** Creates a sample portfolio through the real operations, unless the manager login already has one. */
export async function seedDatabase(devServer: DevServer): Promise<void> {
  const { dependencies } = devServer;
  const user = await upsertUser(dependencies, TEST_LOGINS.manager, 'en');
  if ((await listMemberships(dependencies.database, user.id)).length > 0) return;

  const manager = await createOrganisation(dependencies, user, ORGANISATION);
  const now = dependencies.clock.getNow();
  const context = { devServer, manager, now, today: getCalendarDate(now, ORGANISATION.timeZone) };
  const rooms = await seedProperties(context);
  const staff = await seedStaff(context, rooms);
  const tenancies = await seedTenancies(context, rooms);
  await seedCredentials(context, tenancies);
  await seedRepairs(context, tenancies, staff);
}
