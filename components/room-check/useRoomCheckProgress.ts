import {useMemo} from 'react';
import {getProgress} from '../../domain/room-check/progress';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {selectRoomCheckScans} from '../../store/roomChecks';
import {useAppSelector} from '../../store/store';

export const useRoomCheckProgress = ({id, answers}: RoomCheck) => {
  const scans = useAppSelector(state => selectRoomCheckScans(state, id));
  return useMemo(() => getProgress({answers}, scans), [answers, scans]);
};
