import type {Clock} from '../../services/Clock';
import type {Host} from './host';
import {BROWSE_DURATION_MS} from './mdnsDiscovery';
import {isDeviceFlagged, type NetworkDevice} from './networkDevice';
import type {NetworkScanProgress} from './networkScan';
import type {ScanContext} from './scanContext';
import {getCompletedAddressShare, getVisibleHosts} from './scanSnapshot';

const REPORT_INTERVAL_MS = 200;
const MAX_RUNNING_FRACTION = 0.99;

interface ProgressReporterOptions {
  clock: Clock;
  context: ScanContext;
  getDevice(host: Host): NetworkDevice;
  onProgress(progress: NetworkScanProgress): void;
}

/** Reports at a fixed interval, and at once when the first device is flagged. */
export class ProgressReporter {
  private readonly options: ProgressReporterOptions;
  private readonly startMs: number;
  private fraction = 0;
  private hasFlag = false;

  constructor(options: ProgressReporterOptions) {
    this.options = options;
    this.startMs = options.clock.getMonotonicTimeMs();
  }

  async reportUntilClosed() {
    const {scope} = this.options.context;
    while (!scope.isClosed) {
      this.report();
      await scope.wait(REPORT_INTERVAL_MS);
    }
  }

  handleHostChange(host: Host) {
    const {context, getDevice} = this.options;
    if (
      !this.hasFlag &&
      !context.scope.isClosed &&
      isDeviceFlagged(getDevice(host))
    ) {
      this.hasFlag = true;
      this.report();
    }
  }

  private report() {
    const {clock, context, getDevice, onProgress} = this.options;
    // The address probes and the mDNS browse run in parallel: the slower one counts.
    const fraction = Math.min(
      getCompletedAddressShare(context),
      (clock.getMonotonicTimeMs() - this.startMs) / BROWSE_DURATION_MS,
      MAX_RUNNING_FRACTION,
    );
    this.fraction = Math.max(this.fraction, fraction);
    onProgress({
      fraction: this.fraction,
      devices: getVisibleHosts(context).map(getDevice),
    });
  }
}
