import {createSignatures} from './signature';

export const portableCameraNames = createSignatures('name', [
  [/gopro|^hero ?\d{1,2} (black|silver|white)/, 'actionCamera', 'GoPro'],
  [
    /insta ?360|^(one (x2?|rs?)|x[345]( air)?|go (2|3s?|ultra)|ace( pro)?( 2)?) (?=.*\d)[0-9a-z]{6}$/,
    'actionCamera',
    'Insta360',
  ],
  [
    /\bosmo ?(action|pocket|360|nano)|^dji ?(action|pocket)/,
    'actionCamera',
    'DJI',
  ],
  [
    /^dji ?(mavic|mini|air|avata|neo|flip)|\bmavic|hoverair|skydio|\banafi/,
    'camera',
  ],
  [/\bvirb|\brct ?7\d\d/, 'actionCamera', 'Garmin'],
  [/akaso|sjcam|action ?cam|qoocam|^yi ?4k|^xiaoyi|gear 360/, 'actionCamera'],
  [/^(ilce|ilme|ilca|dsc|fdr|hdr) [a-z]*\d|^zv (e\d|1)/, 'camera', 'Sony'],
  [/^(canon ?)?eos ?(r|m\d|\d|kiss|rebel)|powershot/, 'camera', 'Canon'],
  [
    /nikon|coolpix|^(z ?(\d{1,2}|fc?)( ?(2|3|ii|iii))?|d\d{3,4}) \d{7,8}$/,
    'camera',
    'Nikon',
  ],
  [
    /^(fujifilm )?(x (t|h|s|e|m|pro)\d{1,3}(s| i+)?( [0-9a-f]{4})?$|x100[fv]|gfx ?\d)|^instax/,
    'camera',
    'Fujifilm',
  ],
  [/lumix|^(dc|dmc) (gh?|gx|s|tz|zs|fz|lx)\d/, 'camera', 'Panasonic'],
  [
    /^(ricoh )?gr ?(ii|iv|[34]\b)|^(ricoh )?theta ?([vxsz]\d?\b|sc|[a-z]{2}\d{8})|pentax/,
    'camera',
    'Ricoh',
  ],
  [
    /^(e m(1|5|10)|tg [67])(\b|mark|x)|^om [135](mark| p )/,
    'camera',
    'OM System',
  ],
  [
    /leica (q|m|sl|d lux|cl)|hasselblad|blackmagic|bmpcc|obsbot|\bmevo (start|core)/,
    'camera',
  ],
  [/ray ?ban|^rb (meta|stories)|oakley meta|^meta rb/, 'cameraGlasses', 'Meta'],
  [/spectacles/, 'cameraGlasses', 'Snap'],
  [
    /vuzix|rokid glass|rayneo [vx]\d|heycyan|google glass|\bai ?glasses|mentra live|airgo v/,
    'cameraGlasses',
  ],
  [/^axon (body|flex|fleet)/, 'bodyCamera', 'Axon'],
  [/body ?(cam|worn)|^bwc\b/, 'bodyCamera'],
  [
    /dash ?cam|blackvue|thinkware|nextbase|viofo|vantrue|ddpai|mivue|\bnexar|70mai(?!.*(tpms|tire|compressor))/,
    'dashCamera',
  ],
]);

export const fixedCameraNames = createSignatures('name', [
  [/wyze ?(\w+ )?(cam|doorbell)/, 'camera', 'Wyze'],
  [/nest ?(cam|hello|doorbell)|dropcam/, 'camera', 'Google Nest'],
  [/eufy ?(\w+ )?(cam|doorbell)|solocam/, 'camera', 'eufy'],
  [/^tapo (c|tc|d)\d{2,3}|^kasa (kc|ec)\d/, 'camera', 'TP-Link'],
  [/^ring ?(setup|\w* ?cam|\w* ?doorbell|stick ?up)/, 'camera', 'Ring'],
  [/^blink (mini|indoor|outdoor|xt)/, 'camera', 'Blink'],
  [/^arlo(?![a-z'’])/, 'camera', 'Arlo'],
  [/^(uvc )g\d|^g[3-6] (instant|doorbell)/, 'camera', 'Ubiquiti'],
  [/hikvision|^ds 2c[dv]/, 'camera', 'Hikvision'],
  [
    /dahua|ezviz|reolink|amcrest|foscam|\bimou\b|lorex|verkada|^flock\b|wansview|vstarcam|\bnanit\b|furbo|petcube/,
    'camera',
  ],
  // The apps and set-up names of unbranded camera modules.
  [
    /\bv380|lookcam|hdwifi|yoosee|icsee|xmeye|camhi|\bgw ipc|^ipc(\b|\d)|\b(dvr|nvr|cctv)\b/,
    'camera',
  ],
  [/video ?doorbell|baby ?monitor|camcorder/, 'camera'],
  // "Cam" at the end of a word, except in Tascam, Occam and a possessive.
  [
    /camera|c[áâ]mara|cam[ée]ra|kamera|камера|摄像|攝影機|カメラ|카메라|(?<!\bs|tas|oc)cam(?![a-z'’])/,
    'camera',
  ],
]);
