import type {Detection} from '../box';
import type {RgbImage} from '../model/rgbImage';

export type Analyzer = {
  /** `signal` aborts when the client disconnects. */
  analyze: (image: RgbImage, signal: AbortSignal) => Promise<Detection[]>;
  close: () => Promise<void>;
};
