import {messages as roomCheckMessages} from '../../../components/room-check/messages';
import type {ScanSummary} from '../../../domain/scans/scanSummary';
import {messages} from '../messages';

export const describeScanHeading = (scanNumber: number, {tool}: ScanSummary) =>
  messages.document.describeScanHeading(
    scanNumber,
    roomCheckMessages.steps[tool].name,
  );
