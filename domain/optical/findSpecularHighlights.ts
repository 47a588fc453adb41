import {alignFrames} from './alignFrames';
import type {Candidate} from './candidate';
import {reduceToAnalysisSize} from './downsampleImage';
import {findBlobs} from './findBlobs';
import {findLightSources} from './findLightSources';
import {
  scoreAlignedBlob,
  scoreUnalignedBlob,
  type TorchFrames,
} from './scoreBlob';
import {selectCandidates} from './selectCandidates';

/** In luminance levels, of 255. */
const MIN_CONTRAST = 20;

/**
 * Finds at most five small, round highlights that only the torch causes,
 * strongest first, in torch-on coordinates. Both frames have the same size.
 */
export const findSpecularHighlights = (frames: TorchFrames): Candidate[] => {
  const torchOff = reduceToAnalysisSize(frames.torchOff);
  const torchOn = reduceToAnalysisSize(frames.torchOn);
  if (torchOff.width !== torchOn.width || torchOff.height !== torchOn.height) {
    throw new RangeError(
      `torchOff (${frames.torchOff.width} × ${frames.torchOff.height}) and torchOn (${frames.torchOn.width} × ${frames.torchOn.height}) must have the same size.`,
    );
  }
  const alignment = alignFrames(torchOn, torchOff);
  const lightSources = alignment ? [] : findLightSources(torchOff);
  const detections = findBlobs(torchOn, MIN_CONTRAST)
    .map(blob => ({
      x: blob.x,
      y: blob.y,
      score: alignment
        ? scoreAlignedBlob(blob, {torchOff, torchOn}, alignment)
        : scoreUnalignedBlob(blob, torchOn, lightSources),
    }))
    .filter(({score}) => score > 0);
  return selectCandidates(detections, torchOn);
};
