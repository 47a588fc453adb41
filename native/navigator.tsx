import type {ComponentType} from 'react';
import {Navigation, type Layout, type Options} from 'react-native-navigation';
import type {
  Navigator,
  ScreenInstance,
  ScreenName,
  ScreenRegistry,
  TabName,
} from '../services/Navigator';
import {createEventEmitter} from './eventEmitter';

const TABS_ID = 'Tabs';

// The app draws both bars itself: the library clips a raised tab button.
// Without `animate: false`, the library's bars appear and then slide out.
const defaultOptions: Options = {
  topBar: {visible: false, animate: false},
  bottomTabs: {
    visible: false,
    animate: false,
    drawBehind: true,
    tabsAttachMode: 'onSwitchToTab',
  },
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {drawBehind: true, backgroundColor: 'transparent'},
  layout: {
    orientation: ['portrait'],
    backgroundColor: 'black',
    componentBackgroundColor: 'black',
  },
  animations: {setRoot: {waitForRender: true}, push: {waitForRender: true}},
};

// Android's BottomTabsController reads these two without the default options.
const tabsOptions: Options = {
  navigationBar: defaultOptions.navigationBar,
  hardwareBackButton: {bottomTabsOnPress: 'first'},
};

type PassedProps<Name extends ScreenName> = Omit<
  ScreenInstance<Name>,
  'screenId'
>;

const getStackId = (tab: TabName) => `${tab}Stack`;

const createTabLayout = (tab: TabName): Layout => ({
  stack: {
    id: getStackId(tab),
    children: [
      {component: {id: tab, name: tab, passProps: {rootTab: tab, params: {}}}},
    ],
    options: {bottomTab: {text: tab}},
  },
});

const registerScreen = <Name extends ScreenName>(
  screens: ScreenRegistry,
  name: Name,
) => {
  const Screen: ComponentType<ScreenInstance<Name>> = screens[name];
  const ScreenHost = (props: PassedProps<Name> & {componentId: string}) => (
    <Screen
      screenId={props.componentId}
      rootTab={props.rootTab}
      params={props.params}
    />
  );
  Navigation.registerComponent(name, () => ScreenHost);
};

export const createNavigator = (): Navigator => {
  const changes = createEventEmitter();
  let tabNames: readonly TabName[] = [];
  let activeTab: TabName = 'Wifi';
  let visibleScreenId: string | null = null;
  const pendingCommands = new Set<string>();

  // A double tap must not push or pop twice, but the screen that appears may do so at once.
  const runCommand = (name: string, command: () => Promise<unknown>) => {
    const key = `${name}:${visibleScreenId}`;
    if (!pendingCommands.has(key)) {
      pendingCommands.add(key);
      command().finally(() => pendingCommands.delete(key));
    }
  };

  return {
    start: (screens, onLaunch) => {
      (Object.keys(screens) as ScreenName[]).forEach(name =>
        registerScreen(screens, name),
      );
      Navigation.events().registerComponentDidAppearListener(
        ({componentId}) => {
          // A listener may navigate before the command's promise has settled, and
          // the promise never settles if Android destroys the activity meanwhile.
          pendingCommands.clear();
          visibleScreenId = componentId;
          // Android's back button also switches tabs.
          activeTab = tabNames.find(tab => tab === componentId) ?? activeTab;
          changes.emit();
        },
      );
      Navigation.events().registerAppLaunchedListener(() => {
        Navigation.setDefaultOptions(defaultOptions);
        onLaunch();
      });
    },
    showOnboarding: () => {
      Navigation.setRoot({
        root: {
          component: {
            name: 'Onboarding',
            passProps: {rootTab: null, params: {}},
          },
        },
      });
    },
    showTabs: tabs => {
      tabNames = tabs;
      Navigation.setRoot({
        root: {
          bottomTabs: {
            id: TABS_ID,
            children: tabs.map(createTabLayout),
            options: tabsOptions,
          },
        },
      });
    },
    selectTab: tab => {
      activeTab = tab;
      Navigation.mergeOptions(TABS_ID, {
        bottomTabs: {currentTabId: getStackId(tab)},
      });
      changes.emit();
    },
    push: (name, params) =>
      runCommand('push', () =>
        Navigation.push(activeTab, {
          component: {name, passProps: {rootTab: null, params}},
        }),
      ),
    pop: () => runCommand('pop', () => Navigation.pop(activeTab)),
    getActiveTab: () => activeTab,
    getVisibleScreenId: () => visibleScreenId,
    onChange: changes.subscribe,
  };
};
