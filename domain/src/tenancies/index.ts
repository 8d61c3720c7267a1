import { checkInTenant } from './checkInTenant';
import { moveOutTenant } from './moveOutTenant';

export * from './identityDocument';
export * from './leaseTerm';
export { findDeductionError, findMoveOutDateError, getDepositRefund } from './moveOutTenant';

export const TENANCY_OPERATIONS = { checkInTenant, moveOutTenant };
