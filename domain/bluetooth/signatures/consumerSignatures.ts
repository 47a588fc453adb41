import {createSignatures} from './signature';

const payloads = createSignatures('payload', [
  [/^4c000215/, 'beacon'],
  // Bits 4 and 5 of Find My's status byte: 1 is an AirTag, 2 another maker's tag, 3 AirPods.
  [/^4c0012(02|19)[159d]/, 'tracker', 'Apple AirTag'],
  [/^4c0012(02|19)[26ae]/, 'tracker', 'Apple Find My'],
  [/^4c0012(02|19)[37bf]/, 'audio', 'Apple'],
  [/^4c0007..(05|..5500)/, 'tracker', 'Apple AirTag'],
  [/^4c0007/, 'audio', 'Apple'],
  [/^75004204/, 'tv', 'Samsung'],
  [/^060001/, 'computer', 'Microsoft'],
]);

const services = createSignatures('service', [
  [/^fee[cd]\b/, 'tracker', 'Tile'],
  [/^fd5[9a]\b/, 'tracker', 'Samsung SmartTag'],
  [/^fe(33|65)\b/, 'tracker', 'Chipolo'],
  [/^fa25\b/, 'tracker', 'Pebblebee'],
  [/^feaa:4[01]/, 'tracker', 'Google Find Hub'],
  [/^fcb2\b/, 'tracker'],
  [/^feaa\b/, 'beacon'],
  [/^fd62\b|^adabfb00-/, 'wearable', 'Fitbit'],
  [/^fe1f\b/, 'wearable', 'Garmin'],
  [/^febe\b/, 'audio', 'Bose'],
  [/^fe07\b/, 'audio', 'Sonos'],
  [/^fe0f\b/, 'smartHome', 'Philips Hue'],
  [/^fe24\b/, 'lock', 'August'],
  [/^fd6f\b/, 'phone'],
  // Makers of many kinds of product.
  [/^fe(af|b0)\b/, 'other', 'Google Nest'],
  [/^fe(9f|a0|f3|2c)\b/, 'other', 'Google'],
  [/^fe0[03]\b/, 'other', 'Amazon'],
  [/^fe95\b/, 'other', 'Xiaomi'],
  [/^fd69\b/, 'other', 'Samsung'],
  [/^feb[78]\b/, 'other', 'Meta'],
]);

const names = createSignatures('name', [
  [
    /air ?tag|smart ?tag|^tile\b|chipolo|pebblebee|^itag|smart ?track|moto tag/,
    'tracker',
  ],
  [/beacon/, 'beacon'],
  [/^(le )?(wh|wf|wi|srs) /, 'audio', 'Sony'],
  [
    /\b(jbl|bose|sonos|beats|jabra|soundcore|marshall|sennheiser|shokz)\b|speaker|soundbar/,
    'audio',
  ],
  [/\btv\b|bravia|chromecast|\broku\b/, 'tv'],
  [
    /watch|\bband\b|fitbit|amazfit|forerunner|\bfenix|^polar |^oura|^whoop/,
    'wearable',
  ],
  [/\block\b|saflok|vingcard|^nuki|^onity/, 'lock'],
  [/keyboard|mouse|controller|pencil|^mx /, 'accessory'],
  [/laptop|desktop|thinkpad/, 'computer'],
  [/bulb|\blamp\b|\bplug\b|thermo|sensor|govee|^gvh\d|^hue /, 'smartHome'],
]);

/** Labels for common products. The first match decides. */
export const consumerSignatures = [...payloads, ...services, ...names];
