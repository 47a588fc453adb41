import type {Services} from '../services/Services';
import {appLifecycle} from './appLifecycle';
import {billing} from './billing';
import {bluetooth} from './bluetooth';
import {camera} from './camera';
import {device} from './device';
import {createFrameAnalyzer} from './frameAnalyzer';
import {geolocation} from './geolocation';
import {imageStorage} from './imageStorage';
import {keyValueStorage} from './keyValueStorage';
import {magnetometer} from './magnetometer';
import {mdnsBrowser} from './mdnsBrowser';
import {createNavigator} from './navigator';
import {network} from './network';
import {permissions} from './permissions';
import {createPromotionAds} from './promotionAds';
import {sharing} from './sharing';
import {systemClock} from './systemClock';
import {tcpClient} from './tcpClient';
import {udpClient} from './udpClient';
import {viewCapture} from './viewCapture';

export const createNativeServices = (analysisServerUrl: string): Services => {
  const navigator = createNavigator();
  return {
    ads: createPromotionAds(navigator),
    appLifecycle,
    billing,
    bluetooth,
    camera,
    clock: systemClock,
    device,
    frameAnalyzer: createFrameAnalyzer(analysisServerUrl),
    geolocation,
    imageStorage,
    keyValueStorage,
    magnetometer,
    mdnsBrowser,
    navigator,
    network,
    permissions,
    sharing,
    tcpClient,
    udpClient,
    viewCapture,
  };
};
