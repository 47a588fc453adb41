import BlobUtil from 'react-native-blob-util';

export const toFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Deletes a file or a directory tree. Android's `unlink` rejects a missing path. */
export const deleteIfExists = async (path: string): Promise<void> => {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
};
