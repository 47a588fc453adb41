import type {FrameAnalyzer} from '../services/FrameAnalyzer';

export const createFrameAnalyzer = (_serverUrl: string): FrameAnalyzer => ({});
