import type {ComponentType} from 'react';
import type {Unsubscribe} from './Unsubscribe';

type NoParams = Record<string, never>;

export interface ToolScreenParams {
  /** Set when the tool is opened as a step of a room check. */
  roomCheckId?: string;
}

export interface ScreenParams {
  Onboarding: NoParams;
  Wifi: ToolScreenParams;
  Bluetooth: ToolScreenParams;
  Camera: ToolScreenParams & {mode?: 'lens' | 'ir' | 'ai'};
  Magnetic: ToolScreenParams;
  History: NoParams;
  WifiDevice: {scanId: string; ip: string};
  BluetoothDevice: {scanId: string; deviceId: string};
  BluetoothLocator: {scanId: string; deviceId: string};
  ScanDetail: {scanId: string};
  Photo: {scanId: string};
  Settings: NoParams;
  Advice: NoParams;
  CountryPicker: {onSelect(countryCode: string): void};
  Legal: {document: 'disclaimer' | 'privacy' | 'terms'};
  Licenses: NoParams;
  Paywall: NoParams;
  Promotion: {onClose(isCompleted: boolean): void};
  RoomCheck: {roomCheckId: string};
  ManualCheck: {roomCheckId: string; stepId: string};
  /** Without either parameter, the user selects the scans. */
  Report: {roomCheckId?: string; scanIds?: string[]};
}

export type ScreenName = keyof ScreenParams;

export type TabName = 'Wifi' | 'Bluetooth' | 'Camera' | 'Magnetic' | 'History';

export interface ScreenInstance<Name extends ScreenName> {
  screenId: string;
  /** The tab whose root this screen is; null for a pushed screen. */
  rootTab: TabName | null;
  params: ScreenParams[Name];
}

export type ScreenRegistry = {
  [Name in ScreenName]: ComponentType<ScreenInstance<Name>>;
};

export interface Navigator {
  /** `onLaunch` sets the root. Android calls it again for each new activity. */
  start(screens: ScreenRegistry, onLaunch: () => void): void;
  showOnboarding(): void;
  showTabs(tabs: readonly TabName[]): void;
  selectTab(tab: TabName): void;
  /** Pushes onto the active tab's stack. */
  push<Name extends ScreenName>(name: Name, params: ScreenParams[Name]): void;
  pop(): void;
  getActiveTab(): TabName;
  getVisibleScreenId(): string | null;
  /** Fires when the active tab or the visible screen changes. */
  onChange(listener: () => void): Unsubscribe;
}
