import {useState} from 'react';
import {MINUTE_MS} from '../../domain/durations';
import {Dialog} from '../../components/Dialog';
import {getLocalTime} from '../../domain/localTime';
import {useServices} from '../../helpers/services';
import type {Clock} from '../../services/Clock';
import {changeSettings, selectSettings} from '../../store/settings';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {ActionButton} from './ActionButton';
import {ActionRow} from './ActionRow';
import {HintCard} from './HintCard';
import {messages, type Hint} from './messages';
import type {AiState} from './useAiAnalysis';
import {useIsOnline} from './useIsOnline';

interface AiRequestPanelProps {
  state: AiState;
  isCameraReady: boolean;
  onAnalyze(): void;
  onResumePreview(): void;
}

const getHint = (state: AiState, isOnline: boolean, clock: Clock): Hint => {
  switch (state.step) {
    case 'analyzing':
      return messages.ai.analyzing;
    case 'failed':
      return messages.ai.errors[state.error];
    case 'limited': {
      // Rounded up, so that an analysis is allowed at the time shown.
      const timeMs = Math.ceil(state.availableTimeMs / MINUTE_MS) * MINUTE_MS;
      const {time} = getLocalTime(timeMs, clock.getUtcOffsetMinutes(timeMs));
      return messages.ai.describeLimit(time);
    }
    default:
      return isOnline ? messages.ai.ready : messages.ai.offline;
  }
};

/** AI mode's hint and buttons until there is a result. */
export const AiRequestPanel = ({
  state,
  isCameraReady,
  onAnalyze,
  onResumePreview,
}: AiRequestPanelProps) => {
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {hasAcceptedUpload} = useAppSelector(selectSettings);
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const isAnalyzing = state.step === 'analyzing';
  const hasFrame = state.frame !== null;
  const onlineLabel = hasFrame ? messages.retry : messages.ai.analyze;

  const acceptUpload = () => {
    dispatch(changeSettings({hasAcceptedUpload: true}));
    onAnalyze();
  };

  return (
    <>
      <HintCard hint={getHint(state, isOnline, clock)} isBusy={isAnalyzing} />
      <ActionRow>
        {(isAnalyzing || hasFrame) && (
          <ActionButton
            label={isAnalyzing ? messages.cancel : messages.retake}
            onPress={onResumePreview}
          />
        )}
        {!isAnalyzing && (
          <ActionButton
            isPrimary
            icon={isOnline ? undefined : 'wifiOff'}
            label={isOnline ? onlineLabel : messages.ai.needsInternet}
            isDisabled={!isOnline || !(hasFrame || isCameraReady)}
            onPress={
              hasAcceptedUpload ? onAnalyze : () => setIsConsentOpen(true)
            }
          />
        )}
      </ActionRow>
      {isConsentOpen && (
        <Dialog
          title={messages.ai.consent.title}
          text={messages.ai.consent.text}
          actions={[{label: messages.ai.consent.accept, onPress: acceptUpload}]}
          onClose={() => setIsConsentOpen(false)}
        />
      )}
    </>
  );
};
