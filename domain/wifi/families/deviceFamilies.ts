import {cameraModules} from './cameraModules';
import {homeCameras} from './homeCameras';
import {homeDevices} from './homeDevices';
import {officeDevices} from './officeDevices';
import {surveillanceCameras} from './surveillanceCameras';
import {weakHints} from './weakHints';

/** Among equally strong matches, the earlier entry gives the kind and the vendor. */
export const deviceFamilies = [
  ...surveillanceCameras,
  ...homeCameras,
  ...cameraModules,
  ...officeDevices,
  ...homeDevices,
  ...weakHints,
];
