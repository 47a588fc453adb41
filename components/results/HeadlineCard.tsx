import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ThemeColor} from '../../helpers/theme';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import {AppText} from '../AppText';
import {Card} from '../lists/Card';

export const HEADLINE_ICON_SIZE = 60;

interface HeadlineCardProps {
  picture: ReactElement;
  headline: string;
  color: ThemeColor;
  lines: string[];
}

/** The card at the top of a scan's or a room check's result. `children` are its actions. */
export const HeadlineCard = ({
  picture,
  headline,
  color,
  lines,
  children,
}: PropsWithChildren<HeadlineCardProps>) => {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View accessible style={styles.row}>
        {!hasLargeText && picture}
        <View style={styles.text}>
          <AppText variant="title" color={color}>
            {headline}
          </AppText>
          {lines.map(line => (
            <AppText key={line} variant="detail" color="textSecondary">
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  text: {flex: 1, gap: 1},
});
