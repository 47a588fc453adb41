export interface AnalysisResponse {
  httpStatus: number;
  /** Not validated. */
  bodyText: string;
}

export interface FrameAnalyzer {
  /** Posts one JPEG to the backend. Rejects on a network error and when `signal` aborts. */
  sendFrame(jpegBase64: string, signal: AbortSignal): Promise<AnalysisResponse>;
}
