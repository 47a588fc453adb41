import {Dialog} from '../../components/Dialog';
import {messages as roomCheckMessages} from '../../components/room-check/messages';
import {findDecisiveScan, type Step} from '../../domain/room-check/progress';
import {useServices} from '../../helpers/services';
import {messages} from './messages';

interface DoneStepDialogProps {
  step: Step;
  onRepeat(): void;
  onClose(): void;
}

export const DoneStepDialog = ({
  step,
  onRepeat,
  onClose,
}: DoneStepDialogProps) => {
  const {navigator} = useServices();
  const scan = findDecisiveScan(step);
  const {text, viewResult, repeat} = messages.doneStep;
  return (
    scan && (
      <Dialog
        title={roomCheckMessages.steps[step.id].name}
        text={text}
        actions={[
          {
            label: viewResult,
            onPress: () => navigator.push('ScanDetail', {scanId: scan.id}),
          },
          {label: repeat, variant: 'secondary', onPress: onRepeat},
        ]}
        onClose={onClose}
      />
    )
  );
};
