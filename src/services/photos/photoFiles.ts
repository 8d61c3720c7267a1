import type { StorageServices } from '../device/storageServices';

const EXTENSION = '.jpg';

/** One member's photos that wait for upload. They are documents, because the OS may clear its cache. */
export function createPhotoFiles({ documentFiles, cryptography }: StorageServices, memberId: string) {
  const directory = `photos/${memberId}`;
  const getPath = (photoId: string) => `${directory}/${photoId}${EXTENSION}`;
  return {
    /** Returns the new photo's id, which an edit's payload refers to. */
    async savePhoto(bytes: Uint8Array): Promise<string> {
      const photoId = cryptography.createId();
      await documentFiles.writeFile(getPath(photoId), bytes);
      return photoId;
    },
    readPhoto: (photoId: string) => documentFiles.readFile(getPath(photoId)),
    getPhotoUri: (photoId: string) => documentFiles.getFileUri(getPath(photoId)),
    async deletePhotos(photoIds: string[]): Promise<void> {
      for (const photoId of photoIds) await documentFiles.deleteFile(getPath(photoId));
    },
    async listPhotoIds(): Promise<string[]> {
      const fileNames = await documentFiles.listFileNames(directory);
      return fileNames.map((fileName) => fileName.replace(EXTENSION, ''));
    },
  };
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
