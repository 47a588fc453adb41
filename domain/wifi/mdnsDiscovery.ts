import type {MdnsBrowser, MdnsService} from '../../services/MdnsBrowser';
import {mdnsServiceTypes} from './mdnsServiceTypes';
import {getServiceEvidence} from './protocols/mdnsService';
import type {ScanContext} from './scanContext';

/** Older Android versions allow an app 10 NSD requests at once, resolves included. */
const TYPES_PER_BATCH = 8;
const BATCH_DURATION_MS = 2500;

export const BROWSE_DURATION_MS =
  Math.ceil(mdnsServiceTypes.length / TYPES_PER_BATCH) * BATCH_DURATION_MS;

export const browseMdns = async (
  {hosts, scope}: ScanContext,
  browser: MdnsBrowser,
  onError: () => void,
) => {
  const recordService = (service: MdnsService) =>
    service.ips.forEach(ip =>
      hosts.confirmHost(ip, getServiceEvidence(service)),
    );
  const remainingTypes = [...mdnsServiceTypes];
  while (remainingTypes.length > 0 && !scope.isClosed) {
    const types = remainingTypes.splice(0, TYPES_PER_BATCH);
    const stopBrowsing = browser.browse(types, recordService, onError);
    await scope.wait(BATCH_DURATION_MS);
    stopBrowsing();
  }
};
