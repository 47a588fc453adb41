import {StyleSheet, View} from 'react-native';
import {FeedbackText} from '../../components/access/FeedbackText';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import type {Plan} from '../../services/Billing';
import {messages} from './messages';
import {PaywallLinks} from './PaywallLinks';
import type {Checkout} from './useCheckout';

export const PurchaseActions = ({
  plan,
  checkout,
}: {
  plan: Plan;
  checkout: Checkout;
}) => {
  const {feedback, isBusy, isPurchasing, purchase} = checkout;
  return (
    <View style={styles.actions}>
      {feedback && <FeedbackText {...feedback} />}
      <Button
        label={
          isPurchasing ? messages.purchasing : messages.describeSubscribe(plan)
        }
        isBusy={isPurchasing}
        isDisabled={isBusy && !isPurchasing}
        onPress={() => purchase(plan.id)}
      />
      <View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {messages.describeRenewal(plan)}
        </AppText>
        <PaywallLinks checkout={checkout} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({actions: {gap: 10}});
