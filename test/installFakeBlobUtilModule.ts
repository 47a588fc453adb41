import {NativeModules} from 'react-native';

/**
 * Replaces react-native-blob-util's native module with an in-memory file system
 * that fails where the Android one does. Returns the base64 contents by path.
 */
export const installFakeBlobUtilModule = (): Map<string, string> => {
  const files = new Map<string, string>();
  const findPaths = (root: string) =>
    [...files.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );

  NativeModules.ReactNativeBlobUtil = {
    addListener: () => {},
    removeListeners: () => {},
    // The library warns on import unless these two exist.
    fetchBlob: () => {},
    fetchBlobForm: () => {},
    getConstants: () => ({DocumentDir: '/app/files', CacheDir: '/app/cache'}),
    writeFile: async (path: string, encoding: BufferEncoding, data: string) => {
      const bytes = Buffer.from(data, encoding);
      files.set(path, bytes.toString('base64'));
    },
    exists: (path: string, callback: (exists: boolean) => void) =>
      callback(findPaths(path).length > 0),
    ls: async (directory: string) => {
      const paths = findPaths(directory);
      if (paths.length === 0) {
        throw new Error(`No such file '${directory}'`);
      }
      return paths.map(path => path.slice(directory.length + 1));
    },
    unlink: (root: string, callback: (error: string | null) => void) => {
      const paths = findPaths(root);
      paths.forEach(path => files.delete(path));
      callback(paths.length > 0 ? null : `Failed to delete '${root}'`);
    },
  };
  return files;
};
