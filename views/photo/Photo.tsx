import {ScanUnavailable} from '../../components/results/ScanUnavailable';
import {Screen} from '../../components/screen/Screen';
import {ColorSchemeContext} from '../../helpers/theme';
import {useScan} from '../../helpers/useScan';
import type {ScreenParams} from '../../services/Navigator';
import {messages} from './messages';
import {ZoomablePhoto} from './ZoomablePhoto';

export const Photo = ({scanId}: ScreenParams['Photo']) => {
  const {scan, isLoading} = useScan(scanId);
  return (
    <ColorSchemeContext value="dark">
      <Screen title={messages.title} subtitle={scan?.title} backIcon="close">
        {scan !== null && 'imageSize' in scan.result ? (
          <ZoomablePhoto scan={scan} imageSize={scan.result.imageSize} />
        ) : (
          <ScanUnavailable isLoading={isLoading} />
        )}
      </Screen>
    </ColorSchemeContext>
  );
};
