import type {Candidate} from './candidate';
import {reduceToAnalysisSize} from './downsampleImage';
import {findLightSources} from './findLightSources';
import type {LuminanceImage} from './luminanceImage';
import {selectCandidates} from './selectCandidates';

export interface InfraredResult {
  isTooBright: boolean;
  /** Strongest first; empty if `isTooBright`. */
  candidates: Candidate[];
}

/** In luminance levels, of 255. */
const MAX_MEDIAN_LUMINANCE = 60;
/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE = 31;

const isMostlyBright = ({pixels}: LuminanceImage) => {
  let brightCount = 0;
  for (let index = 0; index < pixels.length; index += SAMPLE_STRIDE) {
    if ((pixels[index] ?? 0) > MAX_MEDIAN_LUMINANCE) {
      brightCount++;
    }
  }
  return brightCount * SAMPLE_STRIDE > pixels.length / 2;
};

/** Finds at most five small points of light in a frame of a dark room. */
export const findInfraredSources = (frame: LuminanceImage): InfraredResult => {
  const image = reduceToAnalysisSize(frame);
  if (isMostlyBright(image)) {
    return {isTooBright: true, candidates: []};
  }
  const detections = findLightSources(image).map(({x, y, contrast}) => ({
    x,
    y,
    score: contrast,
  }));
  return {isTooBright: false, candidates: selectCandidates(detections, image)};
};
