import type { CalendarDate } from '../entities';
import { hasWrongCheckCharacter } from '../input/idNumber';
import { isTenancyOverdue } from '../tenancies/leaseTerm';
import { isTenantIncomplete } from '../tenancies/updateTenant';
import type { BuildingAddition, LedgerWarning } from './contract';
import type { PlannedEntry } from './createEntryPlanner';

const LISTED_ROW_COUNT = 5;

const WARNING_CONDITIONS: Record<LedgerWarning['kind'], (plannedEntry: PlannedEntry, today: CalendarDate) => boolean> =
  {
    derivedFloor: ({ isNewRoom, entry }) => isNewRoom && entry.isFloorDerived,
    missingDeposit: ({ checkIn, entry }) => checkIn !== null && entry.isDepositMissing,
    incompleteTenant: ({ checkIn }) => checkIn !== null && isTenantIncomplete(checkIn.tenant),
    wrongCheckCharacter: ({ entry: { tenancy } }) =>
      tenancy?.tenant.documentType === 'resident_id' && hasWrongCheckCharacter(tenancy.tenant.idNumber ?? ''),
    overdueLease: ({ checkIn }, today) => checkIn !== null && isTenancyOverdue(checkIn.tenancy, today),
  };

export function listWarnings(plannedEntries: PlannedEntry[], today: CalendarDate): LedgerWarning[] {
  const kinds = Object.keys(WARNING_CONDITIONS) as LedgerWarning['kind'][];
  return kinds.flatMap((kind) => {
    const matchingEntries = plannedEntries.filter((plannedEntry) => WARNING_CONDITIONS[kind](plannedEntry, today));
    const firstRows = matchingEntries.slice(0, LISTED_ROW_COUNT).map(({ entry }) => entry.row.address);
    return firstRows.length > 0 ? { kind, rowCount: matchingEntries.length, firstRows } : [];
  });
}

export function listBuildingAdditions(plannedEntries: PlannedEntry[]): BuildingAddition[] {
  const additionsByBuildingId = new Map<string, BuildingAddition>();
  for (const { community, building, isNewBuilding, isNewRoom, checkIn } of plannedEntries) {
    const { roomCount = 0, tenancyCount = 0 } = additionsByBuildingId.get(building.id) ?? {};
    additionsByBuildingId.set(building.id, {
      communityName: community.name,
      buildingName: building.name,
      isNewBuilding,
      roomCount: roomCount + (isNewRoom ? 1 : 0),
      tenancyCount: tenancyCount + (checkIn ? 1 : 0),
    });
  }
  return [...additionsByBuildingId.values()];
}
