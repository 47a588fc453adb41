import fc from 'fast-check';
import {parseDescriptionLocation} from './ssdp';

const ip = '192.168.1.64';

describe('parseDescriptionLocation', () => {
  const parseLocation = url =>
    parseDescriptionLocation({
      ip,
      port: 1900,
      data: Buffer.from(`HTTP/1.1 200 OK\r\nLOCATION: ${url}\r\n\r\n`),
    });

  test('returns the port and the path on the sender', () => {
    expect(parseLocation('http://192.168.1.64:49152/a.xml')).toEqual({
      port: 49152,
      path: '/a.xml',
    });
  });

  test.each([
    'http://192.168.1.65/a.xml',
    'http://192.168.1.64@192.168.1.65/',
    'http://192.168.1.64:99999/',
    'http://192.168.1.64/a HTTP/1.1',
  ])('rejects %s', url => {
    expect(parseLocation(url)).toBeNull();
  });

  test('never returns a path that could break the request line', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary-ascii'}), path => {
        expect(parseLocation(`http://${ip}/${path}`)?.path ?? '/').toMatch(
          /^\/[!-~]*$/,
        );
      }),
      {seed: 1},
    );
  });
});
