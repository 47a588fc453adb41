import {fixedCameraNames, portableCameraNames} from './cameraNames';
import {createSignatures} from './signature';

/** Products that share a word, a service or a maker with a camera. */
const lookalikeNames = createSignatures('name', [
  [
    /\b(remote|shutter|gimbal|tripod|selfie|stabili[sz]er|mic)(\b|\d)(?!.*cam)/,
    'accessory',
  ],
  [
    /osmo ?mobile|^(dji )?(om ?\d|rsc? ?\d|ronin)|^dji ?(mic|rc|power|goggles)/,
    'accessory',
    'DJI',
  ],
  [/insta360 (flow|gps|wave)/, 'accessory', 'Insta360'],
  [/^(br e1|ml l7|rmt p1bt|gp vpt\d|tg bt1|rm wr\d|volta\b)/, 'accessory'],
  [/printer|selphy|pixma|^instax(?!.*(evo|liplay|pal))/, 'other'],
  [/^(meta |oculus )?quest\b/, 'wearable', 'Meta'],
  [/nuance audio/, 'audio'],
  // Named by their owners, who can be called Cam.
  [/iphone|ipad/, 'phone', 'Apple'],
  [/macbook|\bimac\b|mac mini/, 'computer', 'Apple'],
  [/airpods/, 'audio', 'Apple'],
  [/buds|headphone|headset/, 'audio'],
  [/(apple|galaxy|pixel) watch/, 'wearable'],
  [/\b(galaxy|pixel)\b(?! ?(fit|ring|smart ?tag)|.*cam)/, 'phone'],
]);

const cameraPayloads = createSignatures('payload', [
  // Sony's product category 3; headphones and televisions use others.
  [/^2d010300/, 'camera', 'Sony'],
  // DJI's model numbers of the Osmo Action, 360, Nano and Pocket, after its current or former identifier.
  [/^(aa08|c0e5)(06|82|1[0245789]|2[01])00/, 'actionCamera', 'DJI'],
  // "META_RB" in ASCII.
  [/^(8e05|ab01)4d4554415f5242/, 'cameraGlasses', 'Meta'],
]);

const cameraServices = createSignatures('service', [
  [/^fea[56]\b/, 'actionCamera', 'GoPro'],
  [/^be80\b/, 'actionCamera', 'Insta360'],
  [/-d8492fffa821/, 'camera', 'Canon'],
  [/^0000de00-3dd4-4255/, 'camera', 'Nikon'],
  [/^8000(cc00|dd00|ee00|ff00)-.{4}-ffff-ffff/, 'camera', 'Sony'],
  [
    /^(af854c2e-b214|117c4142-edd4|a9d2b304-e8d6|123d8f06-62a1)/,
    'camera',
    'Fujifilm',
  ],
  [/^054ac620-3214-11e6/, 'camera', 'Panasonic'],
  [/^291d567a-6d75-11e6/, 'camera', 'Blackmagic'],
  [/^d2d3f8ef-9c99-4d9c/, 'camera', 'Google Nest'],
  [/^fd5f\b/, 'cameraGlasses', 'Meta'],
  [/^fe45\b/, 'cameraGlasses', 'Snap'],
  [/^7a230001-5475-a6a4/, 'cameraGlasses', 'Brilliant Labs'],
  [/^7905fff0-b5ce-4e99/, 'cameraGlasses', 'HeyCyan'],
  [/^(fc81|fe6[bc])\b/, 'bodyCamera', 'Axon'],
]);

/** The first match decides, so the lookalikes come first and the generic names last. */
export const cameraSignatures = [
  ...lookalikeNames,
  ...cameraPayloads,
  ...cameraServices,
  ...portableCameraNames,
  ...fixedCameraNames,
];
