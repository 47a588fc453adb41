import type {PropsWithChildren} from 'react';
import {EmptyState} from '../EmptyState';
import {LoadingIndicator} from '../LoadingIndicator';
import {ScrollBody} from '../screen/ScrollBody';
import {messages} from './messages';

/** A screen's content while `useScan` has no scan. `children` are its actions. */
export const ScanUnavailable = ({
  isLoading,
  children,
}: PropsWithChildren<{isLoading: boolean}>) =>
  isLoading ? (
    <LoadingIndicator />
  ) : (
    <ScrollBody>
      <EmptyState icon="alert" color="warning" {...messages.unavailable}>
        {children}
      </EmptyState>
    </ScrollBody>
  );
