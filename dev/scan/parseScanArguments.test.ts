import {parseScanArguments} from './parseScanArguments';

const parse = commandLine =>
  parseScanArguments(commandLine.split(' '), ['192.168.1.42']);

test('parseScanArguments returns the given connection', () => {
  expect(
    parse(
      '--address 192.168.1.42 --netmask 255.255.255.0 --gateway 192.168.1.1 --json',
    ),
  ).toEqual({
    address: '192.168.1.42',
    netmask: '255.255.255.0',
    gateway: '192.168.1.1',
    isJson: true,
  });
});

test.each([
  ['--json', '--address is required.'],
  ['--address 192.168.1.42', '--netmask is required.'],
  [
    '--address printer --netmask 255.255.255.0',
    '--address must be an IPv4 address',
  ],
  [
    '--address 192.168.1.42 --netmask 255.0.255.0',
    '--netmask must be a contiguous mask',
  ],
  [
    '--address 192.168.1.42 --netmask 0.0.0.0',
    '--netmask must be a contiguous mask',
  ],
  [
    '--address 192.168.1.42 --netmask 255.255.255.0 --gateway 192.168.2.1',
    'outside the subnet',
  ],
  [
    '--address 192.168.1.43 --netmask 255.255.255.0',
    'not an address of this computer',
  ],
  ['--interface wlan0', "Unknown option '--interface'"],
])('parseScanArguments rejects "%s"', (commandLine, message) => {
  expect(() => parse(commandLine)).toThrow(message);
});
