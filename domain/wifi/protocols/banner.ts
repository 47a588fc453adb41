import type {Buffer} from 'buffer';
import {createEvidence, type Evidence} from '../evidence';
import {parseResponse, type Response} from './response';

const REALM = /realm="([^"]*)"/i;
const TITLE = /<title[^<>]{0,100}>([^<]{1,300})</i;
/** ESP32-CAM compresses its page, which leaves only the file name readable. */
const SENSOR_PAGE_NAME = /index_ov\d{4}\.html/;
const MJPEG_CONTENT_TYPE = /^multipart\/x-mixed-replace/i;

/** Reads what an HTTP or RTSP server says about itself. */
export const parseBanner = (
  reply: Buffer,
): {protocol: Response['protocol']; evidence: Evidence[]} | null => {
  const response = parseResponse(reply);
  if (!response) {
    return null;
  }
  const {protocol, headers, body} = response;
  const banner = [
    headers.get('server'),
    REALM.exec(headers.get('www-authenticate') ?? '')?.[1],
    TITLE.exec(body)?.[1],
    SENSOR_PAGE_NAME.exec(body)?.[0],
    MJPEG_CONTENT_TYPE.exec(headers.get('content-type') ?? '')?.[0],
  ];
  return {protocol, evidence: createEvidence({banner})};
};
