import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Android only: it can keep mobile data as the default route on hotel Wi-Fi. */
export interface Spec extends TurboModule {
  /** Resolves to false when there is no Wi-Fi network or a VPN forbids it. */
  bindProcessToWifi(): Promise<boolean>;
  unbindProcess(): void;
}

export default TurboModuleRegistry.get<Spec>('NativeWifiBinding');
