import type {Buffer} from 'buffer';
import {createEvidence, type Evidence} from '../evidence';
import {getProperty, parseXml} from './decode';
import {parseSafely} from './parseSafely';
import {parseResponse} from './response';

/** Reads the root device of the XML that an SSDP reply points to. */
export const parseDescription = (reply: Buffer): Evidence[] =>
  parseSafely(() => {
    const body = parseResponse(reply)?.body ?? '';
    // The size limit can cut a long description inside a tag.
    const xml = body.slice(0, body.lastIndexOf('>') + 1);
    const device = getProperty(parseXml(xml), 'root', 'device');
    return createEvidence({
      service: getProperty(device, 'deviceType'),
      friendlyName: getProperty(device, 'friendlyName'),
      manufacturer: getProperty(device, 'manufacturer'),
      model: getProperty(device, 'modelName'),
      alias: getProperty(device, 'modelDescription'),
    });
  });
