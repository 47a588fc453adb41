import {sampleWifiConnection} from '../fakes/FakeNetwork';
import {
  cameraFreeHosts,
  crowdedHosts,
  isolatedHosts,
} from '../fakes/lan/sampleLans';
import type {Scenario} from './scenario';

export const wifiScenarios: Record<string, Scenario> = {
  'first-launch': {title: 'First launch', isFirstLaunch: true},
  room: {title: 'A room with cameras'},
  'no-cameras': {
    title: 'No camera on the Wi-Fi',
    setUp: ({lan}) => (lan.hosts = cameraFreeHosts),
  },
  'isolated-network': {
    title: 'The network hides its devices',
    setUp: ({lan}) => (lan.hosts = isolatedHosts),
  },
  'crowded-network': {
    title: '250 devices on a large network',
    setUp: ({lan, network}) => {
      lan.hosts = crowdedHosts;
      network.setWifiConnection({
        ...sampleWifiConnection,
        netmask: '255.255.252.0',
        ssid: 'Grand Hotel Continental Guest Network 5G',
      });
    },
  },
  'wifi-off': {
    title: 'Wi-Fi off',
    setUp: ({network}) => network.setWifiConnection(null),
  },
  'local-network-denied': {
    title: 'Local Network denied',
    setUp: ({network}) => (network.hasLocalNetworkAccess = false),
  },
  'location-denied': {
    title: 'Location denied',
    setUp: ({permissions}) => (permissions.answers.location = false),
  },
  'storage-full': {
    title: 'Storage full',
    setUp: ({disk}) => (disk.remainingWriteCount = 0),
  },
};
