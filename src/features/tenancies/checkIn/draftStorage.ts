import { StorageError, type StorageServices } from '@/services/device/storageServices';
import { getCheckInDraftKey, SECURE_STORAGE_KEYS } from '@/services/storageKeys';

import type { AccessChoice } from '../../credentials/issue/accessChoice';
import type { LeaseFormValues, TenantFormValues } from '../tenancyFormSchemas';

/** The input of the three steps, as typed. */
export interface CheckInValues {
  tenant: TenantFormValues;
  lease: LeaseFormValues;
  occupants: { name: string; choices: AccessChoice[] }[];
}

interface CheckInDraft {
  routeParams: { roomId: string; rejectedItemId?: string };
  values: CheckInValues;
}

/** One member's unfinished check-in. It holds an ID number, so it is encrypted with the outbox's key. */
export function createDraftStorage(
  { keyValueStorage, secureStorage, cryptography }: StorageServices,
  memberId: string,
) {
  const storageKey = getCheckInDraftKey(memberId);

  async function readEncryptionKey(): Promise<string> {
    const key = await secureStorage.getItem(SECURE_STORAGE_KEYS.outboxEncryptionKey);
    if (key === null) throw new Error(`${SECURE_STORAGE_KEYS.outboxEncryptionKey} is missing from secure storage`);
    return key;
  }

  return {
    async saveDraft(draft: CheckInDraft): Promise<void> {
      try {
        const ciphertext = await cryptography.encryptText(await readEncryptionKey(), JSON.stringify(draft));
        await keyValueStorage.setItem(storageKey, ciphertext);
      } catch (cause) {
        throw new StorageError(`could not write ${storageKey}`, { cause });
      }
    },
    /** Resolves to null when there is no readable draft. */
    async loadDraft(): Promise<CheckInDraft | null> {
      try {
        const ciphertext = await keyValueStorage.getItem(storageKey);
        if (ciphertext === null) return null;
        return JSON.parse(await cryptography.decryptText(await readEncryptionKey(), ciphertext)) as CheckInDraft;
      } catch {
        return null;
      }
    },
    /** Never rejects. After a failure, the draft is deleted with the member's cache. */
    async deleteDraft(): Promise<void> {
      await Promise.allSettled([keyValueStorage.multiRemove([storageKey])]);
    },
  };
}
