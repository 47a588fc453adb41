import type {CaptureOptions} from '../../services/Camera';
import {ANALYSIS_LONG_SIDE_PX} from './luminanceImage';

/** The frame that leaves the phone. */
export const aiCaptureOptions: CaptureOptions = {
  longSidePx: 1024,
  jpegQuality: 0.7,
  luminanceLongSidePx: ANALYSIS_LONG_SIDE_PX,
};

/** Larger, because the user zooms into it to examine a pinhole. */
export const markerCaptureOptions: CaptureOptions = {
  longSidePx: 1600,
  jpegQuality: 0.8,
  luminanceLongSidePx: ANALYSIS_LONG_SIDE_PX,
};
