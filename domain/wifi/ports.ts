const RTSP_PORT = 554;
export const HTTP_PORT = 80;

/** Open ports that earn the "Stream port" badge. */
export const streamPorts = [RTSP_PORT, 8554];

/** One pass each. 554 is first, so that most cameras are flagged by their first probe. */
export const sweepPorts = [RTSP_PORT, HTTP_PORT];

/** What remains of `probedPorts` when many hosts drop connects to closed ports. */
export const corePorts = [
  ...streamPorts,
  37777,
  34567,
  HTTP_PORT,
  443,
  8000,
  8080,
];

/** Unassigned and below the ephemeral ranges: a host that accepts it accepts any port. */
export const CONTROL_PORT = 28_461;

/** Probed on every live host, in this order, with the request that an open port gets. */
export const probedPorts: {port: number; protocol?: 'http' | 'rtsp'}[] = [
  {port: RTSP_PORT, protocol: 'rtsp'},
  {port: 8554, protocol: 'rtsp'},
  {port: 37777}, // Dahua
  {port: 34567}, // Xiongmai
  {port: 8800}, // V380, Tapo
  {port: 9010}, // Ezviz
  {port: 9020}, // Ezviz
  {port: 7103}, // TAS-Tech
  {port: 2020}, // ONVIF on TP-Link
  {port: 8899}, // ONVIF on Xiongmai
  {port: 888}, // ONVIF on Foscam
  {port: 8099}, // Jovision
  {port: 9000}, // Reolink, speakers
  {port: 6668}, // Tuya
  {port: 443},
  {port: 445}, // SMB
  {port: 631}, // IPP
  {port: 1400}, // Sonos
  {port: 2869}, // Windows media sharing
  {port: 8009}, // Google Cast, Fire TV
  {port: 62078}, // iPhone and iPad
  {port: HTTP_PORT, protocol: 'http'},
  {port: 10554, protocol: 'rtsp'},
  {port: 5544, protocol: 'rtsp'},
  {port: 7000, protocol: 'rtsp'}, // AirPlay
  {port: 81, protocol: 'http'}, // ESP32-CAM, VStarcam
  {port: 88, protocol: 'http'}, // Foscam
  {port: 8000, protocol: 'http'},
  {port: 8080, protocol: 'http'},
  {port: 8081, protocol: 'http'}, // Motion
  {port: 8765, protocol: 'http'}, // motionEye
  {port: 4747, protocol: 'http'}, // DroidCam
];
