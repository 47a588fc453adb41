import type {MdnsService} from '../../../services/MdnsBrowser';
import {createEvidence, type Evidence} from '../evidence';

/** Types whose instance name is chosen for people, not generated from an identifier. */
const FRIENDLY_NAME_TYPE =
  /^_(airplay|raop|companion-link|ipp|hap|rtsp|axis-video)\./i;
/** AirPlay audio puts the MAC address before the name. */
const RAOP_PREFIX = /^[\da-f]{12}@/i;
/** Android before version 16 gives the IP address in place of the host name. */
const IP_ADDRESS = /^[\d.]+$|:/;

export const getServiceEvidence = ({
  type,
  name,
  hostname,
  txt,
}: MdnsService): Evidence[] => {
  const txtByKey = new Map(
    Object.entries(txt).map(([key, value]) => [key.toLowerCase(), value]),
  );
  const getTxtValues = (...keys: string[]) =>
    keys.map(key => txtByKey.get(key));
  const instanceName = name.replace(RAOP_PREFIX, '');
  const homeKitCategory = type === '_hap._tcp' && txtByKey.get('ci');
  // In `_raop` records, `md` lists metadata types and `am` holds the model.
  const modelKeys =
    type === '_raop._tcp' ? ['am'] : ['md', 'model', 'ty', 'usb_mdl', 'rpmd'];
  return createEvidence({
    service: [type, homeKitCategory && `_hap._tcp ci=${homeKitCategory}`],
    hostname: !IP_ADDRESS.test(hostname ?? '') && hostname?.replace(/\.$/, ''),
    friendlyName: [
      ...getTxtValues('fn', 'friendly_name'),
      type === '_amzn-wplay._tcp' && txtByKey.get('n'),
      FRIENDLY_NAME_TYPE.test(type) && instanceName,
    ],
    alias: [instanceName, ...getTxtValues('board')],
    model: getTxtValues(...modelKeys),
    manufacturer: getTxtValues('manufacturer', 'usb_mfg', 'vendor'),
    mac: getTxtValues('macaddress', 'mac'),
  });
};
