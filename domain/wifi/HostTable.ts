import type {Evidence} from './evidence';
import {createHost, type Host} from './host';

/** Per field, so that a flood of names cannot crowd out a camera's reply. */
const MAX_VALUES_PER_FIELD = 32;

interface HostTableListeners {
  onHostFound(ip: string): void;
  onHostChanged(host: Host): void;
}

const mergeEvidence = (known: Evidence[], added: Evidence[]): Evidence[] => {
  const merged = [...known];
  for (const item of added) {
    const sameField = merged.filter(({field}) => field === item.field);
    if (
      sameField.length < MAX_VALUES_PER_FIELD &&
      !sameField.some(({value}) => value === item.value)
    ) {
      merged.push(item);
    }
  }
  return merged;
};

/** The live hosts of one scan. Addresses outside the sweep are ignored. */
export class HostTable {
  private readonly targetIps: Set<string>;
  private readonly listeners: HostTableListeners;
  private readonly hostsByIp = new Map<string, Host>();

  constructor(targetIps: string[], listeners: HostTableListeners) {
    this.targetIps = new Set(targetIps);
    this.listeners = listeners;
  }

  has(ip: string): boolean {
    return this.hostsByIp.has(ip);
  }

  get(ip: string): Host | undefined {
    return this.hostsByIp.get(ip);
  }

  /** In the order of `targetIps`. */
  getHosts(): Host[] {
    return [...this.targetIps].flatMap(ip => this.hostsByIp.get(ip) ?? []);
  }

  markAlive(ip: string) {
    if (!this.has(ip)) {
      this.updateHost(ip, () => ({}));
    }
  }

  addEvidence(ip: string, evidence: Evidence[]) {
    this.updateHost(ip, host => ({
      evidence: mergeEvidence(host.evidence, evidence),
    }));
  }

  /** For replies that a gateway answering TCP for other addresses cannot fake. */
  confirmHost(ip: string, evidence: Evidence[]) {
    this.updateHost(ip, host => ({
      isConfirmed: true,
      evidence: mergeEvidence(host.evidence, evidence),
    }));
  }

  updateHost(ip: string, getChanges: (host: Host) => Partial<Host>) {
    if (!this.targetIps.has(ip)) {
      return;
    }
    const isNew = !this.has(ip);
    const previousHost = this.hostsByIp.get(ip) ?? createHost(ip);
    const host = {...previousHost, ...getChanges(previousHost)};
    this.hostsByIp.set(ip, host);
    this.listeners.onHostChanged(host);
    if (isNew) {
      this.listeners.onHostFound(ip);
    }
  }
}
