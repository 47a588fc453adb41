import {isRenewalCheckDue} from '../domain/access/accessState';
import {getProExpiry} from '../domain/access/proExpiry';
import type {PurchaseOutcome, SubscriptionStatus} from '../services/Billing';
import {accessSlice} from './access';
import type {AppThunk} from './store';

const STATUS_TIMEOUT_MS = 10_000;

export type PurchaseResult = PurchaseOutcome | 'purchaseFailed';
export type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreFailed';

const {incrementSequenceNumber, setProExpiry, failRenewalCheck} =
  accessSlice.actions;

const allocateSequenceNumber = (): AppThunk<number> => (dispatch, getState) => {
  dispatch(incrementSequenceNumber());
  return getState().access.lastSequenceNumber;
};

/** Without `sequenceNumber`, the status supersedes every query that is in flight. */
export const applySubscriptionStatus =
  (status: SubscriptionStatus, sequenceNumber?: number): AppThunk =>
  (dispatch, _getState, {clock}) => {
    dispatch(
      setProExpiry({
        proExpiresAt: getProExpiry(status, clock.getTimeMs()),
        sequenceNumber: sequenceNumber ?? dispatch(allocateSequenceNumber()),
      }),
    );
  };

/** A failure or timeout ends only a Pro that has expired. A reply after the timeout still applies. */
export const refreshSubscription =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {billing, clock}) => {
    const handleFailure = () => {
      if (isRenewalCheckDue(getState().access, clock.getTimeMs())) {
        dispatch(failRenewalCheck());
      }
    };
    const sequenceNumber = dispatch(allocateSequenceNumber());
    const cancelTimeout = clock.startTimer(STATUS_TIMEOUT_MS, handleFailure);
    try {
      const status = await billing.getStatus();
      dispatch(applySubscriptionStatus(status, sequenceNumber));
    } catch {
      handleFailure();
    } finally {
      cancelTimeout();
    }
  };

export const purchasePlan =
  (planId: string): AppThunk<Promise<PurchaseResult>> =>
  async (dispatch, _getState, {billing}) => {
    try {
      const outcome = await billing.purchase(planId);
      if (outcome === 'purchased') {
        // The user has paid, so Pro starts even if the query for its expiry fails.
        dispatch(applySubscriptionStatus({active: true, expiresAt: null}));
        dispatch(refreshSubscription());
      }
      return outcome;
    } catch {
      return 'purchaseFailed';
    }
  };

export const restorePurchases =
  (): AppThunk<Promise<RestoreResult>> =>
  async (dispatch, _getState, {billing}) => {
    try {
      const status = await billing.restore();
      dispatch(applySubscriptionStatus(status));
      return status.active ? 'restored' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  };
