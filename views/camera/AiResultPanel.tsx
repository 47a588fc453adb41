import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Disclaimer} from '../../components/results/Disclaimer';
import {SaveErrorNotice} from '../../components/results/SaveErrorNotice';
import type {Scan} from '../../domain/scans/scan';
import {ScreenContext} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {ActionButton} from './ActionButton';
import {ActionRow} from './ActionRow';
import {HintCard} from './HintCard';
import {messages} from './messages';

interface AiResultPanelProps {
  scan: Scan;
  onRetake(): void;
  onSavePhoto(): void;
}

export const AiResultPanel = ({
  scan,
  onRetake,
  onSavePhoto,
}: AiResultPanelProps) => {
  const {navigator} = useServices();
  const isPushed = useContext(ScreenContext).rootTab === null;
  return (
    <>
      <HintCard hint={messages.ai.describeResult(scan.flagCount)}>
        <View style={styles.disclaimer}>
          <Disclaimer isCentered={false} />
        </View>
        <SaveErrorNotice scanId={scan.id} />
      </HintCard>
      <ActionRow>
        <ActionButton label={messages.retake} onPress={onRetake} />
        <ActionButton
          label={messages.ai.savePhoto}
          isPrimary={!isPushed}
          onPress={onSavePhoto}
        />
        {isPushed && (
          <ActionButton
            label={messages.done}
            isPrimary
            onPress={navigator.pop}
          />
        )}
      </ActionRow>
    </>
  );
};

const styles = StyleSheet.create({disclaimer: {marginBottom: -2}});
