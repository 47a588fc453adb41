import {Children, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {GroupItem} from './GroupItem';
import {SectionTitle} from './SectionTitle';

/** A rounded group with a hairline between its children, under an optional title. */
export const Group = ({
  title,
  children,
}: PropsWithChildren<{title?: string}>) => {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      {rows.map((row, index) => (
        <GroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
};
