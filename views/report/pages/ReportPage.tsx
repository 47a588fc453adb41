import type {Ref} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {shareFooter} from '../../../components/sharing/createShareText';
import type {
  MeasuredBlock,
  PlacedBlock,
} from '../../../domain/report/paginateBlocks';
import {isolateDirection, joinWithDots} from '../../../helpers/format';
import {createStylesHook} from '../../../helpers/theme';
import {messages} from '../messages';
import {
  BODY_HEIGHT,
  BODY_WIDTH,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from './pageLayout';
import type {ReportBlock} from './reportContent';

export interface Page {
  pageNumber: number;
  pageCount: number;
  roomName: string;
  placedBlocks: PlacedBlock<ReportBlock & MeasuredBlock>[];
}

interface ReportPageProps {
  ref: Ref<View>;
  page: Page;
  onLayout(): void;
}

// The header and the footer have fixed heights.
const marginTextProps = {
  variant: 'caption',
  color: 'textSecondary',
  allowFontScaling: false,
} as const;

export const ReportPage = ({ref, page, onLayout}: ReportPageProps) => {
  const styles = useStyles();
  const {pageNumber, pageCount, roomName, placedBlocks} = page;
  return (
    <View
      ref={ref}
      testID="report-page"
      collapsable={false}
      onLayout={onLayout}
      style={styles.page}>
      <View style={styles.header}>
        <AppText {...marginTextProps} numberOfLines={1} style={styles.wide}>
          {pageNumber > 1 &&
            joinWithDots([messages.document.title, isolateDirection(roomName)])}
        </AppText>
        <AppText {...marginTextProps}>
          {placedBlocks[0]?.block.runningTitle}
        </AppText>
      </View>
      <View style={styles.body}>
        {placedBlocks.map(({block, scale}, index) => (
          <View key={index} style={{height: block.height * scale}}>
            <View style={[styles.block, {transform: [{scale}]}]}>
              {block.element}
            </View>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <View style={styles.wide}>
          <AppText {...marginTextProps} isBold>
            {shareFooter}
          </AppText>
          <AppText {...marginTextProps}>{messages.document.disclaimer}</AppText>
        </View>
        <AppText {...marginTextProps} isBold>
          {messages.progress.describePage(pageNumber, pageCount)}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  page: {
    position: 'absolute',
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    paddingHorizontal: PAGE_MARGIN,
    backgroundColor: theme.surface,
  },
  header: {
    height: HEADER_HEIGHT,
    paddingBottom: 20,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 24,
  },
  body: {height: BODY_HEIGHT},
  block: {position: 'absolute', width: BODY_WIDTH, transformOrigin: 'top'},
  footer: {
    height: FOOTER_HEIGHT,
    paddingTop: 16,
    paddingHorizontal: 4,
    flexDirection: 'row',
    gap: 24,
  },
  wide: {flex: 1},
}));
