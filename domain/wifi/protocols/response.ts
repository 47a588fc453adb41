import type {Buffer} from 'buffer';

const STATUS_LINE = /^(HTTP|RTSP)\/\d\.\d +\d{3}/;
const HEADER_END = /\r?\n\r?\n/;

export interface Response {
  protocol: 'http' | 'rtsp';
  /** By lower-case name. */
  headers: Map<string, string>;
  body: string;
  /** Null while the headers are incomplete. */
  bodyByteCount: number | null;
}

/** Parses the message format that HTTP, RTSP and SSDP share, complete or truncated. */
export const parseResponse = (data: Buffer): Response | null => {
  const protocol = STATUS_LINE.exec(data.toString('latin1', 0, 16))?.[1];
  if (!protocol) {
    return null;
  }
  const headerEnd = HEADER_END.exec(data.toString('latin1'));
  const bodyOffset = headerEnd
    ? headerEnd.index + headerEnd[0].length
    : data.length;
  const headers = new Map<string, string>();
  for (const line of data.toString('utf8', 0, bodyOffset).split('\n')) {
    const [, name, value] = /^([\w-]+):(.*)/.exec(line) ?? [];
    if (name && value) {
      headers.set(name.toLowerCase(), value.trim());
    }
  }
  return {
    protocol: protocol === 'HTTP' ? 'http' : 'rtsp',
    headers,
    body: data.toString('utf8', bodyOffset),
    bodyByteCount: headerEnd ? data.length - bodyOffset : null,
  };
};
