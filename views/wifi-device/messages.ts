export const messages = {
  title: 'Device',
  whyFlagged: 'Why flagged',
  details: 'Details',
  name: 'Name',
  kind: 'Looks like',
  vendor: 'Vendor',
  model: 'Model',
  hostname: 'Hostname',
  ip: 'IP address',
  mac: 'MAC address',
  openPorts: 'Open ports',
  unknown: 'Unknown',
  notVisible: 'Not visible',
  none: 'None found',
  flaggedNote:
    'A camera on this Wi-Fi may be outside your room, such as at the front door.',
  unidentified: {
    title: 'It says nothing about itself',
    text: 'Most such devices are phones or smart plugs, but cloud cameras look the same. Switch off your own devices and scan again to rule them out.',
  },
  findLens: 'Look for its lens',
};
