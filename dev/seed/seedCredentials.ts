import type { SeedContext } from './seedContext';
import type { SeededTenancy } from './seedTenancies';

export async function seedCredentials(_context: SeedContext, _tenancies: SeededTenancy[]): Promise<void> {}
