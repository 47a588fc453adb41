import {isManualStep, type StepId} from '../../domain/room-check/steps';
import {useServices} from '../../helpers/services';

const toolScreens = {
  wifi: 'Wifi',
  bluetooth: 'Bluetooth',
  magnetic: 'Magnetic',
} as const;

/** Returns a function that pushes a step's tool or its instructions. */
export const useOpenStep = (roomCheckId: string) => {
  const {navigator} = useServices();
  return (stepId: StepId) => {
    if (isManualStep(stepId)) {
      navigator.push('ManualCheck', {roomCheckId, stepId});
    } else if (stepId === 'lens' || stepId === 'ir' || stepId === 'ai') {
      navigator.push('Camera', {roomCheckId, mode: stepId});
    } else {
      navigator.push(toolScreens[stepId], {roomCheckId});
    }
  };
};
