import {findMacVendor, loadMacPrefixTable, normalizeMac} from './macAddress';

test.each(['c0-51-7e-01-02-0a', 'c0517e01020a', 'C0:51:7E:01:02:0A'])(
  'normalizeMac reads %s',
  text => {
    expect(normalizeMac(text)).toBe('C0:51:7E:01:02:0A');
  },
);

test.each([
  '00:00:00:00:00:00',
  'FF:FF:FF:FF:FF:FF',
  'C0:51:7E',
  'not an address',
])('normalizeMac rejects %s', text => {
  expect(normalizeMac(text)).toBeNull();
});

test.each([
  ['C0:51:7E:01:02:03', 'Hikvision'],
  ['00:40:8C:01:02:03', 'Axis'],
  ['02:00:00:01:02:03', null],
])('the bundled table maps %s to %s', async (mac, vendor) => {
  expect(findMacVendor(await loadMacPrefixTable(), mac)).toBe(vendor);
});

test('findMacVendor prefers the longest prefix', () => {
  const table = new Map([
    ['70B3D5', 'Registry'],
    ['70B3D5123', 'Small maker'],
  ]);

  expect(findMacVendor(table, '70:B3:D5:12:34:56')).toBe('Small maker');
});
