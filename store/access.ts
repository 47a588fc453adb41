import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, number, type InferType} from 'yup';
import {
  entitlementSchema,
  getAccessState,
  TRIAL_DURATION_MS,
  type AccessState,
  type Account,
  type Entitlement,
} from '../domain/access/accessState';
import {createUuid} from '../domain/createUuid';
import type {AppThunk, RootState} from './store';

export const storedAccessSchema = entitlementSchema.shape({
  aiAnalysisTimesMs: array(number().required()).required(),
});

interface AccessSliceState extends InferType<typeof storedAccessSchema> {
  /** Changing it makes the selectors that read the clock run again. */
  updateTimeMs: number;
  isAdShowing: boolean;
  /** Subscription statuses are numbered, so that a stale one can be ignored. */
  lastSequenceNumber: number;
  appliedSequenceNumber: number;
}

const initialState: AccessSliceState = {
  account: null,
  passEndsAt: null,
  lastPassDate: null,
  proExpiresAt: null,
  hasRenewalCheckFailed: false,
  aiAnalysisTimesMs: [],
  updateTimeMs: 0,
  isAdShowing: false,
  lastSequenceNumber: 0,
  appliedSequenceNumber: 0,
};

type Pass = Pick<Entitlement, 'passEndsAt' | 'lastPassDate'>;

export const accessSlice = createSlice({
  name: 'access',
  initialState,
  reducers: {
    setAccount: (state, action: PayloadAction<Account>) => {
      state.account = action.payload;
    },
    setUpdateTime: (state, action: PayloadAction<number>) => {
      state.updateTimeMs = action.payload;
    },
    setAdShowing: (state, action: PayloadAction<boolean>) => {
      state.isAdShowing = action.payload;
    },
    setPass: (state, action: PayloadAction<Pass>) => ({
      ...state,
      ...action.payload,
    }),
    setAiAnalysisTimes: (state, action: PayloadAction<number[]>) => {
      state.aiAnalysisTimesMs = action.payload;
    },
    incrementSequenceNumber: state => {
      state.lastSequenceNumber++;
    },
    setProExpiry: (
      state,
      {
        payload,
      }: PayloadAction<{proExpiresAt: string | null; sequenceNumber: number}>,
    ) => {
      if (payload.sequenceNumber > state.appliedSequenceNumber) {
        state.appliedSequenceNumber = payload.sequenceNumber;
        state.proExpiresAt = payload.proExpiresAt;
        state.hasRenewalCheckFailed = false;
      }
    },
    failRenewalCheck: state => {
      state.hasRenewalCheckFailed = true;
    },
  },
});

export const selectAccount = (state: RootState) => state.access.account;

export const selectIsAdShowing = (state: RootState) => state.access.isAdShowing;

/** True when Pro has lapsed only because the store could not be reached. */
export const selectHasRenewalCheckFailed = (state: RootState) =>
  state.access.hasRenewalCheckFailed;

export const createAccount =
  (): AppThunk =>
  (dispatch, _getState, {clock}) => {
    const timeMs = clock.getTimeMs();
    dispatch(
      accessSlice.actions.setAccount({
        userId: createUuid(),
        createdAt: new Date(timeMs).toISOString(),
        trialEndsAt: new Date(timeMs + TRIAL_DURATION_MS).toISOString(),
      }),
    );
  };

/** Also updates the screens, so that a refused start shows the gate at once. */
export const readAccessState =
  (): AppThunk<AccessState> =>
  (dispatch, getState, {clock}) => {
    const timeMs = clock.getTimeMs();
    dispatch(accessSlice.actions.setUpdateTime(timeMs));
    return getAccessState(getState().access, timeMs);
  };
