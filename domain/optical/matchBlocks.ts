import {downsampleImage} from './downsampleImage';
import type {LuminanceImage} from './luminanceImage';
import type {PixelPoint} from './pixelSampling';

/** The same scene point in two frames. */
export interface Correspondence {
  source: PixelPoint;
  target: PixelPoint;
}

interface DetailImage {
  width: number;
  height: number;
  values: Float32Array;
}

interface Block {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const LEVEL_FACTOR = 4;
const COARSE_FACTOR = 2;
/** Search ranges in pixels of each level: 32 px, then 12 px, of the frame. */
const COARSE_RANGE = 4;
const BLOCK_RANGE = 3;
const BLOCKS_PER_SIDE = 4;
const MIN_CORRELATION = 0.35;
/** Keeps the noise of black areas from being amplified. */
const LUMINANCE_OFFSET = 4;
/** Keeps a highlight that is in one frame only from dominating a block. */
const MAX_DETAIL = 0.15;

/** Local contrast relative to local luminance, which lighting hardly changes. */
const extractDetail = ({
  width,
  height,
  pixels,
}: LuminanceImage): DetailImage => {
  const values = new Float32Array(width * height);
  for (let y = 2; y < height - 2; y++) {
    for (let index = y * width + 2; index < (y + 1) * width - 2; index++) {
      const surround =
        ((pixels[index - 2] ?? 0) +
          (pixels[index + 2] ?? 0) +
          (pixels[index - 2 * width] ?? 0) +
          (pixels[index + 2 * width] ?? 0)) /
        4;
      const detail =
        ((pixels[index] ?? 0) - surround) / (surround + LUMINANCE_OFFSET);
      values[index] =
        detail > MAX_DETAIL
          ? MAX_DETAIL
          : detail < -MAX_DETAIL
            ? -MAX_DETAIL
            : detail;
    }
  }
  return {width, height, values};
};

/** Normalized cross-correlation of `block` with the shifted block of `target`. */
const correlateBlocks = (
  source: DetailImage,
  target: DetailImage,
  block: Block,
  shift: PixelPoint,
) => {
  const {width, height, values: sourceValues} = source;
  const targetValues = target.values;
  const left = Math.max(block.left, -shift.x);
  const right = Math.min(block.right, width - shift.x);
  const bottom = Math.min(block.bottom, height - shift.y);
  const indexShift = shift.y * width + shift.x;
  let product = 0;
  let sourceEnergy = 0;
  let targetEnergy = 0;
  for (let y = Math.max(block.top, -shift.y); y < bottom; y++) {
    // A checkerboard of the pixels halves the work at little cost in accuracy.
    const end = y * width + right;
    for (
      let index = y * width + left + ((y + left) & 1);
      index < end;
      index += 2
    ) {
      const sourceValue = sourceValues[index] ?? 0;
      const targetValue = targetValues[index + indexShift] ?? 0;
      product += sourceValue * targetValue;
      sourceEnergy += sourceValue * sourceValue;
      targetEnergy += targetValue * targetValue;
    }
  }
  return product === 0 ? 0 : product / Math.sqrt(sourceEnergy * targetEnergy);
};

/** The offset of the vertex of a parabola through three adjacent values. */
const interpolatePeak = (before: number, peak: number, after: number) =>
  peak > Math.max(before, after)
    ? (after - before) / (2 * (2 * peak - before - after))
    : 0;

const findShift = (
  source: DetailImage,
  target: DetailImage,
  block: Block,
  initialShift: PixelPoint,
  range: number,
) => {
  const getCorrelation = (x: number, y: number) =>
    correlateBlocks(source, target, block, {x, y});
  let best = {...initialShift, correlation: 0};
  for (let y = initialShift.y - range; y <= initialShift.y + range; y++) {
    for (let x = initialShift.x - range; x <= initialShift.x + range; x++) {
      const correlation = getCorrelation(x, y);
      if (correlation > best.correlation) {
        best = {x, y, correlation};
      }
    }
  }
  const {x, y, correlation} = best;
  return {
    x:
      x +
      interpolatePeak(
        getCorrelation(x - 1, y),
        correlation,
        getCorrelation(x + 1, y),
      ),
    y:
      y +
      interpolatePeak(
        getCorrelation(x, y - 1),
        correlation,
        getCorrelation(x, y + 1),
      ),
    correlation,
  };
};

const listBlocks = (
  {width, height}: LuminanceImage,
  countPerSide: number,
): Block[] =>
  Array.from({length: countPerSide ** 2}, (_, index) => {
    const column = index % countPerSide;
    const row = Math.floor(index / countPerSide);
    return {
      left: Math.floor((column * width) / countPerSide),
      top: Math.floor((row * height) / countPerSide),
      right: Math.floor(((column + 1) * width) / countPerSide),
      bottom: Math.floor(((row + 1) * height) / countPerSide),
    };
  });

const findGlobalShift = (source: LuminanceImage, target: LuminanceImage) => {
  const coarseSource = extractDetail(downsampleImage(source, COARSE_FACTOR));
  const coarseTarget = extractDetail(downsampleImage(target, COARSE_FACTOR));
  const block = {
    left: 0,
    top: 0,
    right: coarseSource.width,
    bottom: coarseSource.height,
  };
  const {x, y} = findShift(
    coarseSource,
    coarseTarget,
    block,
    {x: 0, y: 0},
    COARSE_RANGE,
  );
  return {x: Math.round(x * COARSE_FACTOR), y: Math.round(y * COARSE_FACTOR)};
};

/** One correspondence for each block of `sourceFrame` found in `targetFrame`. */
export const matchBlocks = (
  sourceFrame: LuminanceImage,
  targetFrame: LuminanceImage,
): Correspondence[] => {
  const source = downsampleImage(sourceFrame, LEVEL_FACTOR);
  const target = downsampleImage(targetFrame, LEVEL_FACTOR);
  const globalShift = findGlobalShift(source, target);
  const sourceDetail = extractDetail(source);
  const targetDetail = extractDetail(target);
  return listBlocks(source, BLOCKS_PER_SIDE).flatMap(block => {
    const shift = findShift(
      sourceDetail,
      targetDetail,
      block,
      globalShift,
      BLOCK_RANGE,
    );
    const x = ((block.left + block.right) / 2) * LEVEL_FACTOR;
    const y = ((block.top + block.bottom) / 2) * LEVEL_FACTOR;
    return shift.correlation >= MIN_CORRELATION
      ? {
          source: {x, y},
          target: {
            x: x + shift.x * LEVEL_FACTOR,
            y: y + shift.y * LEVEL_FACTOR,
          },
        }
      : [];
  });
};
