import {isUserOwned, type Scan} from '../../domain/scans/scan';
import {setUserOwned} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {Group} from '../lists/Group';
import {SwitchRow} from '../lists/SwitchRow';
import {messages} from './messages';
import {SaveErrorNotice} from './SaveErrorNotice';

export const UserOwnedSwitch = ({
  scan,
  deviceId,
}: {
  scan: Scan;
  deviceId: string;
}) => {
  const dispatch = useAppDispatch();
  return (
    <>
      <Group>
        <SwitchRow
          title={messages.userOwned.title}
          description={messages.userOwned.description}
          value={isUserOwned(scan, deviceId)}
          onChange={value => dispatch(setUserOwned(scan, deviceId, value))}
        />
      </Group>
      <SaveErrorNotice scanId={scan.id} />
    </>
  );
};
