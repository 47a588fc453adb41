import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {FinishedScan} from '../../components/results/FinishedScan';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {ToolScreen} from '../../components/screen/ToolScreen';
import {useServices} from '../../helpers/services';
import type {ScreenParams} from '../../services/Navigator';
import {MagneticLive} from './MagneticLive';
import {messages} from './messages';
import {useMagneticSession} from './useMagneticSession';

export const Magnetic = ({roomCheckId}: ScreenParams['Magnetic']) => {
  const {navigator} = useServices();
  const {
    finishedScan,
    monitor,
    isAvailable,
    isGated,
    saveSession,
    restartSession,
  } = useMagneticSession(roomCheckId);

  const renderContent = () => {
    if (!isAvailable) {
      const {title, text, action} = messages.unavailable;
      return (
        <ScrollBody>
          <EmptyState
            icon="magnet"
            color="textSecondary"
            title={title}
            text={text}>
            <Button
              label={action}
              onPress={() =>
                navigator.push('Camera', {mode: 'lens', roomCheckId})
              }
            />
          </EmptyState>
        </ScrollBody>
      );
    }
    if (finishedScan !== null) {
      return (
        <FinishedScan
          scan={finishedScan}
          restartLabel={messages.restart}
          onRestart={restartSession}
        />
      );
    }
    return monitor === null ? (
      <LoadingIndicator />
    ) : (
      <MagneticLive monitor={monitor} onSave={saveSession} />
    );
  };

  return (
    <ToolScreen title={messages.title} isGated={isGated}>
      {renderContent()}
    </ToolScreen>
  );
};
