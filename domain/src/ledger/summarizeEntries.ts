import type { CalendarDate } from '../entities';
import { hasWrongCheckCharacter } from '../input/idNumber';
import { isTenancyOverdue } from '../tenancies/leaseTerm';
import { isTenantIncomplete } from '../tenancies/updateTenant';
import { type BuildingAddition, LEDGER_WARNINGS, type LedgerReport, type LedgerWarning } from './contract';
import type { PlannedEntry } from './createEntryPlanner';

const WARNING_CONDITIONS: Record<LedgerWarning, (plannedEntry: PlannedEntry, today: CalendarDate) => boolean> = {
  derivedFloor: ({ isNewRoom, entry }) => isNewRoom && entry.isFloorDerived,
  missingDeposit: ({ checkIn, entry }) => checkIn !== null && entry.isDepositMissing,
  incompleteTenant: ({ checkIn }) => checkIn !== null && isTenantIncomplete(checkIn.tenant),
  wrongCheckCharacter: ({ entry: { tenancy } }) =>
    tenancy?.tenant.documentType === 'resident_id' && hasWrongCheckCharacter(tenancy.tenant.idNumber ?? ''),
  overdueLease: ({ checkIn }, today) => checkIn !== null && isTenancyOverdue(checkIn.tenancy, today),
};

export function countWarnings(plannedEntries: PlannedEntry[], today: CalendarDate): LedgerReport['warningCounts'] {
  const warningCounts: LedgerReport['warningCounts'] = {};
  for (const warning of LEDGER_WARNINGS) {
    const rowCount = plannedEntries.filter((plannedEntry) => WARNING_CONDITIONS[warning](plannedEntry, today)).length;
    if (rowCount > 0) warningCounts[warning] = rowCount;
  }
  return warningCounts;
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
