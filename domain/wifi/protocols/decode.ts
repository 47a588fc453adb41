import type {Buffer} from 'buffer';
import {XMLParser} from 'fast-xml-parser';

const xmlParser = new XMLParser({removeNSPrefix: true, parseTagValue: false});

export const hasPrefix = (data: Buffer, prefixHex: string): boolean =>
  data.toString('hex', 0, prefixHex.length / 2) === prefixHex;

/** Reads a nested property of decoded JSON or XML; of repeated elements, the first. */
export const getProperty = (root: unknown, ...keys: string[]): unknown =>
  keys.reduce((parent, key) => {
    const isObject = typeof parent === 'object' && parent !== null;
    const value: unknown = isObject ? Reflect.get(parent, key) : undefined;
    return Array.isArray(value) ? value[0] : value;
  }, root);

/** No discovery protocol needs a DOCTYPE, whose entities could expand without bound. */
export const parseXml = (text: string): unknown =>
  /<!DOCTYPE/i.test(text) ? undefined : xmlParser.parse(text);

/** Devices pad the JSON after a binary header with line feeds and NUL bytes. */
export const parseJsonBody = (data: Buffer, headerLength: number): unknown => {
  const text = data.toString('utf8', headerLength);
  return JSON.parse(text.slice(0, text.lastIndexOf('}') + 1));
};
