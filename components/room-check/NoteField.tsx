import {TextField} from '../controls/TextField';
import {messages} from './messages';

export const NoteField = ({
  note,
  onChange,
}: {
  note: string;
  onChange(note: string): void;
}) => (
  <TextField
    {...messages.note}
    value={note}
    onChangeText={onChange}
    multiline
  />
);
