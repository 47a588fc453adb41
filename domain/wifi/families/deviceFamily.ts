import type {DeviceKind} from '../networkDevice';

/**
 * Patterns see lower-case text in which spaces, dots and underscores are
 * hyphens, and host names without their domain. `reply` and `service` see the
 * text unchanged. Any one pattern or port set is a match.
 */
export interface DeviceFamily {
  kind: Exclude<DeviceKind, 'unidentified'>;
  vendor?: string;

  // Conclusive: the device says what it is.

  /** A discovery reply: `protocol` or `protocol:detail`. */
  reply?: RegExp;
  /** An mDNS service type, a UPnP device type or `wsd:Type`. */
  service?: RegExp;
  /** A server name, realm or page title. */
  banner?: RegExp;
  /** A product or model name, in any name or banner. */
  product?: RegExp;

  // Suggestive: for a camera, dropped when another kind matches conclusively.

  /** The maker's name. A camera family has it only if cameras are its main product. */
  brand?: RegExp;
  /** The maker's name in the IEEE registry, read by `npm run build:mac-prefixes`. */
  macOwner?: RegExp;
  /** An ambiguous word in any name, banner, service or reply. */
  keyword?: RegExp;
  /** Sets of ports that must all be open, each ending in its most telling port. */
  ports?: number[][];
}
