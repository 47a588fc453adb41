import Zeroconf from 'react-native-zeroconf';
import type {MdnsBrowser, MdnsService} from '../services/MdnsBrowser';
import type {Unsubscribe} from '../services/Unsubscribe';

/** The service that the library's Local Network check advertises for a moment. */
const ACCESS_CHECK_NAME_PREFIX = 'rnzeroconf-';

// An instance browses one type, and until `scan` it receives every instance's events.
const browseType = (
  type: string,
  onService: (service: MdnsService) => void,
  onError: (error: Error) => void,
): Unsubscribe => {
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({name, host, ipv4, txt}) => {
    if (!name.startsWith(ACCESS_CHECK_NAME_PREFIX)) {
      onService({
        type,
        name,
        hostname: host || null,
        ips: ipv4,
        txt: txt ?? {},
      });
    }
  });
  zeroconf.on('error', error => {
    // One service that did not resolve leaves the browse running.
    if (error.serviceName === undefined) {
      onError(error);
    }
  });
  const [serviceName, protocol] = type.split('.').map(label => label.slice(1));
  zeroconf.scan({type: serviceName, protocol});
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
};

export const mdnsBrowser: MdnsBrowser = {
  browse: (types, onService, onError) => {
    const stopFunctions = types.map(type =>
      browseType(type, onService, onError),
    );
    return () => stopFunctions.forEach(stopBrowsing => stopBrowsing());
  },
};
