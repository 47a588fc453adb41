import type {Evidence, EvidenceField} from '../evidence';
import {deviceFamilies} from './deviceFamilies';
import type {DeviceFamily} from './deviceFamily';

const nameFields: EvidenceField[] = [
  'model',
  'hostname',
  'friendlyName',
  'alias',
];

const fieldsByPattern = {
  reply: ['reply'],
  service: ['service'],
  product: [...nameFields, 'manufacturer', 'banner'],
  banner: ['banner'],
  brand: [...nameFields, 'manufacturer', 'banner'],
  keyword: [...nameFields, 'banner', 'service', 'reply'],
} satisfies Partial<Record<keyof DeviceFamily, EvidenceField[]>>;

type PatternName = keyof typeof fieldsByPattern;

const patternNames = Object.keys(fieldsByPattern) as PatternName[];
const conclusivePatterns = ['reply', 'service', 'product', 'banner'];

/** `value` is the matching text, port or vendor as the device gave it. */
export interface FamilyMatch {
  family: DeviceFamily;
  rule: PatternName | 'macOwner' | 'ports';
  field: EvidenceField | 'port';
  value: string;
}

export const isConclusive = ({rule}: FamilyMatch): boolean =>
  conclusivePatterns.includes(rule);

/** A domain says nothing about the device: `laptop.cam.ac.uk` is no camera. */
export const removeDomain = (hostname: string): string =>
  /^(.+)\.(local|lan|home|localdomain)$/i.exec(hostname)?.[1] ??
  hostname.replace(/\..*/, '');

/** The text as one word and split at capitals: `BedroomCam` is also `bedroom-cam`. */
const getNormalizedTexts = ({field, value}: Evidence): string[] => {
  const text = field === 'hostname' ? removeDomain(value) : value;
  const variants = new Set([text, text.replace(/([a-z])([A-Z])/g, '$1-$2')]);
  return [...variants].map(variant =>
    variant
      .toLowerCase()
      .replace(/[\s._-]+/g, '-')
      .replace(/^-/, ''),
  );
};

const findTextMatches = (evidence: Evidence): FamilyMatch[] => {
  const normalizedTexts = getNormalizedTexts(evidence);
  return patternNames
    .filter(rule =>
      fieldsByPattern[rule].some(field => field === evidence.field),
    )
    .flatMap(rule => {
      const isVerbatim = rule === 'reply' || rule === 'service';
      const texts = isVerbatim ? [evidence.value] : normalizedTexts;
      return deviceFamilies
        .filter(
          ({[rule]: pattern}) =>
            pattern && texts.some(text => pattern.test(text)),
        )
        .map(family => ({family, rule, ...evidence}));
    });
};

// A host is classified again after each new observation; its old evidence is not.
const matchesByEvidence = new WeakMap<Evidence, FamilyMatch[]>();

const getTextMatches = (evidence: Evidence): FamilyMatch[] => {
  const matches = matchesByEvidence.get(evidence) ?? findTextMatches(evidence);
  matchesByEvidence.set(evidence, matches);
  return matches;
};

const portRules = deviceFamilies.flatMap(family =>
  (family.ports ?? []).map(ports => ({family, ports})),
);

const findPortMatches = (openPorts: number[]): FamilyMatch[] =>
  portRules
    .filter(({ports}) => ports.every(port => openPorts.includes(port)))
    .map(({family, ports}) => ({
      family,
      rule: 'ports',
      field: 'port',
      value: String(ports[ports.length - 1]),
    }));

const findMacMatches = (macVendor: string | null): FamilyMatch[] =>
  macVendor === null
    ? []
    : deviceFamilies
        .filter(({vendor, macOwner}) => macOwner && vendor === macVendor)
        .map(family => ({
          family,
          rule: 'macOwner',
          field: 'mac',
          value: macVendor,
        }));

/** Conclusive matches first, then in table order. */
export const matchFamilies = (
  evidence: Evidence[],
  openPorts: number[],
  macVendor: string | null,
): FamilyMatch[] =>
  [
    ...evidence.flatMap(getTextMatches),
    ...findMacMatches(macVendor),
    ...findPortMatches(openPorts),
  ].sort(
    (a, b) =>
      Number(isConclusive(b)) - Number(isConclusive(a)) ||
      deviceFamilies.indexOf(a.family) - deviceFamilies.indexOf(b.family),
  );
