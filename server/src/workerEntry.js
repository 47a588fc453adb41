// On Node 20, `--import tsx` does not reach worker threads, so each one registers it.
import {workerData} from 'piscina';
import {register} from 'tsx/esm/api';

register();

export default import(workerData.moduleUrl).then(({runTask}) => runTask);
