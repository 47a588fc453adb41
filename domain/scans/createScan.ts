import type {Clock} from '../../services/Clock';
import {createUuid} from '../createUuid';
import {applyScanChanges} from './applyScanChanges';
import type {Scan} from './scan';

/** A scan that starts now. */
export const createScan = (
  clock: Clock,
  fields: Pick<Scan, 'result'> & Partial<Scan>,
): Scan => {
  const timeMs = clock.getTimeMs();
  const emptyScan: Scan = {
    id: createUuid(),
    tool: fields.result.tool,
    title: '',
    isRenamed: false,
    startedAt: new Date(timeMs).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
    durationSec: 0,
    networkName: null,
    place: null,
    flagCount: 0,
    hasCameraEvidence: false,
    imagePath: null,
    status: 'complete',
    limitations: [],
    roomCheckId: null,
    result: fields.result,
    userOwnedDeviceIds: [],
  };
  return applyScanChanges(emptyScan, fields);
};
