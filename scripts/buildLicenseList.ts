// Lists the licence of every package whose code or data ships in the app. Reads the bundles of `npm run check:bundles`.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'views/licenses/licenses.generated.json';
const SOURCE_MAP_PATHS = [
  'out/bundles/android.js.map',
  'out/bundles/ios.js.map',
];

/** Build-time packages whose data is in the lookup tables. */
const dataPackageNames = ['@rapideditor/country-coder', 'kdbush', 'oui-data'];

const readJson = (filePath: string) =>
  JSON.parse(readFileSync(filePath, 'utf8'));

const listBundledPackageDirectories = (sourceMapPath: string): string[] =>
  readJson(sourceMapPath).sources.flatMap(
    (source: string) =>
      path
        .relative('.', source)
        .match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );

const readLicense = (directory: string) => {
  const {name, license} = readJson(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName && readFileSync(path.join(directory, fileName), 'utf8');
  return {
    name: String(name),
    license: String(license),
    // The screen wraps the text itself, so only paragraph breaks are kept.
    text:
      text
        ?.trim()
        .split(/\s*\n\s*\n\s*/)
        .map(paragraph => paragraph.replace(/\s+/g, ' '))
        .join('\n\n') ?? null,
  };
};

const directories = new Set([
  ...[
    ...Object.keys(readJson('package.json').dependencies),
    ...dataPackageNames,
  ].map(name => `node_modules/${name}`),
  ...SOURCE_MAP_PATHS.flatMap(listBundledPackageDirectories),
]);
const licensesByName = new Map(
  [...directories].map(readLicense).map(entry => [entry.name, entry]),
);
const licenses = [...licensesByName.values()].sort((a, b) =>
  a.name.localeCompare(b.name, 'en'),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licences to ${OUTPUT_PATH}.`);
