import type {Block} from '../../../components/lists/blocks';
import type {ZonedTime} from '../../../domain/localTime';
import type {RoomCheckProgress} from '../../../domain/room-check/progress';
import type {RoomCheck} from '../../../domain/room-check/roomCheck';
import type {Scan} from '../../../domain/scans/scan';
import type {ScanSummary} from '../../../domain/scans/scanSummary';

export interface ReportRequest {
  /** Empty when the user gave none. */
  roomName: string;
  note: string;
  roomCheck: (RoomCheck & {progress: RoomCheckProgress}) | null;
  /** Oldest first. */
  summaries: ScanSummary[];
}

export interface ReportContent extends ReportRequest {
  createdAt: ZonedTime;
  /** One entry per summary; null where the details are unreadable. */
  scans: (Scan | null)[];
}

export interface ReportBlock extends Block {
  /** Its page must wait for the photo to load. */
  hasPhoto?: boolean;
  /** Implied for a block of type `title`. */
  isKeptWithNext?: boolean;
  /** The header of a page that starts with this block. */
  runningTitle?: string;
}
