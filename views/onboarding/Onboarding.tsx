import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/controls/Button';
import {tabNames} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {ColorSchemeContext, fixedColors, spacing} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {createAccount} from '../../store/access';
import {useAppDispatch} from '../../store/store';
import {messages} from './messages';
import {OnboardingCard} from './OnboardingCard';
import {PageIndicator} from './PageIndicator';

export const Onboarding = () => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const {width} = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isStarting, setIsStarting] = useState(false);

  const showNextPage = () => {
    pager.current?.scrollTo({
      x: (pageIndex + 1) * width,
      animated: !isMotionReduced,
    });
    setPageIndex(pageIndex + 1);
  };

  const startTrial = () => {
    setIsStarting(true);
    dispatch(createAccount());
    navigator.showTabs(tabNames);
  };

  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.screen, {paddingTop, paddingBottom}]}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          onMomentumScrollEnd={({nativeEvent}) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }>
          {messages.pages.map((page, index) => (
            <OnboardingCard
              key={page.title}
              page={page}
              isCurrent={index === pageIndex}
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <PageIndicator pageIndex={pageIndex} />
          {pageIndex < messages.pages.length - 1 ? (
            <Button label={messages.next} onPress={showNextPage} />
          ) : (
            <Button
              label={messages.start}
              isBusy={isStarting}
              onPress={startTrial}
            />
          )}
        </View>
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: fixedColors.bar},
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: 8,
    gap: spacing.betweenCards,
  },
});
