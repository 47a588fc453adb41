import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {Plan, PlanPeriod} from '../../services/Billing';
import {messages} from './messages';
import {PaywallHeader} from './PaywallHeader';
import {PlanOption} from './PlanOption';
import {PurchaseActions} from './PurchaseActions';
import {StatusLine} from './StatusLine';
import type {Checkout} from './useCheckout';
import {usePaywallLayout} from './usePaywallLayout';

export const PlanOffer = ({
  plans,
  checkout,
}: {
  plans: Plan[];
  checkout: Checkout;
}) => {
  const {isCompact} = usePaywallLayout();
  const [period, setPeriod] = useState<PlanPeriod>('month');
  // The store omits a plan that is not on sale.
  const selectedPlan = plans.find(plan => plan.period === period) ?? plans[0];
  const actions = selectedPlan && (
    <PurchaseActions plan={selectedPlan} checkout={checkout} />
  );

  return (
    <ScrollBody footer={actions}>
      <PaywallHeader />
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
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  plans: {marginTop: 14, gap: 12},
  compactPlans: {gap: 8},
});
