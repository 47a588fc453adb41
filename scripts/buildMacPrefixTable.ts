// Writes the IEEE prefixes of the vendors that the family table names in `macOwner`.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {deviceFamilies} from '../domain/wifi/families/deviceFamilies';

const OUTPUT_PATH = path.join(
  __dirname,
  '../domain/wifi/macPrefixes.generated.json',
);

/** Each value is the owner's name, followed by address lines. */
const registry: Record<string, string> = JSON.parse(
  readFileSync(require.resolve('oui-data'), 'utf8'),
);

const prefixesByVendor = new Map<string, string[]>();
for (const [prefix, registration] of Object.entries(registry)) {
  const [ownerName = ''] = registration.split('\n');
  const vendor = deviceFamilies.find(({macOwner}) =>
    macOwner?.test(ownerName),
  )?.vendor;
  if (vendor) {
    prefixesByVendor.set(vendor, [
      ...(prefixesByVendor.get(vendor) ?? []),
      prefix,
    ]);
  }
}

const unmatchedVendors = deviceFamilies
  .filter(
    ({macOwner, vendor = ''}) => macOwner && !prefixesByVendor.has(vendor),
  )
  .map(({vendor}) => vendor);
if (unmatchedVendors.length > 0) {
  throw new Error(
    `macOwner matches no registry entry for: ${unmatchedVendors.join(', ')}.`,
  );
}

const table = Object.fromEntries(
  [...prefixesByVendor]
    .toSorted(([a], [b]) => a.localeCompare(b, 'en'))
    .map(([vendor, prefixes]) => [vendor, prefixes.toSorted().join(' ')]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 1)}\n`);
console.log(
  `Wrote the prefixes of ${prefixesByVendor.size} vendors to ${OUTPUT_PATH}.`,
);
