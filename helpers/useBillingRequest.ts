import {useRef, useState} from 'react';
import {useAppDispatch, type AppThunk} from '../store/store';

type RequestKind = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps the result of the last one. */
export const useBillingRequest = <Result>() => {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result | null>(null);
  const [pendingKind, setPendingKind] = useState<RequestKind | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isPending = useRef(false);

  const sendRequest = async (
    kind: RequestKind,
    request: AppThunk<Promise<Result>>,
  ) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setPendingKind(kind);
    setResult(null);
    setResult(await dispatch(request));
    setPendingKind(null);
    isPending.current = false;
  };

  return {result, pendingKind, sendRequest};
};
