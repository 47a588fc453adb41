import {createEventEmitter} from '../../native/eventEmitter';
import type {
  Navigator,
  ScreenInstance,
  ScreenName,
  ScreenParams,
  ScreenRegistry,
  TabName,
} from '../../services/Navigator';

export interface MountedScreen extends ScreenInstance<ScreenName> {
  name: ScreenName;
  stack: TabName;
}

/** Keeps one stack per tab and, as on the phone, keeps a visited tab mounted. */
export class FakeNavigator implements Navigator {
  private changes = createEventEmitter();
  private activeTab: TabName = 'Wifi';
  private mountedScreens: MountedScreen[] = [];
  private pushCount = 0;
  registry: ScreenRegistry | null = null;

  start = (registry: ScreenRegistry, onLaunch: () => void) => {
    this.registry = registry;
    onLaunch();
  };

  showOnboarding = () => this.push('Onboarding', {});

  showTabs = () => {
    this.mountedScreens = [];
    this.selectTab('Wifi');
  };

  selectTab = (tab: TabName) => {
    this.activeTab = tab;
    const isMounted = this.mountedScreens.some(({stack}) => stack === tab);
    const root: MountedScreen = {
      name: tab,
      screenId: tab,
      rootTab: tab,
      stack: tab,
      params: {},
    };
    this.setScreens(
      isMounted ? this.mountedScreens : [...this.mountedScreens, root],
    );
  };

  push = <Name extends ScreenName>(name: Name, params: ScreenParams[Name]) => {
    const screenId = `${name}${++this.pushCount}`;
    this.setScreens([
      ...this.mountedScreens,
      {name, screenId, rootTab: null, stack: this.activeTab, params},
    ]);
  };

  pop = () => {
    const visibleId = this.getVisibleScreenId();
    this.setScreens(
      this.mountedScreens.filter(
        ({screenId, rootTab}) => screenId !== visibleId || rootTab !== null,
      ),
    );
  };

  getActiveTab = () => this.activeTab;
  getVisibleScreenId = () =>
    this.mountedScreens.filter(({stack}) => stack === this.activeTab).at(-1)
      ?.screenId ?? null;
  getMountedScreens = () => this.mountedScreens;
  onChange = this.changes.subscribe;

  private setScreens(screens: MountedScreen[]) {
    this.mountedScreens = screens;
    this.changes.emit();
  }
}
