import { createRepairTicket } from './createRepairTicket';
import { addRepairNote, updateRepairTicket } from './editOperations';
import { markNotificationsRead } from './notifications';
import { assignRepairTicket, startRepairTicket, transitionRepairTicket } from './statusOperations';
import { addRepairPhotos } from './ticketPhotos';

export { createTenantTicket, type TicketFields, ticketFieldsSchema } from './createRepairTicket';
export { summarizeTicket } from './describeTicket';
export { canWorkInCommunity, NOTIFICATIONS_PER_EDIT } from './notifications';
export { REPAIR_PHOTO_LONG_SIDE_PIXELS } from './ticketPhotos';
export { canTransitionTicket, hasWorkNote, isTicketOpen } from './ticketStatus';

export const REPAIR_OPERATIONS = {
  createRepairTicket,
  assignRepairTicket,
  startRepairTicket,
  transitionRepairTicket,
  updateRepairTicket,
  addRepairNote,
  addRepairPhotos,
  markNotificationsRead,
};
