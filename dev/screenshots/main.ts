import {chromium, type Browser} from '@playwright/test';
import {mkdirSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import pLimit from 'p-limit';
import {getChromiumLaunchOptions} from './chromium';
import type {ScreenshotFlow} from './screenshot';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--area NAME] [--variant dark-390]';
const FILE_SUFFIX = '.flows.ts';
const SETTLE_DELAY_MS = 400;
const CONCURRENT_PAGE_COUNT = 4;

const phones = [
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
];

const variants = (['dark', 'light'] as const).flatMap(colorScheme =>
  phones.map(phone => ({
    ...phone,
    colorScheme,
    name: `${colorScheme}-${phone.viewport.width}`,
  })),
);

const startPreviewServer = async (outDir: string) => {
  const {build, preview} = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../vite.config.mts'),
    logLevel: 'error' as const,
    build: {outDir, minify: false},
  };
  await build(config);
  return preview({...config, preview: {port: 0}});
};

const runFlow = async (
  browser: Browser,
  baseURL: string | undefined,
  flow: ScreenshotFlow,
  variant: (typeof variants)[number],
  outputDirectory: string,
) => {
  const {viewport, colorScheme, insets} = variant;
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  page.on('pageerror', error => {
    console.error(`${flow.scenario}: ${error.stack}`);
    process.exitCode = 1;
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.goto(`phone.html?scenario=${flow.scenario}`);
    await flow.run(page, async name => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${variant.name}.png`),
      });
    });
  } catch (error) {
    console.error(`${flow.scenario} (${variant.name}): ${error}`);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
};

const loadFlows = (area: string | undefined): ScreenshotFlow[] =>
  readdirSync(__dirname)
    .filter(fileName =>
      area ? fileName === area + FILE_SUFFIX : fileName.endsWith(FILE_SUFFIX),
    )
    .flatMap(fileName => require(path.join(__dirname, fileName)).flows);

const takeScreenshots = async () => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {area: {type: 'string'}, variant: {type: 'string'}},
  });
  const [outputDirectory] = positionals;
  const flows = loadFlows(values.area);
  const selectedVariants = variants.filter(
    ({name}) => name === (values.variant ?? name),
  );
  if (
    outputDirectory === undefined ||
    flows.length === 0 ||
    selectedVariants.length === 0
  ) {
    throw new Error(USAGE);
  }
  mkdirSync(outputDirectory, {recursive: true});

  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'preview-'));
  const server = await startPreviewServer(buildDirectory);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const limit = pLimit(CONCURRENT_PAGE_COUNT);
  const baseURL = server.resolvedUrls?.local[0];
  await Promise.all(
    flows.flatMap(flow =>
      selectedVariants.map(variant =>
        limit(() => runFlow(browser, baseURL, flow, variant, outputDirectory)),
      ),
    ),
  );
  await browser.close();
  await server.close();
  rmSync(buildDirectory, {recursive: true});
};

takeScreenshots().catch(error => {
  console.error(error.message);
  process.exit(1);
});
