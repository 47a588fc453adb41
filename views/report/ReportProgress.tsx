import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {messages as commonMessages} from '../../components/messages';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {createStylesHook} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {PageProgress} from './generateReport';
import {messages} from './messages';

interface ReportProgressProps {
  /** Null until the pages have been laid out. */
  progress: PageProgress | null;
  onCancel(): void;
}

export const ReportProgress = ({progress, onCancel}: ReportProgressProps) => {
  const styles = useStyles();
  const {title, keepOpen, preparing, describePage} = messages.progress;
  const percent = progress
    ? Math.round((100 * progress.pageNumber) / (progress.pageCount + 1))
    : 0;
  useAnnouncement(title);
  return (
    <ScrollBody
      footer={
        <Button
          label={commonMessages.cancel}
          variant="secondary"
          onPress={onCancel}
        />
      }>
      <EmptyState icon="document" title={title} text={keepOpen}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}>
          <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
        <AppText variant="detail" color="textSecondary" isCentered isTabular>
          {progress
            ? describePage(progress.pageNumber, progress.pageCount)
            : preparing}
        </AppText>
      </EmptyState>
    </ScrollBody>
  );
};

const useStyles = createStylesHook(theme => ({
  track: {
    width: 240,
    height: 6,
    borderRadius: 3,
    alignSelf: 'center',
    backgroundColor: theme.border,
  },
  fill: {height: 6, borderRadius: 3, backgroundColor: theme.accent},
}));
