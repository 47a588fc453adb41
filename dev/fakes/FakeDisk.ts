/** The phone's persistent storage, shared by the key-value and image fakes. */
export class FakeDisk {
  /** After this many more writes or deletions, every one fails, as after a kill or on a full disk. */
  remainingWriteCount = Infinity;

  /** The preview passes `localStorage` as `entries`, so that a reload is a relaunch. */
  constructor(public entries: Record<string, string> = {}) {}

  listNames(prefix: string): string[] {
    return Object.keys(this.entries)
      .filter(name => name.startsWith(prefix))
      .map(name => name.slice(prefix.length));
  }

  write(name: string, content: string) {
    this.countWrite();
    this.entries[name] = content;
  }

  remove(names: string[]) {
    this.countWrite();
    names.forEach(name => delete this.entries[name]);
  }

  private countWrite() {
    if (this.remainingWriteCount <= 0) {
      throw new Error('FakeDisk: remainingWriteCount is 0.');
    }
    this.remainingWriteCount--;
  }
}
