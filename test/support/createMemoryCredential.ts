import { createMemoryOrganisation } from './createMemoryOrganisation';
import { buildPasscodeRequest } from './payloads';

/** A tenant's credential in an organisation in memory, with the `syncFields` that the worker would have set. */
export async function createMemoryCredential(syncFields, request = buildPasscodeRequest()) {
  const organisation = await createMemoryOrganisation();
  const { credentialId } = await organisation.checkInTenant({ credentials: [request] });
  const getCredential = () => organisation.findRecord('credentials', credentialId);
  organisation.putRecord('credentials', { ...getCredential(), nextAttemptAt: null, ...syncFields });
  return {
    organisation,
    getCredential,
    runOperation: (op, payload = {}, options?) => organisation.runOperation(op, { credentialId, ...payload }, options),
  };
}
