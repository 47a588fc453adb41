import {isIPv4} from 'node:net';
import {parseArgs} from 'node:util';
import {parseIp} from '../../domain/wifi/subnet';

const requireIp = (option: string, value: string | undefined): string => {
  if (value === undefined) {
    throw new Error(`--${option} is required.`);
  }
  if (!isIPv4(value)) {
    throw new Error(`--${option} must be an IPv4 address, got "${value}".`);
  }
  return value;
};

/** Throws for bad arguments. `localIps` are the addresses of this computer. */
export const parseScanArguments = (args: string[], localIps: string[]) => {
  const {values} = parseArgs({
    args,
    options: {
      address: {type: 'string'},
      netmask: {type: 'string'},
      gateway: {type: 'string'},
      json: {type: 'boolean'},
    },
  });
  const address = requireIp('address', values.address);
  const netmask = requireIp('netmask', values.netmask);
  const gateway =
    values.gateway === undefined ? null : requireIp('gateway', values.gateway);
  const mask = parseIp(netmask);

  if (!/^1{8,30}0+$/.test(mask.toString(2).padStart(32, '0'))) {
    throw new Error(
      `--netmask must be a contiguous mask from /8 to /30, got "${netmask}".`,
    );
  }
  if (
    gateway !== null &&
    ((parseIp(gateway) ^ parseIp(address)) & mask) !== 0
  ) {
    throw new Error(
      `--gateway ${gateway} is outside the subnet of ${address}.`,
    );
  }
  if (!localIps.includes(address)) {
    throw new Error(`--address ${address} is not an address of this computer.`);
  }
  return {address, netmask, gateway, isJson: values.json ?? false};
};
