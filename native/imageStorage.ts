import BlobUtil from 'react-native-blob-util';
import type {ImageStorage} from '../services/ImageStorage';
import {deleteIfExists, toFileUri} from './fileSystem';

// BackupExclusion.swift and AndroidManifest.xml exclude DocumentDir from backups.
const getDirectory = (): string => `${BlobUtil.fs.dirs.DocumentDir}/images`;

const getPath = (fileName: string): string => `${getDirectory()}/${fileName}`;

export const imageStorage: ImageStorage = {
  // `writeFile` creates the missing parent directory.
  writeImage: async (fileName, jpegBase64) => {
    await BlobUtil.fs.writeFile(getPath(fileName), jpegBase64, 'base64');
  },
  getImageUri: fileName => toFileUri(getPath(fileName)),
  listFileNames: async () =>
    (await BlobUtil.fs.exists(getDirectory()))
      ? BlobUtil.fs.ls(getDirectory())
      : [],
  deleteImage: fileName => deleteIfExists(getPath(fileName)),
};
