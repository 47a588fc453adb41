import type {Services} from '../../services/Services';
import {FakeAds} from '../FakeAds';
import {FakeBilling} from '../FakeBilling';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeBluetooth} from './FakeBluetooth';
import {FakeCamera} from './FakeCamera';
import {FakeClock} from './FakeClock';
import {FakeDevice} from './FakeDevice';
import {FakeDisk} from './FakeDisk';
import {FakeFrameAnalyzer} from './FakeFrameAnalyzer';
import {FakeGeolocation} from './FakeGeolocation';
import {FakeImageStorage} from './FakeImageStorage';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeMagnetometer} from './FakeMagnetometer';
import {FakeNavigator} from './FakeNavigator';
import {FakeNetwork} from './FakeNetwork';
import {FakePermissions} from './FakePermissions';
import {FakeSharing} from './FakeSharing';
import {FakeViewCapture} from './FakeViewCapture';
import {FakeLan} from './lan/FakeLan';
import {apartmentHosts} from './lan/sampleLans';

/** A simulated phone in a simulated room, for the preview, the tests and the benchmarks. */
export const createFakeServices = (disk = new FakeDisk()) => {
  const clock = new FakeClock();
  const permissions = new FakePermissions();
  const lan = new FakeLan(clock, apartmentHosts);
  const services = {
    ads: new FakeAds(),
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(clock),
    bluetooth: new FakeBluetooth(clock),
    camera: new FakeCamera(clock),
    clock,
    device: new FakeDevice(),
    frameAnalyzer: new FakeFrameAnalyzer(clock),
    geolocation: new FakeGeolocation(clock),
    imageStorage: new FakeImageStorage(disk),
    keyValueStorage: new FakeKeyValueStorage(disk),
    magnetometer: new FakeMagnetometer(clock),
    mdnsBrowser: lan.mdnsBrowser,
    navigator: new FakeNavigator(),
    network: new FakeNetwork(permissions),
    permissions,
    sharing: new FakeSharing(),
    tcpClient: lan.tcpClient,
    udpClient: lan.udpClient,
    viewCapture: new FakeViewCapture(),
  } satisfies Services;
  return {...services, disk, lan};
};

export type FakeServices = ReturnType<typeof createFakeServices>;
