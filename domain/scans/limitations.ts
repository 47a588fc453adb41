/** Conditions that reduced what a scan could see. Stored with the scan. */
export const scanLimitations = [
  'fewDevices',
  'socketsBlocked',
  'largerSubnet',
  'proxiedResponses',
  'discoveryFailed',
  'wifiLost',
  'networkChanged',
  'noAdvertisements',
  'bluetoothInterrupted',
  'appBackgrounded',
  'noTorch',
  'tooBright',
  'infraredUnconfirmed',
] as const;

export type ScanLimitation = (typeof scanLimitations)[number];
