import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';
import type {Plan} from '../../services/Billing';

export const usePlans = () => {
  const {billing} = useServices();
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'unavailable'>(
    'loading',
  );

  const loadPlans = useCallback(() => {
    setPlans('loading');
    billing.getPlans().then(setPlans, () => setPlans('unavailable'));
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);

  return {plans, loadPlans};
};
