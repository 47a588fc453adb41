/** Conditions that reduced what a scan could see. Stored with the scan. */
export const scanLimitations = [
  'fewDevices',
  'socketsBlocked',
  'largerSubnet',
  'proxiedResponses',
  'discoveryFailed',
  'wifiLost',
  'networkChanged',
  'bluetoothInterrupted',
  'appBackgrounded',
] as const;

export type ScanLimitation = (typeof scanLimitations)[number];
