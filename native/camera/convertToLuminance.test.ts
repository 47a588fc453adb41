import {convertToLuminance} from './convertToLuminance';

const convertPixels = (pixelFormat, bytes) => [
  ...convertToLuminance({
    buffer: new Uint8Array(bytes).buffer,
    width: 2,
    height: 1,
    pixelFormat,
  }).pixels,
];

test.each([
  ['RGBA', [255, 0, 0, 255, 255, 255, 255, 255]],
  ['BGRA', [0, 0, 255, 255, 255, 255, 255, 255]],
  ['XRGB', [0, 255, 0, 0, 0, 255, 255, 255]],
  ['BGR', [0, 0, 255, 255, 255, 255]],
])('red and white in %s become 76 and 255', (pixelFormat, bytes) => {
  expect(convertPixels(pixelFormat, bytes)).toEqual([76, 255]);
});

test('an unknown pixel format throws', () => {
  expect(() => convertPixels('unknown', [])).toThrow('pixelFormat is unknown');
});
