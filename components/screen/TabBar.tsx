import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {tabNames} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {fixedColors} from '../../helpers/theme';
import {TAB_BUTTON_OVERHANG} from '../../helpers/useBottomPadding';
import type {TabName} from '../../services/Navigator';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import type {IconName} from '../icons/iconPaths';
import {messages} from '../messages';
import {RaisedTabIcon} from './RaisedTabIcon';

const tabIcons: Record<TabName, IconName> = {
  Wifi: 'wifi',
  Bluetooth: 'bluetooth',
  Camera: 'camera',
  Magnetic: 'magnet',
  History: 'history',
};

/** Its bounds include the raised button, because Android drops touches outside a parent. */
export const TabBar = ({
  activeTab,
  isDimmed,
}: {
  activeTab: TabName;
  isDimmed: boolean;
}) => {
  const {navigator} = useServices();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View style={styles.background} />
      {tabNames.map(tab => (
        <Pressable
          key={tab}
          role="tab"
          aria-label={messages.tabs[tab]}
          aria-selected={tab === activeTab}
          onPress={() => navigator.selectTab(tab)}
          style={styles.tab}>
          {({pressed}) => {
            const color =
              pressed || tab === activeTab
                ? fixedColors.activeTab
                : fixedColors.inactiveTab;
            return (
              <>
                {tab === 'Camera' ? (
                  <RaisedTabIcon isPressed={pressed} isDimmed={isDimmed} />
                ) : (
                  <View style={styles.icon}>
                    <Icon name={tabIcons[tab]} color={color} />
                  </View>
                )}
                <AppText
                  variant="caption"
                  isBold={tab === activeTab}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                  style={[styles.label, {color}]}>
                  {messages.tabs[tab]}
                </AppText>
              </>
            );
          }}
        </Pressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    marginTop: -TAB_BUTTON_OVERHANG,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: TAB_BUTTON_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: fixedColors.bar,
  },
  tab: {flex: 1, alignItems: 'center', paddingBottom: 6},
  icon: {paddingTop: 12, paddingBottom: 4},
  label: {fontSize: 11},
});
