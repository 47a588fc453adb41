const CLASS_C_MASK = 0xffffff00;
const OCTET_SHIFTS = [24, 16, 8, 0];

export interface Subnet {
  /** The addresses to probe, ascending: at most a /24, without the phone's own. */
  targetIps: string[];
  broadcastIp: string;
  isLargerThanSweep: boolean;
}

export const parseIp = (ip: string): number =>
  ip.split('.').reduce((value, octet) => value * 256 + Number(octet), 0);

const formatIp = (value: number): string =>
  OCTET_SHIFTS.map(shift => (value >>> shift) & 0xff).join('.');

export const getSubnet = (address: string, netmask: string): Subnet => {
  const ownAddress = parseIp(address);
  const mask = parseIp(netmask);
  const networkAddress = (ownAddress & mask) >>> 0;
  const broadcastAddress = (ownAddress | ~mask) >>> 0;
  const sweepMask = mask | CLASS_C_MASK;
  const firstAddress = (ownAddress & sweepMask) >>> 0;
  // Inside a larger subnet, .0 and .255 can be ordinary hosts.
  const excludedAddresses = [ownAddress, networkAddress, broadcastAddress];
  return {
    targetIps: Array.from(
      {length: ~sweepMask + 1},
      (_, offset) => firstAddress + offset,
    )
      .filter(value => !excludedAddresses.includes(value))
      .map(formatIp),
    broadcastIp: formatIp(broadcastAddress),
    isLargerThanSweep: mask < CLASS_C_MASK,
  };
};
