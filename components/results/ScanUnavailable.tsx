import {EmptyState} from '../EmptyState';
import {LoadingIndicator} from '../LoadingIndicator';
import {ScrollBody} from '../screen/ScrollBody';
import {messages} from './messages';

/** A screen's content while `useScan` has no scan. */
export const ScanUnavailable = ({isLoading}: {isLoading: boolean}) =>
  isLoading ? (
    <LoadingIndicator />
  ) : (
    <ScrollBody>
      <EmptyState icon="alert" color="warning" {...messages.unavailable} />
    </ScrollBody>
  );
