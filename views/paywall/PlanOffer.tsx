import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ProBenefits} from '../../components/access/ProBenefits';
import {AppText} from '../../components/AppText';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {Plan, PlanPeriod} from '../../services/Billing';
import {messages} from './messages';
import {PlanOption} from './PlanOption';
import {PurchaseActions} from './PurchaseActions';
import {StatusLine} from './StatusLine';
import type {Checkout} from './useCheckout';

/** Below this height the headline and the plans' descriptions would push a plan out of view. */
const MIN_REGULAR_HEIGHT = 760;
/** Above this text size, fixed actions would cover most of the screen. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

export const PlanOffer = ({
  plans,
  checkout,
}: {
  plans: Plan[];
  checkout: Checkout;
}) => {
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const hasFixedFooter = fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const [period, setPeriod] = useState<PlanPeriod>('month');
  // The store omits a plan that is not on sale.
  const selectedPlan = plans.find(plan => plan.period === period) ?? plans[0];
  const actions = selectedPlan && (
    <PurchaseActions plan={selectedPlan} checkout={checkout} />
  );

  return (
    <ScrollBody footer={hasFixedFooter && actions}>
      {!isCompact && (
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.4}
          style={styles.headline}>
          {messages.headline}
        </AppText>
      )}
      <ProBenefits isCompact={isCompact} />
      <View
        role="radiogroup"
        aria-label={messages.planGroup}
        style={isCompact ? styles.compactPlans : styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isBusy}
            isCompact={isCompact}
            onSelect={() => setPeriod(plan.period)}
          />
        ))}
      </View>
      <StatusLine />
      {!hasFixedFooter && actions}
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  headline: {marginTop: 8},
  plans: {marginTop: 14, gap: 12},
  compactPlans: {gap: 8},
});
