import {isDeviceFlagged} from '../wifi/networkDevice';
import {isUserOwned, type Scan} from './scan';
import type {ScanSummary} from './scanSummary';

type FlagTotals = Pick<ScanSummary, 'flagCount' | 'hasCameraEvidence'>;

const createTotals = (
  cameraEvidenceCount: number,
  unexplainedCount: number,
): FlagTotals => ({
  flagCount: cameraEvidenceCount + unexplainedCount,
  hasCameraEvidence: cameraEvidenceCount > 0,
});

export const countFlags = (scan: Scan): FlagTotals => {
  const {result} = scan;
  switch (result.tool) {
    case 'wifi': {
      const flaggedDevices = result.devices.filter(
        device => isDeviceFlagged(device) && !isUserOwned(scan, device.ip),
      );
      return createTotals(flaggedDevices.length, 0);
    }
    case 'bluetooth': {
      const devices = result.devices.filter(({id}) => !isUserOwned(scan, id));
      return createTotals(
        devices.filter(({flag}) => flag === 'camera_like').length,
        devices.filter(({flag}) => flag === 'unknown').length,
      );
    }
    case 'lens':
    case 'ir':
      return createTotals(result.markers.length, 0);
    case 'ai':
      return createTotals(0, result.boxes.length);
    case 'magnetic':
      return createTotals(0, result.session.spikeCount);
  }
};
