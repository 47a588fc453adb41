import {ChipGroup} from '../../components/controls/ChipGroup';
import {sortOrders, type SortOrder} from '../../domain/bluetooth/sortDevices';
import {messages} from './messages';

export interface SortProps {
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

export const SortChips = ({sortOrder, onSort}: SortProps) => (
  <ChipGroup
    label={messages.sortLabel}
    values={sortOrders}
    valueLabels={messages.sortOrders}
    selectedValue={sortOrder}
    onSelect={onSort}
  />
);
