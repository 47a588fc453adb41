import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';

interface ReportFailureProps {
  title: string;
  text: string;
  onRetry?: () => void;
  onEdit?: () => void;
}

export const ReportFailure = ({
  title,
  text,
  onRetry,
  onEdit,
}: ReportFailureProps) => {
  useAnnouncement(title);
  return (
    <ScrollBody>
      <EmptyState icon="alert" color="warning" title={title} text={text}>
        {onRetry && <Button label={messages.retry} onPress={onRetry} />}
        {onEdit && (
          <Button
            label={messages.edit}
            variant={onRetry ? 'secondary' : 'primary'}
            onPress={onEdit}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
};
