import {MIN_CONFIDENCE} from '../box';
import {createOverloadError, HttpError} from '../httpError';
import {keepOneBoxPerObject} from '../keepOneBoxPerObject';
import type {Analyzer} from './Analyzer';
import type {BoxFormatName} from './boxFormats';
import {createCompletionRequest, parseCompletion} from './chatCompletion';

export type VisionServerOptions = {
  /** The OpenAI-compatible base URL, which usually ends in `/v1`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  boxFormat: BoxFormatName;
  timeoutMs: number;
};

/** llama.cpp answers 503 while it loads a model. */
const BUSY_STATUS_CODES = [429, 503];

const postCompletionRequest = async (
  {baseUrl, apiKey, timeoutMs}: VisionServerOptions,
  request: object,
  clientSignal: AbortSignal,
) => {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(
      `${baseUrl.replace(/\/$/, '')}/chat/completions`,
      {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(apiKey && {authorization: `Bearer ${apiKey}`}),
        },
        body: JSON.stringify(request),
        // A redirect would send the frame to a host that the operator did not name.
        redirect: 'manual',
        signal: AbortSignal.any([timeoutSignal, clientSignal]),
      },
    );
    return {status: response.status, body: await response.text()};
  } catch {
    throw timeoutSignal.aborted
      ? new HttpError(
          504,
          `The vision server did not reply within ${timeoutMs} ms.`,
        )
      : new HttpError(502, 'The connection to the vision server failed.');
  }
};

export const createVisionServerAnalyzer = (
  options: VisionServerOptions,
): Analyzer => ({
  analyze: async (image, signal) => {
    const {model, boxFormat} = options;
    const {status, body} = await postCompletionRequest(
      options,
      await createCompletionRequest(image, model, boxFormat),
      signal,
    );
    if (BUSY_STATUS_CODES.includes(status)) {
      throw createOverloadError(
        `The vision server is busy (status ${status}).`,
      );
    }
    if (status !== 200) {
      // An error body can echo the request, and with it the frame.
      throw new HttpError(502, `The vision server returned status ${status}.`);
    }
    return keepOneBoxPerObject(
      parseCompletion(body, boxFormat, image).filter(
        ({confidence}) => confidence >= MIN_CONFIDENCE,
      ),
    );
  },
  close: async () => {},
});
