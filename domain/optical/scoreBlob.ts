import type {Alignment} from './alignFrames';
import type {Blob} from './findBlobs';
import type {LuminanceImage} from './luminanceImage';
import {
  getCircleLuminance,
  getCircleRange,
  getSquareMean,
  type PixelPoint,
} from './pixelSampling';

export interface TorchFrames {
  torchOff: LuminanceImage;
  torchOn: LuminanceImage;
}

/** What is subtracted from a blob's contrast, in luminance levels. */
interface Penalty {
  base: number;
  clutterWeight: number;
}

/** The torch-off frame shows the spot, and it has no blob there. */
const VERIFIED_PENALTY: Penalty = {base: 25, clutterWeight: 0.6};
/** The torch-off frame is too dark to tell a highlight from a white dot. */
const UNVERIFIED_PENALTY: Penalty = {base: 45, clutterWeight: 1.3};

/** A mirror image of the torch is brighter than most white surfaces. */
const MAX_DIFFUSE_LUMINANCE = 200;
/** Rejects a single noisy pixel on top of a broad glare. */
const MIN_SPOT_CONTRAST = 8;
const MIN_VERIFIABLE_LUMINANCE = 10;
/** The share of a blob's contrast that the torch-off frame may account for. */
const MAX_EXPLAINED_SHARE = 0.4;
const ALIGNMENT_ERROR_PX = 1;
/** How far hand shake can move a point between the frames. */
const MAX_SHAKE_PX = 24;

const getBackgroundRadiusPx = ({radiusPx}: Blob) => 1.5 * radiusPx + 2;

/** Near 0 for a round blob on an even surface, high in print and texture. */
const measureClutter = (image: LuminanceImage, blob: Blob) => {
  const backgroundRadiusPx = getBackgroundRadiusPx(blob);
  const radiiPx = [
    blob.radiusPx + 1,
    backgroundRadiusPx,
    backgroundRadiusPx + 4,
  ];
  return (
    radiiPx.reduce(
      (sum, radiusPx) => sum + getCircleRange(image, blob, radiusPx),
      0,
    ) / radiiPx.length
  );
};

const computeScore = (
  torchOn: LuminanceImage,
  blob: Blob,
  explainedShare: number,
  penalty: Penalty,
) =>
  blob.contrast * (1 - explainedShare) +
  Math.max(blob.peakLuminance - MAX_DIFFUSE_LUMINANCE, 0) -
  penalty.clutterWeight * measureClutter(torchOn, blob) -
  penalty.base;

/** The brightest area of the size of `blob` within `rangePx` of `center`. */
const measureSpot = (
  image: LuminanceImage,
  center: PixelPoint,
  blob: Blob,
  rangePx: number,
) => {
  const coreRadiusPx = Math.max(1, Math.round(blob.radiusPx / 2));
  let core = 0;
  for (let dy = -rangePx; dy <= rangePx; dy++) {
    for (let dx = -rangePx; dx <= rangePx; dx++) {
      core = Math.max(
        core,
        getSquareMean(
          image,
          {x: center.x + dx, y: center.y + dy},
          coreRadiusPx,
        ),
      );
    }
  }
  const background = getCircleLuminance(
    image,
    center,
    getBackgroundRadiusPx(blob),
  );
  return {background, contrast: Math.max(core - background, 0)};
};

const isInside = ({width, height}: LuminanceImage, {x, y}: PixelPoint) =>
  x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;

/**
 * Positive if `blob` appears only with the torch. A matt white dot gains as
 * much from the torch as its surroundings, and a light source shines without it.
 */
export const scoreAlignedBlob = (
  blob: Blob,
  {torchOff, torchOn}: TorchFrames,
  alignment: Alignment,
): number => {
  const torchOffPosition = alignment(blob);
  const spotOn = measureSpot(torchOn, blob, blob, 0);
  if (
    spotOn.contrast < MIN_SPOT_CONTRAST ||
    !isInside(torchOff, torchOffPosition)
  ) {
    return 0;
  }
  const spotOff = measureSpot(
    torchOff,
    torchOffPosition,
    blob,
    ALIGNMENT_ERROR_PX,
  );
  // A local gain absorbs both the exposure change and the torch's fall-off.
  const gain = Math.max((spotOn.background + 1) / (spotOff.background + 1), 1);
  const explainedShare = (gain * spotOff.contrast) / spotOn.contrast;
  if (explainedShare > MAX_EXPLAINED_SHARE) {
    return 0;
  }
  const isVerified = spotOff.background >= MIN_VERIFIABLE_LUMINANCE;
  return computeScore(
    torchOn,
    blob,
    explainedShare,
    isVerified ? VERIFIED_PENALTY : UNVERIFIED_PENALTY,
  );
};

/** Positive if `blob` is distinct and none of `lightSources` can be its cause. */
export const scoreUnalignedBlob = (
  blob: Blob,
  torchOn: LuminanceImage,
  lightSources: Blob[],
): number => {
  const isLightSource = lightSources.some(
    ({x, y, contrast}) =>
      Math.hypot(x - blob.x, y - blob.y) <= MAX_SHAKE_PX &&
      contrast > MAX_EXPLAINED_SHARE * blob.contrast,
  );
  const isNoise =
    measureSpot(torchOn, blob, blob, 0).contrast < MIN_SPOT_CONTRAST;
  return isLightSource || isNoise
    ? 0
    : computeScore(torchOn, blob, 0, UNVERIFIED_PENALTY);
};
