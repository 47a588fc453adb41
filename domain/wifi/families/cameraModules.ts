import type {DeviceFamily} from './deviceFamily';

/** Unbranded modules, the firmware and apps that they ship with, and generic signs. */
export const cameraModules: DeviceFamily[] = [
  {
    kind: 'camera',
    vendor: 'Xiongmai',
    brand: /xiongmai|xmeye|icsee|\bbesder/,
    banner: /netsurveillance|^uc-httpd|^h264dvr/,
    ports: [[34567]],
  },
  {
    kind: 'camera',
    vendor: 'V380',
    brand: /\bv380|macro-?video/,
    product: /^mv\d{8}$/,
  },
  {
    kind: 'camera',
    vendor: 'VStarcam',
    brand: /vstarcam|\beye4\b/,
    reply: /^pppp:vst/i,
  },
  {
    kind: 'camera',
    vendor: 'Yoosee',
    macOwner: /gwelltimes/i,
    brand: /yoosee|gwelltimes|\bsri(cam|home)/,
    product: /^gw-(ipc|ap)/,
    banner: /^rtspserver-0-0-0-\d/,
  },
  {
    kind: 'camera',
    vendor: 'Hipcam',
    brand: /\b(camhi|hichip)/,
    banner: /hipcam|hiipcam/,
  },
  {kind: 'camera', vendor: 'LookCam', brand: /lookcam/, reply: /^pppp:ghbb/i},
  {
    kind: 'camera',
    vendor: 'Espressif',
    product: /esp-?32-?(s3-?)?cam|^esp-eye/,
    banner: /^(esp32|index)-ov\d{4}/,
  },
  {
    kind: 'camera',
    brand:
      /tenvis|wanscam|\b(escam|sv3c|ctronics|jooan|hiseeu|anran|ieg?eek|dericam|vimtag|meari|anyka|cloudedge|ubia|eseecloud)\b/,
  },
  {kind: 'camera', reply: /^(onvif|pppp)\b/i},
  // HomeKit categories 17 and 18 are cameras and video doorbells.
  {
    kind: 'camera',
    service:
      /^_hap\._tcp ci=1[78]$|:device:.*(camera|\bnvr\b|embeddednetdevice)|^_(onvif|nvr|dvr-ipc)\./i,
  },
  {
    kind: 'camera',
    banner:
      /^(tas-tech|jaws\/|ipc-rtsp|juan-?ipc|alphapd|gm-streaming-server|wym\/)|^(dvr|nvr)-(components|web|login)/,
  },
  // Programs that turn a computer or a spare phone into a camera.
  {
    kind: 'camera',
    product:
      /motioneye|thingino|openipc|droidcam|zoneminder|blue-?iris|mjpg-streamer|webcamxp|\byawcam|securityspy/,
    banner: /^ip-webcam|^motion(-httpd)?\/\d|^multipart\/x-mixed-replace/,
  },
  {
    kind: 'camera',
    product:
      /\b(ip|net|network|spy|hidden|nanny|security)-?cam(era)?(?![a-z])|(network|digital)-video-recorder|\b(hd)?(wifi|mini|smart)cam/,
  },
  // "Camera" is also Italian for room, and Cam is a first name.
  {
    kind: 'camera',
    keyword:
      /(\b(cam|ipc|nvr|dvr|cctv|kamera|c[aá]m[ae]ra)|camera|webcam|doorbell)(?![a-z@]|-da-letto)|baby-?monitor|(baby|pet|door|indoor|outdoor|room|home)cam(?![a-z])/,
  },
  {
    kind: 'camera',
    keyword: /caméra|câmera|камера|摄像|攝影機|カメラ|카메라|كاميرا|^rtsp-tcp$/,
  },
  {
    kind: 'camera',
    ports: [
      [8800],
      [7103],
      [8765],
      [10554],
      [5544],
      [554, 8899],
      [554, 8000, 9000],
      [554, 6668],
      [8554, 6668],
    ],
  },
];
