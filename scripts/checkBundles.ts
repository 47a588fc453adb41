// Builds both release bundles, and fails on development code or excess size.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const BYTES_PER_MB = 1_000_000;
const MAX_SIZE_WITHOUT_TABLES_MB = 6;

const hermescPath = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface Bundle {
  bytecodeSizeMb: number;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

const runCommand = (command: string, commandArguments: string[]): void => {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
};

const buildBundle = (
  platform: string,
  metroConfigPath: string,
  outputName: string,
): Bundle => {
  const outputPath = path.join(OUTPUT_DIRECTORY, outputName);
  // Gradle and Xcode also leave minification to hermesc.
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    `--config=${path.resolve(metroConfigPath)}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${outputPath}.js`,
    `--sourcemap-output=${outputPath}.js.map`,
    `--assets-dest=${outputPath}-assets`,
  ]);
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    // As in both release builds, this moves debug information out of the bytecode.
    '-output-source-map',
    '-w',
    `-out=${outputPath}.hbc`,
    `${outputPath}.js`,
  ]);
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${outputPath}.js.map`, 'utf8'),
  );
  return {
    bytecodeSizeMb: statSync(`${outputPath}.hbc`).size / BYTES_PER_MB,
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
  };
};

const reportFailure = (message: string): void => {
  console.error(message);
  process.exitCode = 1;
};

const checkPlatform = (platform: string): void => {
  const bundle = buildBundle(platform, 'metro.config.js', platform);
  const {bytecodeSizeMb: sizeWithoutTablesMb} = buildBundle(
    platform,
    'scripts/withoutLookupTables.metro.config.js',
    `${platform}-without-tables`,
  );
  console.log(
    `${platform}: ${bundle.bytecodeSizeMb.toFixed(2)} MB of bytecode, ` +
      `${sizeWithoutTablesMb.toFixed(2)} MB without the lookup tables`,
  );

  for (const sourcePath of bundle.sourcePaths) {
    if (/^(dev|test)\//.test(sourcePath)) {
      reportFailure(`${platform}: the release bundle contains ${sourcePath}`);
    }
  }
  if (sizeWithoutTablesMb > MAX_SIZE_WITHOUT_TABLES_MB) {
    reportFailure(
      `${platform}: the bytecode without the lookup tables exceeds ${MAX_SIZE_WITHOUT_TABLES_MB} MB`,
    );
  }
};

// babel.config.js refuses a release bundle without a URL; these are never run.
process.env.ANALYSIS_SERVER_URL ||= 'https://example.com';

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkPlatform('android');
checkPlatform('ios');
