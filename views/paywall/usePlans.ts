import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';
import type {Plan} from '../../services/Billing';

const PLANS_TIMEOUT_MS = 15_000;

export const usePlans = () => {
  const {billing, clock} = useServices();
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'unavailable'>(
    'loading',
  );
  const isLoading = plans === 'loading';

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    // A request that fails after its timeout must not hide the plans of a retry.
    const handleFailure = () =>
      setPlans(current => (current === 'loading' ? 'unavailable' : current));
    billing.getPlans().then(setPlans, handleFailure);
    return clock.startTimer(PLANS_TIMEOUT_MS, handleFailure);
  }, [billing, clock, isLoading]);

  return {plans, loadPlans: () => setPlans('loading')};
};
