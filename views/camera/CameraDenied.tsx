import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import {messages} from './messages';

export const CameraDenied = () => {
  const {permissions} = useServices();
  const {title, text, action} = messages.denied;
  return (
    <ScrollBody>
      <EmptyState icon="cameraOff" color="warning" title={title} text={text}>
        <Button label={action} onPress={permissions.openAppSettings} />
      </EmptyState>
    </ScrollBody>
  );
};
