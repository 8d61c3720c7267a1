import type { z } from 'zod';

import { CREDENTIAL_OPERATIONS } from '../credentials';
import { PROPERTY_OPERATIONS } from '../properties';
import { REPAIR_OPERATIONS } from '../repairs';
import { TENANCY_OPERATIONS } from '../tenancies';

/** Every edit that the outbox can carry, by its `op` name. */
export const OPERATIONS = {
  ...PROPERTY_OPERATIONS,
  ...TENANCY_OPERATIONS,
  ...CREDENTIAL_OPERATIONS,
  ...REPAIR_OPERATIONS,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationPayload<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['payloadSchema']>;

/** An operation's name with its payload. Narrowing `op` narrows `payload`. */
export type Edit = { [Name in OperationName]: { op: Name; payload: OperationPayload<Name> } }[OperationName];

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];
