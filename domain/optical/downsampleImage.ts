import {ANALYSIS_LONG_SIDE_PX, type LuminanceImage} from './luminanceImage';

/** Averages blocks of `factor` × `factor` pixels; drops incomplete blocks. */
export const downsampleImage = (
  image: LuminanceImage,
  factor: number,
): LuminanceImage => {
  if (factor === 1) {
    return image;
  }
  const {pixels: source, width: sourceWidth} = image;
  const width = Math.floor(sourceWidth / factor);
  const height = Math.floor(image.height / factor);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = row * sourceWidth + x * factor;
        for (let index = start; index < start + factor; index++) {
          sum += source[index] ?? 0;
        }
      }
      pixels[y * width + x] = Math.round(sum / (factor * factor));
    }
  }
  return {width, height, pixels};
};

/** The detectors' sizes in pixels assume a frame of about the analysis size. */
export const reduceToAnalysisSize = (image: LuminanceImage): LuminanceImage => {
  const scale = Math.max(image.width, image.height) / ANALYSIS_LONG_SIDE_PX;
  return downsampleImage(image, Math.max(1, Math.round(scale)));
};
