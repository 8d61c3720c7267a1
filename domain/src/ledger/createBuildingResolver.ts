import type { Building, Community } from '../entities';
import type { OperationContext } from '../operations/defineOperation';
import { isNotDeleted } from '../operations/recordReader';
import type { LedgerError } from './contract';
import { createCellError } from './createRowReader';
import { groupRecords } from './groupRecords';
import type { LedgerRecords } from './loadLedgerRecords';
import type { LedgerEntry } from './parseLedgerRow';
import { getTextKey } from './sheet';

export interface ImportContext extends OperationContext {
  createId: () => string;
  /** Awaited for each row, so that the caller can let other work run during a long import. */
  yieldAfterTimeSlice: () => Promise<void>;
}

export interface ResolvedBuilding {
  community: Community;
  building: Building;
  isNewBuilding: boolean;
}

/** Ignores trailing punctuation, and the curly apostrophe that autocorrection puts in. */
function getNameKey(name: string): string {
  return getTextKey(name)
    .replace(/[.,;。、]+$/, '')
    .replace(/’/g, "'");
}

/** `杭州` and `杭州市` are one city. */
function getCommunityKey({ name, city }: Pick<Community, 'name' | 'city'>): string {
  return `${getNameKey(name)} ${getNameKey(city).replace(/市$/, '')}`;
}

function getBuildingKey({ communityId, name }: Pick<Building, 'communityId' | 'name'>): string {
  return `${communityId} ${getNameKey(name)}`;
}

/** Finds each entry's community and building by name, and creates those that do not exist. */
export function createBuildingResolver(records: LedgerRecords, { member, now, createId }: ImportContext) {
  const communities = records.communities.filter(isNotDeleted);
  const communitiesByName = groupRecords(communities, ({ name }) => getNameKey(name));
  const communitiesByKey = groupRecords(communities, getCommunityKey);
  const buildingsByKey = groupRecords(records.buildings.filter(isNotDeleted), getBuildingKey);
  const newCommunities = new Set<Community>();
  const newBuildings = new Set<Building>();

  /** Two cities can each have a community of one name. A missing city, on either side, matches any city. */
  function findCommunities({ name, city }: LedgerEntry['community']): Community[] | undefined {
    if (city === '') return communitiesByName.get(getNameKey(name));
    return (
      communitiesByKey.get(getCommunityKey({ name, city })) ?? communitiesByKey.get(getCommunityKey({ name, city: '' }))
    );
  }

  function addCommunity(fields: LedgerEntry['community']): Community {
    const community: Community = {
      id: createId(),
      orgId: member.orgId,
      ...fields,
      doorSystemSiteId: null,
      createdAt: now,
      deletedAt: null,
    };
    const nameKey = getNameKey(community.name);
    communitiesByName.set(nameKey, [community, ...(communitiesByName.get(nameKey) ?? [])]);
    communitiesByKey.set(getCommunityKey(community), [community]);
    newCommunities.add(community);
    return community;
  }

  /** A ledger can give the city and address in any one of a community's rows. */
  function completeCommunity(community: Community, { city, address }: LedgerEntry['community']): void {
    community.address ||= address;
    if (community.city !== '' || city === '') return;
    communitiesByKey.delete(getCommunityKey(community));
    community.city = city;
    communitiesByKey.set(getCommunityKey(community), [community]);
  }

  function addBuilding(fields: Pick<Building, 'communityId' | 'name' | 'floors'>): Building {
    const building: Building = { id: createId(), ...fields, gatewayId: null, deletedAt: null };
    buildingsByKey.set(getBuildingKey(building), [building]);
    newBuildings.add(building);
    return building;
  }

  function resolveBuilding(entry: LedgerEntry): ResolvedBuilding | { errors: LedgerError[] } {
    const [existingCommunity, otherCommunity] = findCommunities(entry.community) ?? [];
    if (otherCommunity) return { errors: [createCellError(entry.row, 'community', 'ambiguous_name')] };
    const community = existingCommunity ?? addCommunity(entry.community);
    if (newCommunities.has(community)) completeCommunity(community, entry.community);

    const buildingFields = { communityId: community.id, ...entry.building };
    const [existingBuilding, otherBuilding] = buildingsByKey.get(getBuildingKey(buildingFields)) ?? [];
    if (otherBuilding) return { errors: [createCellError(entry.row, 'building', 'ambiguous_name')] };
    const building = existingBuilding ?? addBuilding(buildingFields);
    const isNewBuilding = newBuildings.has(building);
    if (isNewBuilding) building.floors = Math.max(building.floors, entry.building.floors);
    return { community, building, isNewBuilding };
  }

  return { resolveBuilding, newCommunities, newBuildings };
}
