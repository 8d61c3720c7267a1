import { createBuilding, deleteBuilding, updateBuilding } from './buildingOperations';
import { createCommunity, deleteCommunity, updateCommunity } from './communityOperations';
import { createRooms, deleteRoom, setRoomMaintenance, updateRoom } from './roomOperations';

export { buildingFieldsSchema } from './buildingOperations';
export { communityFieldsSchema } from './communityOperations';
export type { RoomLocation } from './roomLocation';
export * from './roomNumbers';

export const PROPERTY_OPERATIONS = {
  createCommunity,
  updateCommunity,
  deleteCommunity,
  createBuilding,
  updateBuilding,
  deleteBuilding,
  createRooms,
  updateRoom,
  setRoomMaintenance,
  deleteRoom,
};
