import {LoadingIndicator} from '../../components/LoadingIndicator';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useAccessState} from '../../helpers/useAccessState';
import type {ScreenParams} from '../../services/Navigator';
import {ActiveSubscription} from './ActiveSubscription';
import {messages} from './messages';
import {PaywallHeader} from './PaywallHeader';
import {PlanOffer} from './PlanOffer';
import {StoreUnavailable} from './StoreUnavailable';
import {useCheckout} from './useCheckout';
import {usePlans} from './usePlans';

export const Paywall = (_params: ScreenParams['Paywall']) => {
  const isPro = useAccessState() === 'pro';
  const {plans, loadPlans} = usePlans();
  const checkout = useCheckout();

  const renderContent = () => {
    if (isPro) {
      return (
        <ActiveSubscription
          feedback={checkout.hasSucceeded ? checkout.feedback : null}
        />
      );
    }
    if (plans === 'loading') {
      return (
        <ScrollBody>
          <PaywallHeader />
          <LoadingIndicator />
        </ScrollBody>
      );
    }
    if (plans === 'unavailable') {
      return <StoreUnavailable checkout={checkout} onRetry={loadPlans} />;
    }
    return <PlanOffer plans={plans} checkout={checkout} />;
  };

  return (
    <Screen
      title={isPro ? messages.pro.screenTitle : messages.title}
      backIcon="close">
      {renderContent()}
    </Screen>
  );
};
