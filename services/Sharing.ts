export interface SharedFile {
  fileName: string;
  mimeType: 'image/jpeg' | 'application/pdf';
  base64: string;
}

export interface Sharing {
  /** Opens the system share sheet. Resolves also when the user cancels. */
  share(content: {message: string; file?: SharedFile}): Promise<void>;
  /** Deletes the temporary copies that `share` wrote. */
  deleteSharedFiles(): Promise<void>;
}
