import {createEventEmitter} from '../../native/eventEmitter';
import type {SharedFile, Sharing} from '../../services/Sharing';

type SharedContent = Parameters<Sharing['share']>[0];

export class FakeSharing implements Sharing {
  shares = createEventEmitter<SharedContent>();
  sharedContents: SharedContent[] = [];
  temporaryFiles: SharedFile[] = [];
  isFailing = false;

  share = async (content: SharedContent) => {
    if (this.isFailing) {
      throw new Error('FakeSharing: isFailing is true.');
    }
    this.sharedContents.push(content);
    this.temporaryFiles.push(...(content.file ? [content.file] : []));
    this.shares.emit(content);
  };

  deleteSharedFiles = async () => {
    this.temporaryFiles = [];
  };
}
