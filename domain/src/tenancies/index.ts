import { checkInTenant } from './checkInTenant';
import { moveOutTenant } from './moveOutTenant';
import { recordUnmanagedAccessRemoved } from './recordUnmanagedAccessRemoved';
import { renewLease } from './renewLease';
import { updateTenancy } from './updateTenancy';
import { updateTenant } from './updateTenant';

export * from './applyLeaseDates';
export * from './identityDocument';
export * from './leaseTerm';
export { findDeductionError, findMoveOutDateError, getDepositRefund } from './moveOutTenant';
export * from './startTenancy';
export { findLeaseCorrectionErrors } from './updateTenancy';
export { isTenantIncomplete } from './updateTenant';

export const TENANCY_OPERATIONS = {
  checkInTenant,
  moveOutTenant,
  renewLease,
  updateTenancy,
  updateTenant,
  recordUnmanagedAccessRemoved,
};
