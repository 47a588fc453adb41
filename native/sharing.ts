import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {SharedFile, Sharing} from '../services/Sharing';
import {deleteIfExists, toFileUri} from './fileSystem';

// react-native-share's Android file provider exposes CacheDir, not DocumentDir.
const getDirectory = (): string => `${BlobUtil.fs.dirs.CacheDir}/shared`;

const writeAttachment = async ({fileName, mimeType, base64}: SharedFile) => {
  const path = `${getDirectory()}/${fileName}`;
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return {url: toFileUri(path), type: mimeType};
};

export const sharing: Sharing = {
  share: async ({message, file}) => {
    const attachment = file && (await writeAttachment(file));
    await Share.open({message, ...attachment, failOnCancel: false});
  },
  deleteSharedFiles: () => deleteIfExists(getDirectory()),
};
