import type {DeviceFamily} from './deviceFamily';

/** Consumer cameras. A maker of many things is matched by product only. */
export const homeCameras: DeviceFamily[] = [
  {
    kind: 'camera',
    vendor: 'TP-Link',
    reply: /^tplink:.*(camera|doorbell|nvr)/i,
    product:
      /\b(tapo|kasa)-?(cam|c\d{3}|tc\d\d|d\d{3})|^(kc\d{3}|kd110|nc[24]\d0|tl-(sc|ipc)\d+)|^ec[67]0$|\bvigi-(c|nvr)/,
    keyword: /^(c[1-8]\d\d(ws?|p|s|gw?)?|tc\d\d|d[12]\d\d)(-[\da-f]{4,6})?$/,
    ports: [[554, 2020]],
  },
  {
    kind: 'camera',
    vendor: 'Wyze',
    product: /wyze-?(cam|cak|cp?1|db|video)|^hl-(cam|pan|bc|db|cfl)\d?|^wvod\d/,
  },
  {
    kind: 'camera',
    vendor: 'Ring',
    macOwner: /^ring llc/i,
    brand: /^ring(-[\da-f]{2,12}|-llc)?$/,
    product:
      /^ring-?(\w*cam|door|video|pro\b|elite|stick|spotlight|floodlight|indoor|peephole)/,
  },
  {
    kind: 'camera',
    vendor: 'Blink',
    brand: /^blink(-[\da-f]{4,12})?$|immedia-semi/,
    macOwner: /^blink by amazon|^immedia semi/i,
    product: /^blink-?(mini|xt|sync|indoor|outdoor|cam|video|door)/,
  },
  {
    kind: 'camera',
    vendor: 'Arlo',
    brand: /\barlo(-?(pro|q|ultra|go|baby|essential))?\b/,
    macOwner: /^arlo tech/i,
    service: /^_arlo-video\./i,
    product: /^(vm[bc]\d{4}|avd[1-4]001|abc1000$)/,
  },
  {
    kind: 'camera',
    vendor: 'Google Nest',
    product: /\bnest-?(cam|hello|doorbell)|dropcam/,
  },
  {
    kind: 'camera',
    vendor: 'eufy',
    product:
      /eufy-?(cam|security|doorbell|homebase|indoor)|\bsolocam|^t8[0-4]\d\d[a-z\d]*$/,
    keyword: /^homebase-?\d?$/,
  },
  {
    kind: 'camera',
    vendor: 'Xiaomi',
    product:
      /^(chuangmi|isa|mijia|mxiang|xiaomi|xiaovv|madv|loock)-(camera|cateye)|^(dafang|xiaofang)|\bmjsxj\d/,
  },
  {kind: 'camera', vendor: 'Imilab', brand: /imilab/, macOwner: /imilab/i},
  {
    kind: 'camera',
    vendor: 'Yi',
    brand: /xiaoyi|^yi-technolog/,
    macOwner: /xiaoyi/i,
    product: /^yi-?(hack|home|dome|cam|outdoor|iot)|^antscam|^kami-?(cam|home)/,
  },
  {
    kind: 'camera',
    vendor: 'Reolink',
    brand: /reolink|\bbaichuan/,
    macOwner: /^reolink/i,
    product: /^rl[cn]-?\d{1,4}|^e1-(pro|zoom|outdoor)/,
  },
  {
    kind: 'camera',
    vendor: 'Foscam',
    brand: /foscam/,
    product: /^fi[89]\d{3}/,
    banner: /^netwave-ip-camera|^ipcam-client/,
    ports: [[88, 888]],
  },
  {
    kind: 'camera',
    vendor: 'D-Link',
    product: /\b(dcs|dnr)-?\d{3,4}(?!-?\d)/,
    banner: /^dcs-lig-httpd/,
  },
  {kind: 'camera', vendor: 'TRENDnet', product: /\btv-ip\d{3}/},
  {kind: 'camera', vendor: 'Edimax', product: /^(edimax-)?ic-\d{4}/},
  {kind: 'camera', vendor: 'Linksys', product: /\bwvc\d{2,4}/},
  {
    kind: 'camera',
    vendor: 'Instar',
    brand: /^instar\b/,
    product: /^in-[5-9]\d{3}-?(f?hd|full|2k)/,
  },
  {kind: 'camera', vendor: 'Wansview', brand: /wansview|galayou/},
  {kind: 'camera', vendor: 'Zmodo', brand: /zmodo|meshare/, macOwner: /zmodo/i},
  {
    kind: 'camera',
    vendor: 'Netatmo',
    product: /netatmo-?(welcome|presence|doorbell)/,
  },
  {
    kind: 'camera',
    vendor: 'Logitech',
    product: /\blogi(tech)?-?circle|^circle-(view|2)\b/,
  },
  {
    kind: 'camera',
    vendor: 'Aqara',
    product: /camera-hub-g\d|^doorbell-repeater/,
  },
  {kind: 'camera', vendor: 'SimpliSafe', product: /simplicam/},
  {
    kind: 'camera',
    vendor: 'Canary',
    macOwner: /^canary connect/i,
    product: /^canary-?(flex|pro|view)/,
  },
  {
    kind: 'camera',
    vendor: 'DoorBird',
    brand: /doorbird/,
    macOwner: /^bird home auto/i,
  },
  {kind: 'camera', vendor: 'SkyBell', brand: /skybell/, macOwner: /^skybell/i},
  {kind: 'camera', vendor: 'ATOM tech', product: /^atom-?cam/},
  {
    kind: 'camera',
    vendor: 'I-O Data',
    product: /\bqwatch|^ts-(w[lpr][a-z]{1,3}|n[as]\d{3}w?)\b/,
  },
  {kind: 'camera', vendor: 'Furbo', brand: /\bfurbo/},
  {kind: 'camera', vendor: 'Petcube', brand: /petcube/},
  {kind: 'camera', vendor: 'Nanit', brand: /\bnanit\b/, macOwner: /^udisense/i},
  {
    kind: 'camera',
    vendor: 'GoPro',
    brand: /\bgopro/,
    macOwner: /^gopro/i,
    service: /^_gopro-web\./i,
  },
  {kind: 'camera', vendor: 'Insta360', brand: /insta360/},
];
