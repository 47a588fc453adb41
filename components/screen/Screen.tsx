import {useContext, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {ScreenContext} from '../../helpers/screenState';
import {createStylesHook} from '../../helpers/theme';
import {TabBar} from './TabBar';
import {TopBar, type TopBarProps} from './TopBar';

// On Android, react-native-navigation already pads the screen for the keyboard.
const keyboardBehavior = Platform.OS === 'ios' ? 'padding' : undefined;

export interface ScreenProps extends TopBarProps {
  /** Darkens the Camera button, so that the screen does not light a dark room. */
  isDimmed?: boolean;
}

/** The frame of every screen: the top bar, the content and, on a tab's root, the tab bar. */
export const Screen = ({
  isDimmed = false,
  children,
  ...topBarProps
}: PropsWithChildren<ScreenProps>) => {
  const styles = useStyles();
  const {rootTab} = useContext(ScreenContext);
  return (
    <KeyboardAvoidingView behavior={keyboardBehavior} style={styles.screen}>
      <TopBar {...topBarProps} />
      <View style={styles.content}>{children}</View>
      {rootTab !== null && <TabBar activeTab={rootTab} isDimmed={isDimmed} />}
    </KeyboardAvoidingView>
  );
};

const useStyles = createStylesHook(theme => ({
  screen: {flex: 1, backgroundColor: theme.background},
  content: {flex: 1},
}));
