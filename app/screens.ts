import {lazy, type ComponentType} from 'react';
import type {
  ScreenName,
  ScreenParams,
  ScreenRegistry,
} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/store';
import {Bluetooth} from '../views/bluetooth/Bluetooth';
import {BluetoothDevice} from '../views/bluetooth-device/BluetoothDevice';
import {BluetoothLocator} from '../views/bluetooth-locator/BluetoothLocator';
import {History} from '../views/history/History';
import {Legal} from '../views/legal/Legal';
import {Magnetic} from '../views/magnetic/Magnetic';
import {ManualCheck} from '../views/manual-check/ManualCheck';
import {Onboarding} from '../views/onboarding/Onboarding';
import {Paywall} from '../views/paywall/Paywall';
import {Photo} from '../views/photo/Photo';
import {Promotion} from '../views/promotion/Promotion';
import {RoomCheck} from '../views/room-check/RoomCheck';
import {ScanDetail} from '../views/scan-detail/ScanDetail';
import {Settings} from '../views/settings/Settings';
import {Wifi} from '../views/wifi/Wifi';
import {WifiDevice} from '../views/wifi-device/WifiDevice';
import {withProviders} from './withProviders';

// Launch must not evaluate the lookup tables, the camera code or the PDF code.
const Advice = lazy(async () => ({
  default: (await import('../views/advice/Advice')).Advice,
}));
const CountryPicker = lazy(async () => ({
  default: (await import('../views/country-picker/CountryPicker'))
    .CountryPicker,
}));
const Camera = lazy(async () => ({
  default: (await import('../views/camera/Camera')).Camera,
}));
const Licenses = lazy(async () => ({
  default: (await import('../views/licenses/Licenses')).Licenses,
}));
const Report = lazy(async () => ({
  default: (await import('../views/report/Report')).Report,
}));

export const createScreenRegistry = (
  services: Services,
  store: AppStore,
): ScreenRegistry => {
  const createScreen = <Name extends ScreenName>(
    View: ComponentType<ScreenParams[Name]>,
  ) => withProviders<Name>(View, services, store);

  return {
    Advice: createScreen<'Advice'>(Advice),
    Bluetooth: createScreen<'Bluetooth'>(Bluetooth),
    BluetoothDevice: createScreen<'BluetoothDevice'>(BluetoothDevice),
    BluetoothLocator: createScreen<'BluetoothLocator'>(BluetoothLocator),
    Camera: createScreen<'Camera'>(Camera),
    CountryPicker: createScreen<'CountryPicker'>(CountryPicker),
    History: createScreen<'History'>(History),
    Legal: createScreen<'Legal'>(Legal),
    Licenses: createScreen<'Licenses'>(Licenses),
    Magnetic: createScreen<'Magnetic'>(Magnetic),
    ManualCheck: createScreen<'ManualCheck'>(ManualCheck),
    Onboarding: createScreen<'Onboarding'>(Onboarding),
    Paywall: createScreen<'Paywall'>(Paywall),
    Photo: createScreen<'Photo'>(Photo),
    Promotion: createScreen<'Promotion'>(Promotion),
    Report: createScreen<'Report'>(Report),
    RoomCheck: createScreen<'RoomCheck'>(RoomCheck),
    ScanDetail: createScreen<'ScanDetail'>(ScanDetail),
    Settings: createScreen<'Settings'>(Settings),
    Wifi: createScreen<'Wifi'>(Wifi),
    WifiDevice: createScreen<'WifiDevice'>(WifiDevice),
  };
};
