import {useContext} from 'react';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {EmptyState} from '../../components/EmptyState';
import {RoomCheckLink} from '../../components/room-check/RoomCheckLink';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {ScreenContext} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {messages} from './messages';

interface WifiStartProps {
  state: 'ready' | 'noWifi' | 'accessDenied';
  isStarting: boolean;
  onStart(): void;
}

export const WifiStart = ({state, isStarting, onStart}: WifiStartProps) => {
  const {device, permissions} = useServices();
  const {rootTab} = useContext(ScreenContext);
  const {title, text} = messages[state];

  return (
    <ScrollBody
      footer={
        <Button
          label={messages.start}
          isDisabled={state === 'noWifi'}
          isBusy={isStarting}
          onPress={onStart}
        />
      }>
      {state === 'ready' && (
        <EmptyState icon="wifi" title={title} text={text} isProminent />
      )}
      {state === 'noWifi' && (
        <EmptyState icon="wifiOff" color="warning" title={title} text={text}>
          <TextButton
            label={messages.noWifi.action}
            onPress={() => device.openSystemSettings('wifi')}
          />
        </EmptyState>
      )}
      {state === 'accessDenied' && (
        <EmptyState icon="lock" color="warning" title={title} text={text}>
          <TextButton
            label={messages.accessDenied.action}
            onPress={() => permissions.openAppSettings()}
          />
        </EmptyState>
      )}
      {rootTab !== null && <RoomCheckLink />}
    </ScrollBody>
  );
};
