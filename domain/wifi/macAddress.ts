/** Vendor by upper-case hexadecimal prefix. */
export type MacPrefixTable = Map<string, string>;

/** The IEEE assigns blocks of 36, 28 and 24 bits; the longest match wins. */
const PREFIX_LENGTHS = [9, 7, 6];
const MULTICAST_BIT = 0x01;

export const loadMacPrefixTable = async (): Promise<MacPrefixTable> => {
  const {default: prefixesByVendor} =
    await import('./macPrefixes.generated.json');
  return new Map(
    Object.entries(prefixesByVendor).flatMap(([vendor, prefixes]) =>
      prefixes.split(' ').map(prefix => [prefix, vendor] as const),
    ),
  );
};

/** Returns `AA:BB:CC:DD:EE:FF`, or null for text that is no host's address. */
export const normalizeMac = (text: string): string | null => {
  const digits = text.replace(/[:.-]/g, '').toUpperCase();
  const isHostAddress =
    /^[\dA-F]{12}$/.test(digits) &&
    !/^0+$/.test(digits) &&
    (parseInt(digits.slice(0, 2), 16) & MULTICAST_BIT) === 0;
  return isHostAddress ? digits.replace(/(..)(?!$)/g, '$1:') : null;
};

export const findMacVendor = (
  table: MacPrefixTable,
  mac: string,
): string | null => {
  const digits = mac.replace(/:/g, '');
  return (
    PREFIX_LENGTHS.map(length => table.get(digits.slice(0, length))).find(
      Boolean,
    ) ?? null
  );
};
