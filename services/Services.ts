import type {Ads} from './Ads';
import type {AppLifecycle} from './AppLifecycle';
import type {Billing} from './Billing';
import type {Bluetooth} from './Bluetooth';
import type {Camera} from './Camera';
import type {Clock} from './Clock';
import type {Device} from './Device';
import type {FrameAnalyzer} from './FrameAnalyzer';
import type {Geolocation} from './Geolocation';
import type {ImageStorage} from './ImageStorage';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Magnetometer} from './Magnetometer';
import type {MdnsBrowser} from './MdnsBrowser';
import type {Navigator} from './Navigator';
import type {Network} from './Network';
import type {Permissions} from './Permissions';
import type {Sharing} from './Sharing';
import type {TcpClient} from './TcpClient';
import type {UdpClient} from './UdpClient';
import type {ViewCapture} from './ViewCapture';

/** Every phone capability. An entry point chooses the implementations. */
export interface Services {
  ads: Ads;
  appLifecycle: AppLifecycle;
  billing: Billing;
  bluetooth: Bluetooth;
  camera: Camera;
  clock: Clock;
  device: Device;
  frameAnalyzer: FrameAnalyzer;
  geolocation: Geolocation;
  imageStorage: ImageStorage;
  keyValueStorage: KeyValueStorage;
  magnetometer: Magnetometer;
  mdnsBrowser: MdnsBrowser;
  navigator: Navigator;
  network: Network;
  permissions: Permissions;
  sharing: Sharing;
  tcpClient: TcpClient;
  udpClient: UdpClient;
  viewCapture: ViewCapture;
}
