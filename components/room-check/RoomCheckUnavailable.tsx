import {EmptyState} from '../EmptyState';
import {ScrollBody} from '../screen/ScrollBody';
import {messages} from './messages';

export const RoomCheckUnavailable = () => (
  <ScrollBody>
    <EmptyState icon="alert" color="warning" {...messages.unavailable} />
  </ScrollBody>
);
