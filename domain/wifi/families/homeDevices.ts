import type {DeviceFamily} from './deviceFamily';

/** Consoles, televisions, speakers and smart home devices. */
export const homeDevices: DeviceFamily[] = [
  {
    kind: 'gameConsole',
    vendor: 'Sony',
    product: /playstation|^ps[345]\b/,
    macOwner: /^sony interactive/i,
  },
  {kind: 'gameConsole', vendor: 'Microsoft', product: /xbox/},
  {
    kind: 'gameConsole',
    vendor: 'Nintendo',
    product: /nintendo/,
    macOwner: /^nintendo/i,
  },
  {
    kind: 'speaker',
    vendor: 'Sonos',
    product: /sonos/,
    service: /^_sonos\.|:zoneplayer:/i,
    macOwner: /^sonos/i,
    ports: [[1400]],
  },
  {
    kind: 'speaker',
    vendor: 'Google',
    product:
      /\b(nest|google-home)-(audio|mini|hub)|^google-home|chromecast-audio/,
  },
  {kind: 'speaker', vendor: 'Apple', product: /homepod|^audioaccessory\d/},
  {
    kind: 'speaker',
    vendor: 'Amazon',
    product: /^(amazon-)?echo(-?(dot|show|pop|studio)|$)/,
  },
  {
    kind: 'speaker',
    product:
      /\b(bose|denon|heos|marantz|onkyo|jbl|wiim|musiccast)\b|sound(bar|touch)|shairport/,
    keyword: /speaker/,
  },
  {kind: 'tv', vendor: 'Apple', product: /apple-?tv/},
  {kind: 'tv', vendor: 'Google', product: /chromecast|google-tv/},
  {
    kind: 'tv',
    vendor: 'Amazon',
    product: /fire-?(tv|stick)/,
    service: /^_amzn-wplay\./i,
  },
  {
    kind: 'tv',
    vendor: 'Roku',
    product: /^roku(?!.*(cam|doorbell))/,
    macOwner: /^roku/i,
  },
  {
    kind: 'tv',
    vendor: 'Samsung',
    service: /^urn:samsung\.com:|^_samsungmsf\./i,
    product: /^\[tv\]|\btizen/,
  },
  {kind: 'tv', vendor: 'LG', product: /webos|^lg-?(smart-?)?tv/},
  {kind: 'tv', vendor: 'Sony', product: /bravia|^k[de]l?-\d\d[a-z]/},
  {kind: 'tv', vendor: 'HDHomeRun', product: /hdhomerun/},
  {kind: 'tv', vendor: 'TiVo', product: /\btivo\b/},
  {kind: 'tv', vendor: 'Panasonic', product: /\bviera/},
  {
    kind: 'tv',
    service: /^_(googlecast|androidtvremote2?)\.|:device:(dial|tvdevice)/i,
    product:
      /\b(directv|hopper|tablo|vizio|kodi|tvheadend|sky-?q|opentv|fetch-?tv|mi-?box|channels-dvr)\b|(smart|android)-?tv|\bsat>?ip/,
    keyword: /\b(tv|television|stb)\b/,
  },
  {kind: 'speaker', service: /^_spotify-connect\./i},
  {kind: 'tv', service: /^_airplay\./i},
  {kind: 'speaker', service: /^_raop\./i},
  {kind: 'storage', product: /minidlna|readymedia|plex-media|jellyfin/},
  {
    kind: 'smartHome',
    vendor: 'TP-Link',
    reply: /^tplink:.*(plug|bulb|switch|hub|robovac)/i,
    product: /^(hs|kp|kl|ks|ep)\d{2,3}\b|^(tapo-)?[pl][1-9]\d0m?$/,
  },
  {
    kind: 'smartHome',
    vendor: 'Philips Hue',
    product: /philips-hue|hue-bridge/,
    service: /^_hue\./i,
  },
  {
    kind: 'smartHome',
    vendor: 'Shelly',
    product: /^shelly(?!.*cam)/,
    service: /^_shelly\./i,
  },
  {
    kind: 'smartHome',
    vendor: 'Xiaomi',
    product: /^(yeelink|zhimi|roborock|rockrobo|dreame|viomi)-|^chuangmi-plug/,
  },
  {kind: 'smartHome', vendor: 'iRobot', product: /irobot|roomba/},
  {
    kind: 'smartHome',
    vendor: 'Ring',
    product: /^(ring-?)?chime|^ring-?(alarm|bridge|base)/,
  },
  {
    kind: 'smartHome',
    vendor: 'Wyze',
    product: /^wyze-?(hub|plug|bulb|lock|switch|sense)/,
  },
  {
    kind: 'smartHome',
    vendor: 'Ezviz',
    product: /^cs-(t3\d|lb\d|re\d|rs\d|dl\d)/,
  },
  {kind: 'smartHome', vendor: 'D-Link', product: /^d(sp|ch)-[a-z]\d{3}/},
  {
    kind: 'smartHome',
    service:
      /^_hap\._tcp ci=([4-9]|10)$|^urn:belkin:device:(controllee|insight|lightswitch)/i,
    product:
      /tasmota|\b(wled|lifx|nanoleaf|ecobee|tado|tradfri|meross|govee|robovac)\b|thermostat|home-?assistant/,
  },
];
