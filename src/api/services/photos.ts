import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../client';
import { ConnectionError } from '../errors';

export async function uploadPhoto(client: ApiClient, photoId: string, bytes: Uint8Array): Promise<void> {
  // The copy gives an ArrayBuffer of exactly these bytes, which is the body type that axios sends as is.
  const { status } = await client.put(`/photos/${photoId}`, new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (status !== 204) throw new ConnectionError(`the ${status} response does not confirm photo ${photoId}`);
}

/** The request that an image view makes for a repair photo. */
export function getPhotoSource(client: ApiClient, photoId: string) {
  const { Authorization } = client.defaults.headers;
  return {
    uri: client.getUri({ url: `/photos/${photoId}` }),
    headers: typeof Authorization === 'string' ? { Authorization } : undefined,
  };
}
