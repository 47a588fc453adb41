import {AdBanner} from '../../components/access/AdBanner';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {toolIcons} from '../../components/icons/toolIcons';
import {RoomCheckLink} from '../../components/room-check/RoomCheckLink';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import {messages} from './messages';
import type {HistoryFilter} from './ToolFilter';

export const EmptyHistory = ({
  filter,
  onClearFilter,
}: {
  filter: HistoryFilter;
  onClearFilter(): void;
}) => {
  const {navigator} = useServices();
  const {empty, emptyFilter} = messages;
  return (
    <ScrollBody>
      {filter === 'all' ? (
        <>
          <EmptyState icon="history" title={empty.title} text={empty.text}>
            <Button
              label={empty.action}
              onPress={() => navigator.selectTab('Wifi')}
            />
          </EmptyState>
          <RoomCheckLink />
        </>
      ) : (
        <EmptyState
          icon={toolIcons[filter]}
          title={emptyFilter.describeTitle(messages.filters[filter])}
          text={emptyFilter.text}>
          <Button
            label={emptyFilter.action}
            variant="secondary"
            onPress={onClearFilter}
          />
        </EmptyState>
      )}
      <AdBanner />
    </ScrollBody>
  );
};
