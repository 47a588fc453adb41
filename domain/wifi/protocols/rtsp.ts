import type {TcpRequest} from '../TcpTransport';
import {parseResponse} from './response';

/** `OPTIONS` identifies the server without naming or opening a stream. */
export const createRtspRequest = (ip: string, port: number): TcpRequest => ({
  text: `OPTIONS rtsp://${ip}:${port}/ RTSP/1.0\r\nCSeq: 1\r\n\r\n`,
  isReplyComplete: reply =>
    typeof parseResponse(reply)?.bodyByteCount === 'number',
});
