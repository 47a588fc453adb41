import createMdns from 'multicast-dns';
import {parseServices} from '../../domain/wifi/protocols/unicastMdns';
import type {MdnsBrowser} from '../../services/MdnsBrowser';

/** Responders send a record at most once a second. */
const QUERY_INTERVAL_MS = 1100;

export const createNodeMdnsBrowser = (localAddress: string): MdnsBrowser => ({
  browse: (types, onService, onError) => {
    // A socket bound to a unicast address receives no multicast on Linux.
    const mdns = createMdns({interface: localAddress, bind: '0.0.0.0'});
    mdns.on('error', onError);
    mdns.on('response', ({answers, additionals}) =>
      types
        .flatMap(type => parseServices([...answers, ...additionals], type))
        .forEach(onService),
    );
    const sendQuery = () =>
      mdns.query(types.map(type => ({type: 'PTR', name: `${type}.local`})));
    sendQuery();
    const timer = setInterval(sendQuery, QUERY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      mdns.destroy();
    };
  },
});
