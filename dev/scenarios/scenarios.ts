import {accessScenarios} from './access';
import {bluetoothScenarios} from './bluetooth';
import {cameraScenarios} from './camera';
import {historyScenarios} from './history';
import {magneticScenarios} from './magnetic';
import {roomCheckScenarios} from './roomCheck';
import {wifiScenarios} from './wifi';

export const scenarios = {
  ...wifiScenarios,
  ...bluetoothScenarios,
  ...cameraScenarios,
  ...magneticScenarios,
  ...historyScenarios,
  ...roomCheckScenarios,
  ...accessScenarios,
};
