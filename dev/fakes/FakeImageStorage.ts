import type {ImageStorage} from '../../services/ImageStorage';
import type {FakeDisk} from './FakeDisk';

const PREFIX = 'images/';

export class FakeImageStorage implements ImageStorage {
  constructor(private disk: FakeDisk) {}

  writeImage = async (fileName: string, jpegBase64: string) =>
    this.disk.write(PREFIX + fileName, jpegBase64);
  getImageUri = (fileName: string) =>
    `data:image/jpeg;base64,${this.disk.entries[PREFIX + fileName]}`;
  listFileNames = async () => this.disk.listNames(PREFIX);
  deleteImage = async (fileName: string) =>
    this.disk.remove([PREFIX + fileName]);
}
