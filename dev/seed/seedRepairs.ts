import type { Member } from '@lintel/domain';

import type { SeedContext } from './seedContext';
import type { SeededTenancy } from './seedTenancies';

export async function seedRepairs(_context: SeedContext, _tenancies: SeededTenancy[], _staff: Member): Promise<void> {}
