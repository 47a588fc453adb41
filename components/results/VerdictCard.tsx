import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScanSummary} from '../../domain/scans/scan';
import {AppText} from '../AppText';
import {IconTile} from '../icons/IconTile';
import {toolIcons} from '../icons/toolIcons';
import {Card} from '../lists/Card';
import type {ResultDescription} from './describeResult';
import {describeVerdict} from './describeVerdict';

interface VerdictCardProps {
  scan: ScanSummary;
  description: ResultDescription;
  /** A second line under the summary. */
  note?: string;
}

/** `children` are its actions. */
export const VerdictCard = ({
  scan,
  description,
  note,
  children,
}: PropsWithChildren<VerdictCardProps>) => {
  const {headline, color} = describeVerdict(scan);
  return (
    <Card>
      <View accessible style={styles.row}>
        {description.picture ?? (
          <IconTile
            icon={toolIcons[scan.tool]}
            color={color === 'text' ? 'accent' : color}
            size={60}
          />
        )}
        <View style={styles.text}>
          <AppText variant="title" color={color}>
            {headline}
          </AppText>
          {[description.summary, note].map(
            line =>
              line !== undefined && (
                <AppText key={line} variant="detail" color="textSecondary">
                  {line}
                </AppText>
              ),
          )}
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
