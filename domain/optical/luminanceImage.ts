/** One 8-bit luminance value per pixel, row by row. */
export interface LuminanceImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** The longest side of the frames that the detectors are tuned for. */
export const ANALYSIS_LONG_SIDE_PX = 640;
