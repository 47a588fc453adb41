import type {DeviceFamily} from './deviceFamily';

/** Phones, computers, printers, network drives and routers. */
export const officeDevices: DeviceFamily[] = [
  {kind: 'phone', vendor: 'Apple', product: /iphone|ipad|\bipod|apple-?watch/},
  {
    kind: 'phone',
    vendor: 'Samsung',
    product: /\bgalaxy|^sm-[a-z]\d{3}|-s\d\d-(ultra|fe)$/,
  },
  {kind: 'phone', vendor: 'Google', product: /\bpixel-?(\d|fold|tablet)/},
  {
    kind: 'phone',
    product:
      /\b(redmi|poco|oneplus|oppo|realme|xperia|infinix|tecno|kindle)\b|^(moto-[eg]|honor-|vivo-)/,
    keyword: /^android\b|\b(phone|tablet)\b/,
  },
  {
    kind: 'computer',
    vendor: 'Apple',
    product: /macbook|\bimac|\bmac-?(mini|studio|pro)|\b(mbp|mba)$|^mac\d+,\d/,
  },
  {
    kind: 'computer',
    service: /^wsd:computer$/i,
    banner: /^(wmserver|microsoft-(iis|httpapi))/,
    product: /^(desktop|laptop)-|-(pc|laptop|desktop)$|thinkpad|chromebook/,
  },
  {
    kind: 'printer',
    vendor: 'HP',
    product:
      /(laser|desk|office)jet|^hp-(envy|smart-tank)|^(hp|npi)[\da-f]{6,12}$/,
    banner: /^hp-http-server/,
  },
  {kind: 'printer', vendor: 'Epson', product: /^epson/},
  {
    kind: 'printer',
    vendor: 'Brother',
    product: /^br[nw][\da-f]{12}$|^brother-(mfc|dcp|hl)/,
    banner: /^debut\//,
  },
  {
    kind: 'printer',
    vendor: 'Canon',
    product: /pixma|imagerunner|imageclass|^canon-(mf|lbp|m[gx]|t[rs]|g)\d/,
    banner: /^(canon-http-server|ks-http)/,
  },
  {
    kind: 'storage',
    vendor: 'Synology',
    product: /synology|diskstation/,
    macOwner: /^synology/i,
  },
  {kind: 'storage', vendor: 'QNAP', product: /\bqnap/, macOwner: /^qnap/i},
  {
    kind: 'storage',
    product: /my-?cloud|truenas|readynas|\bunraid|time-capsule/,
    keyword: /\bnas\b/,
  },
  {
    kind: 'printer',
    service:
      /^_(ipps?|printer|pdl-datastream|uscans?)\.|^wsd:(print|scan)|:device:printer/i,
    product: /\b(lexmark|kyocera|xerox)/,
    keyword: /printer/,
  },
  {
    kind: 'router',
    vendor: 'AVM',
    product: /^fritz!?-?(box|repeater)/,
    macOwner: /^avm /i,
  },
  {kind: 'router', vendor: 'Freebox', product: /freebox/, banner: /^fbxrtspd/},
  {
    kind: 'router',
    vendor: 'Ubiquiti',
    reply: /^ubiquiti:(u6|u7|uap|udm|udr|usw|usg|er-)/i,
    product: /^(unifi|uap|udm|usw)\b/,
  },
  {
    kind: 'router',
    service: /:device:(internetgatewaydevice|wfadevice)/i,
    product:
      /openwrt|dd-wrt|routeros|mikrotik|livebox|speedport|^(eero|orbi|deco|archer)\b/,
    keyword: /router|gateway|repeater|extender|access-?point/,
  },
];
