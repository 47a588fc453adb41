import {SwitchIndicator} from '../controls/SwitchIndicator';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, which gives the switch a large touch area. */
export const SwitchRow = ({
  title,
  description,
  value,
  onChange,
}: SwitchRowProps) => (
  <ListRow
    role="switch"
    aria-checked={value}
    title={title}
    lines={description === undefined ? [] : [description]}
    onPress={() => onChange(!value)}
    trailing={<SwitchIndicator isOn={value} />}
  />
);
