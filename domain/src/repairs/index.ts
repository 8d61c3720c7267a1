export * from './ticketStatus';

export const REPAIR_OPERATIONS = {};
