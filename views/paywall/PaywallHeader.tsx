import {StyleSheet} from 'react-native';
import {ProBenefits} from '../../components/access/ProBenefits';
import {AppText} from '../../components/AppText';
import {messages} from './messages';
import {usePaywallLayout} from './usePaywallLayout';

export const PaywallHeader = () => {
  const {isCompact, hasHeadline} = usePaywallLayout();
  return (
    <>
      {hasHeadline && (
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.2}
          style={styles.headline}>
          {messages.headline}
        </AppText>
      )}
      <ProBenefits isCompact={isCompact} />
    </>
  );
};

const styles = StyleSheet.create({headline: {marginTop: 8}});
