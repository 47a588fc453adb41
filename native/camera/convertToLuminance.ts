import type {RawPixelData} from 'react-native-nitro-image';

/** `pixelFormat` names the channels in byte order, such as `BGRA`. */
export const convertToLuminance = ({
  buffer,
  width,
  height,
  pixelFormat,
}: RawPixelData) => {
  if (pixelFormat === 'unknown') {
    throw new Error('convertToLuminance: pixelFormat is unknown.');
  }
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const bytes = new Uint8Array(buffer);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const start = index * pixelFormat.length;
    // The Rec. 601 weights, in 256ths.
    pixels[index] =
      (77 * (bytes[start + redOffset] ?? 0) +
        150 * (bytes[start + greenOffset] ?? 0) +
        29 * (bytes[start + blueOffset] ?? 0)) >>
      8;
  }
  return {width, height, pixels};
};
