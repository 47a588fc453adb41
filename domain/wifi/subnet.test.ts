import {getSubnet} from './subnet';

test("a /24 has 253 targets, without the phone's, network and broadcast addresses", () => {
  const {targetIps} = getSubnet('192.168.1.42', '255.255.255.0');

  expect(targetIps).toHaveLength(253);
  expect([targetIps[0], targetIps[252]]).toEqual([
    '192.168.1.1',
    '192.168.1.254',
  ]);
  expect(targetIps).not.toContain('192.168.1.42');
});

test('a /29 has only its own addresses as targets', () => {
  expect(getSubnet('172.20.10.10', '255.255.255.248')).toEqual({
    targetIps: [
      '172.20.10.9',
      '172.20.10.11',
      '172.20.10.12',
      '172.20.10.13',
      '172.20.10.14',
    ],
    broadcastIp: '172.20.10.15',
    isLargerThanSweep: false,
  });
});

test("a /16 is limited to the phone's /24, including .0 and .255", () => {
  const {targetIps, ...subnet} = getSubnet('10.0.7.9', '255.255.0.0');

  expect([targetIps[0], targetIps.at(-1)]).toEqual(['10.0.7.0', '10.0.7.255']);
  expect(subnet).toEqual({
    broadcastIp: '10.0.255.255',
    isLargerThanSweep: true,
  });
});

test('a /32 has no targets', () => {
  expect(getSubnet('10.0.7.9', '255.255.255.255').targetIps).toEqual([]);
});
