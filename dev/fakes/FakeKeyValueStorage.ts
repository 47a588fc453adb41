import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {FakeDisk} from './FakeDisk';

const PREFIX = 'items/';

export class FakeKeyValueStorage implements KeyValueStorage {
  constructor(private disk: FakeDisk) {}

  getItem = async (key: string) => this.readItem(key);
  getMany = async (keys: string[]) =>
    Object.fromEntries(keys.map(key => [key, this.readItem(key)]));
  getAllKeys = async () => this.disk.listNames(PREFIX);
  setItem = async (key: string, value: string) =>
    this.disk.write(PREFIX + key, value);
  removeItem = (key: string) => this.removeMany([key]);
  removeMany = async (keys: string[]) =>
    this.disk.remove(keys.map(key => PREFIX + key));

  private readItem(key: string) {
    return this.disk.entries[PREFIX + key] ?? null;
  }
}
