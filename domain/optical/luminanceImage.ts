/** One 8-bit luminance value per pixel, row by row. */
export interface LuminanceImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}
