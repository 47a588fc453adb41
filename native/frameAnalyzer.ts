import {Buffer} from 'buffer';
import type {FrameAnalyzer} from '../services/FrameAnalyzer';

export const createFrameAnalyzer = (serverUrl: string): FrameAnalyzer => ({
  sendFrame: async (jpegBase64, signal) => {
    const response = await fetch(`${serverUrl.replace(/\/+$/, '')}/analyze`, {
      method: 'POST',
      headers: {'Content-Type': 'image/jpeg'},
      body: new Uint8Array(Buffer.from(jpegBase64, 'base64')),
      // A cookie would let the server link one user's frames.
      credentials: 'omit',
      signal,
    });
    return {httpStatus: response.status, bodyText: await response.text()};
  },
});
