import {Notice} from '../../components/Notice';
import {loadRoomChecks} from '../../store/roomCheckThunks';
import {loadScans} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {messages} from './messages';

export const LoadError = () => {
  const dispatch = useAppDispatch();
  const {title, text, action} = messages.loadFailed;
  const reloadHistory = () => {
    dispatch(loadScans());
    dispatch(loadRoomChecks());
  };
  return (
    <Notice
      icon="alert"
      color="danger"
      title={title}
      text={text}
      action={{label: action, onPress: reloadHistory}}
    />
  );
};
