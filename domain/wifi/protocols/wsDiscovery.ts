import {Buffer} from 'buffer';
import {createUuid} from '../../createUuid';
import {createEvidence, formatReply} from '../evidence';
import {getProperty, parseXml} from './decode';
import {parseSafely} from './parseSafely';
import type {UdpProtocol} from './udpProtocol';

const DISCOVERY_NAMESPACE = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';
const ONVIF_SCOPE = /^onvif:\/\/[^/]+\/(.+)$/i;

const probeTypes = [
  {
    prefix: 'dn',
    name: 'NetworkVideoTransmitter',
    namespace: 'http://www.onvif.org/ver10/network/wsdl',
  },
  // Computers and printers. wsdd compares the prefix literally.
  {
    prefix: 'wsdp',
    name: 'Device',
    namespace: 'http://schemas.xmlsoap.org/ws/2006/02/devprof',
  },
];

// Some cameras ignore a probe unless `Types` declares its own namespace again.
const createProbe = ({prefix, name, namespace}: (typeof probeTypes)[number]) =>
  Buffer.from(
    '<?xml version="1.0" encoding="UTF-8"?>' +
      '<s:Envelope xmlns:s="http://www.w3.org/2003/05/soap-envelope" ' +
      'xmlns:a="http://schemas.xmlsoap.org/ws/2004/08/addressing" ' +
      `xmlns:d="${DISCOVERY_NAMESPACE}"><s:Header>` +
      `<a:MessageID>urn:uuid:${createUuid()}</a:MessageID>` +
      '<a:To>urn:schemas-xmlsoap-org:ws:2005:04:discovery</a:To>' +
      `<a:Action>${DISCOVERY_NAMESPACE}/Probe</a:Action>` +
      '</s:Header><s:Body><d:Probe>' +
      `<d:Types xmlns:d="${DISCOVERY_NAMESPACE}" xmlns:${prefix}="${namespace}">` +
      `${prefix}:${name}</d:Types></d:Probe></s:Body></s:Envelope>`,
  );

const splitList = (value: unknown): string[] =>
  typeof value === 'string' ? value.split(/\s+/) : [];

/** `scopePaths` look like `hardware/C200` or `type/manufacturer/FOSCAM`. */
const getScopeValues = (scopePaths: string[], key: string): string[] =>
  scopePaths.flatMap(path => {
    const value = new RegExp(`(?:^|/)${key}/(.+)`, 'i').exec(path)?.[1];
    return value ? parseSafely(() => [decodeURIComponent(value)]) : [];
  });

export const wsDiscovery: UdpProtocol = {
  port: 3702,
  group: '239.255.255.250',
  createQueries: () => probeTypes.map(createProbe),
  parseReply: data => {
    const text = data.toString();
    if (!text.includes('ProbeMatches')) {
      return [];
    }
    const body = getProperty(parseXml(text), 'Envelope', 'Body');
    const match = getProperty(body, 'ProbeMatches', 'ProbeMatch');
    const types = splitList(getProperty(match, 'Types')).map(type =>
      type.replace(/^.*:/, ''),
    );
    const scopePaths = splitList(getProperty(match, 'Scopes')).flatMap(
      scope => ONVIF_SCOPE.exec(scope)?.[1] ?? [],
    );
    if (!types.includes('NetworkVideoTransmitter') && scopePaths.length === 0) {
      return createEvidence({service: types.map(type => `wsd:${type}`)});
    }
    const [model] = getScopeValues(scopePaths, 'hardware');
    return createEvidence({
      reply: formatReply('onvif', model),
      model,
      alias: getScopeValues(scopePaths, 'name'),
      manufacturer: getScopeValues(scopePaths, '(?:manufacturer|mfr)'),
      mac: getScopeValues(scopePaths, 'mac(?:address)?'),
    });
  },
};
