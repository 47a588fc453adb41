import type {DeviceFamily} from './deviceFamily';

/** Signs that suggest a kind or a vendor when nothing else does. None rules out a camera. */
export const weakHints: DeviceFamily[] = [
  {kind: 'computer', ports: [[445, 2869]]},
  {kind: 'phone', vendor: 'Apple', ports: [[62078]]},
  {
    kind: 'computer',
    keyword:
      /raspberry-?pi|\b(ubuntu|debian|fedora)\b|^(workstation|smb|rfb)-tcp$|^netbios$/,
    ports: [[445]],
  },
  {kind: 'printer', ports: [[631]]},
  {kind: 'tv', keyword: /^airtunes\/|:device:mediarenderer/, ports: [[8009]]},
  {kind: 'storage', keyword: /:device:mediaserver/},
  {
    kind: 'smartHome',
    keyword:
      /^(hap|esphomelib|matterc?|miio|amzn-alexa)-(tcp|udp)$|\b(plug|bulb|lamp)\b/,
  },
  {
    kind: 'other',
    vendor: 'Apple',
    macOwner: /^apple, inc/i,
    keyword: /^companion-link-tcp$/,
  },
  {
    kind: 'other',
    vendor: 'Amazon',
    brand: /^amazon-/,
    macOwner: /^amazon tech/i,
  },
  {
    kind: 'other',
    vendor: 'TP-Link',
    brand: /tp-?link|^tapo/,
    macOwner: /^tp-link/i,
    keyword: /^tplink\b/,
  },
  {
    kind: 'other',
    vendor: 'Ubiquiti',
    macOwner: /^ubiquiti/i,
    keyword: /^ubiquiti\b/,
  },
  {
    kind: 'other',
    vendor: 'Samsung',
    brand: /samsung/,
    macOwner: /^samsung elec/i,
  },
  {kind: 'other', vendor: 'Xiaomi', brand: /xiaomi/, macOwner: /xiaomi/i},
  {kind: 'other', vendor: 'Google', macOwner: /^google|^nest labs/i},
  {kind: 'other', vendor: 'Wyze', brand: /^wyze/, macOwner: /^wyze/i},
  {kind: 'other', vendor: 'D-Link', brand: /\bd-?link/, macOwner: /^d-link/i},
  {kind: 'other', vendor: 'Netgear', brand: /netgear/, macOwner: /^netgear/i},
  {kind: 'other', vendor: 'Espressif', macOwner: /^espressif/i},
  {kind: 'other', vendor: 'Tuya', macOwner: /^tuya/i},
  {kind: 'other', vendor: 'Raspberry Pi', macOwner: /^raspberry pi/i},
  {kind: 'other', vendor: 'Intel', macOwner: /^intel corp/i},
  {kind: 'other', vendor: 'Dell', macOwner: /^dell /i},
  {kind: 'other', vendor: 'HP', macOwner: /^hp inc|^hewlett packard$/i},
  {kind: 'other', vendor: 'ASUS', macOwner: /^asustek/i},
];
