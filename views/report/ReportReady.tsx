import {useMemo, useState} from 'react';
import {Image, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {TextButton} from '../../components/controls/TextButton';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {shareFooter} from '../../components/sharing/createShareText';
import {isolateDirection} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {createStylesHook} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {createJpegUri} from '../../helpers/useScanImageUri';
import type {GeneratedReport} from './generateReport';
import {messages} from './messages';
import {PAGE_HEIGHT, PAGE_WIDTH} from './pages/pageLayout';

interface ReportReadyProps {
  report: GeneratedReport;
  onEdit(): void;
}

export const ReportReady = ({report, onEdit}: ReportReadyProps) => {
  const styles = useStyles();
  const {sharing} = useServices();
  const [shareStatus, setShareStatus] = useState<'idle' | 'open' | 'failed'>(
    'idle',
  );
  const {ready, unreadable} = messages;
  const {firstPageBase64, unreadableScanTitles} = report;
  const preview = useMemo(
    () => ({uri: createJpegUri(firstPageBase64)}),
    [firstPageBase64],
  );
  useAnnouncement(shareStatus === 'failed' ? ready.shareFailed.title : null);
  useAnnouncement(ready.title);

  const shareReport = () => {
    setShareStatus('open');
    sharing
      .share({message: `${report.title}\n${shareFooter}`, file: report.file})
      .then(
        () => setShareStatus('idle'),
        () => setShareStatus('failed'),
      );
  };

  return (
    <ScrollBody
      footer={
        <Button
          label={ready.share}
          icon="share"
          isBusy={shareStatus === 'open'}
          onPress={shareReport}
        />
      }>
      {shareStatus === 'failed' && (
        <Notice icon="alert" color="danger" {...ready.shareFailed} />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          {ready.title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {ready.describeFile(report.pageCount, report.byteCount)}
        </AppText>
      </View>
      {unreadableScanTitles.length > 0 && (
        <Notice
          icon="alert"
          title={unreadable.describeTitle(unreadableScanTitles.length)}
          text={unreadable.describeText(
            unreadableScanTitles.map(isolateDirection),
          )}
        />
      )}
      <View style={styles.page}>
        <Image
          accessible
          role="img"
          aria-label={ready.preview}
          accessibilityIgnoresInvertColors
          source={preview}
          resizeMethod="resize"
          style={styles.image}
        />
      </View>
      <TextButton label={messages.edit} onPress={onEdit} />
    </ScrollBody>
  );
};

const useStyles = createStylesHook(theme => ({
  heading: {gap: 2},
  page: {
    width: '90%',
    aspectRatio: PAGE_WIDTH / PAGE_HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: theme.border,
  },
  image: {width: '100%', height: '100%'},
}));
