/** Saved photos, in a private directory that is excluded from backups. */
export interface ImageStorage {
  writeImage(fileName: string, jpegBase64: string): Promise<void>;
  /** A URI for `<Image>`. Do not store it: it changes with app updates on iOS. */
  getImageUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves also when the file does not exist. */
  deleteImage(fileName: string): Promise<void>;
}
