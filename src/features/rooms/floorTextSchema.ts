import { type Building, createNumberTextSchema, floorSchema } from '@lintel/domain';

export function createFloorTextSchema({ floors }: Pick<Building, 'floors'>) {
  return createNumberTextSchema(floorSchema.max(floors, 'floor_above_building'));
}
