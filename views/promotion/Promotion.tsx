import {StyleSheet, View} from 'react-native';
import {ProBenefits} from '../../components/access/ProBenefits';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import {ColorSchemeContext} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {ScreenParams} from '../../services/Navigator';
import {CountdownBar} from './CountdownBar';
import {messages} from './messages';
import {PromotionPicture} from './PromotionPicture';
import {PROMOTION_DURATION_SEC, usePromotion} from './usePromotion';

export const Promotion = ({onClose}: ScreenParams['Promotion']) => {
  const {navigator} = useServices();
  const {remainingSec, isVisible, dismiss} = usePromotion(onClose);
  useAnnouncement(messages.describeAd(PROMOTION_DURATION_SEC));

  return (
    <ColorSchemeContext value="dark">
      <Screen
        title={messages.title}
        subtitle={messages.describeCountdown(remainingSec)}
        backIcon="close"
        onBack={dismiss}>
        <CountdownBar fraction={1 - remainingSec / PROMOTION_DURATION_SEC} />
        <ScrollBody
          footer={
            <Button
              label={messages.goPro}
              onPress={() => navigator.push('Paywall', {})}
            />
          }>
          <View style={styles.content}>
            <PromotionPicture isSweeping={isVisible} />
            <View style={styles.titles}>
              <AppText color="accent" isBold isCentered>
                {messages.advertiser}
              </AppText>
              <AppText
                role="heading"
                variant="display"
                isCentered
                maxFontSizeMultiplier={1.2}>
                {messages.headline}
              </AppText>
            </View>
            <ProBenefits />
          </View>
        </ScrollBody>
      </Screen>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
  },
  titles: {gap: 4},
});
