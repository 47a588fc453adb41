import type {ReactElement} from 'react';
import type {Scan} from '../../domain/scans/scan';
import type {Block} from '../lists/blocks';
import {describeBluetoothResult} from './bluetooth/describeBluetoothResult';
import {describeMagneticResult} from './magnetic/describeMagneticResult';
import {describePhotoResult} from './photo/describePhotoResult';
import {describeWifiResult} from './wifi/describeWifiResult';

/** One tool's result, as the live screen, Scan detail, the share text and the report show it. */
export interface ResultDescription {
  /** Beside the verdict; the tool's icon when absent. */
  picture?: ReactElement;
  /** One line under the verdict, such as "7 devices found in 7 s". */
  summary: string;
  blocks: Block[];
  /** Each flag with its reason, as plain text. */
  findings: string[];
}

export const describeResult = (scan: Scan): ResultDescription => {
  const {result} = scan;
  switch (result.tool) {
    case 'wifi':
      return describeWifiResult(scan, result);
    case 'bluetooth':
      return describeBluetoothResult(scan, result);
    case 'magnetic':
      return describeMagneticResult(scan, result);
    case 'lens':
    case 'ir':
    case 'ai':
      return describePhotoResult(scan, result);
  }
};
