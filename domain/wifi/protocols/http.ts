import type {Buffer} from 'buffer';
import type {TcpRequest} from '../TcpTransport';
import {parseResponse} from './response';

const isBodyComplete = (reply: Buffer): boolean => {
  const response = parseResponse(reply);
  const contentLength = Number(response?.headers.get('content-length'));
  return (response?.bodyByteCount ?? -1) >= contentLength;
};

/** HTTP/1.0 rules out a chunked reply. Redirects are never followed. */
export const createHttpRequest = (
  ip: string,
  port: number,
  path = '/',
): TcpRequest => ({
  text: `GET ${path} HTTP/1.0\r\nHost: ${ip}:${port}\r\nConnection: close\r\n\r\n`,
  isReplyComplete: isBodyComplete,
});
