import {useState} from 'react';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {normalizeTitle, validateTitle} from '../../domain/scans/title';
import {roomChecksSlice, selectReportDraft} from '../../store/roomChecks';
import {renameRoomCheck, updateRoomCheck} from '../../store/roomCheckThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';

const {updateReportDraft} = roomChecksSlice.actions;

/** The room name and the note. Each keystroke goes to the room check, or else to the draft. */
export const useReportFields = (roomCheck: RoomCheck | undefined) => {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectReportDraft);
  const savedName = roomCheck?.isRenamed ? roomCheck.title : '';
  const [roomNameInput, setRoomNameInput] = useState(
    roomCheck ? savedName : draft.roomName,
  );
  const roomName = normalizeTitle(roomNameInput);

  const changeRoomName = (input: string) => {
    setRoomNameInput(input);
    const title = normalizeTitle(input);
    const error = validateTitle(title);
    if (roomCheck === undefined) {
      dispatch(updateReportDraft({roomName: input}));
    } else if (error === null) {
      dispatch(renameRoomCheck(roomCheck.id, title));
    } else if (error === 'empty') {
      dispatch(updateRoomCheck(roomCheck.id, {isRenamed: false}));
    }
  };

  const changeNote = (note: string) => {
    if (roomCheck === undefined) {
      dispatch(updateReportDraft({note}));
    } else {
      dispatch(updateRoomCheck(roomCheck.id, {note}));
    }
  };

  return {
    roomNameInput,
    roomName,
    isRoomNameTooLong: validateTitle(roomName) === 'tooLong',
    note: (roomCheck ?? draft).note,
    changeRoomName,
    changeNote,
  };
};

export type ReportFields = ReturnType<typeof useReportFields>;
