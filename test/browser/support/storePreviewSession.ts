import { SECURE_STORAGE_KEYS } from '@/services/storageKeys';

/** Makes the preview use `serverUrl`, signed in with `session` if there is one, from its first load. */
export function storePreviewSession(page, serverUrl, session = null) {
  const storedValues = { 'preview.apiUrl': serverUrl, [SECURE_STORAGE_KEYS.session]: JSON.stringify(session) };
  return page.addInitScript((values) => localStorage.length === 0 && Object.assign(localStorage, values), storedValues);
}
