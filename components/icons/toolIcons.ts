import type {ScanTool} from '../../domain/scans/scanResult';
import type {IconName} from './iconPaths';

export const toolIcons: Record<ScanTool, IconName> = {
  wifi: 'wifi',
  bluetooth: 'bluetooth',
  lens: 'camera',
  ir: 'infrared',
  ai: 'ai',
  magnetic: 'magnet',
};
