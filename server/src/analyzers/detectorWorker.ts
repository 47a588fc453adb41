import type {Detection} from '../box';
import {detectObjects, loadNetworks} from '../model/detector';
import type {RgbImage} from '../model/rgbImage';
import {selectDetections} from '../model/selectDetections';
import {readCutoffs, WEIGHTS_DIRECTORY} from '../model/weightsFile';

const networks = await loadNetworks(WEIGHTS_DIRECTORY);
const cutoffs = await readCutoffs(WEIGHTS_DIRECTORY);

export const runTask = async (image: RgbImage): Promise<Detection[]> =>
  selectDetections(await detectObjects(networks, image), cutoffs);
