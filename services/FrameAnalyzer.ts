export interface FrameAnalyzer {}
