import type {Page} from '@playwright/test';
import {
  pressButton,
  scrollToEnd,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const selectMode = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true}).click();

const tapPicture = (page: Page, x: number, y: number) =>
  page.getByRole('button', {name: 'Camera picture'}).click({position: {x, y}});

const startAnalysis = async (page: Page) => {
  await selectMode(page, 'AI');
  await pressButton(page, 'Analyze with AI');
  await pressButton(page, 'Agree and analyze');
};

const createFlow = (
  scenario: string,
  run: ScreenshotFlow['run'],
): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await selectTab(page, 'Camera');
    await run(page, name => takeScreenshot(`camera-${name}`));
  },
});

const createStateFlow = (
  scenario: string,
  expectedText: string,
  reachState?: (page: Page) => Promise<void>,
) =>
  createFlow(scenario, async (page, takeScreenshot) => {
    await reachState?.(page);
    await waitForText(page, expectedText);
    await takeScreenshot(scenario.replace('camera-', ''));
  });

export const flows: ScreenshotFlow[] = [
  createFlow('room', async (page, takeScreenshot) => {
    await waitForText(page, '1×');
    await takeScreenshot('lens');
    await pressButton(page, 'Find glints');
    await waitForText(page, 'suggested spot');
    await takeScreenshot('lens-candidates');
    await pressButton(page, /Mark suggested spot/);
    await pressButton(page, /Mark suggested spot/);
    await takeScreenshot('lens-markers');
    await pressButton(page, 'Retake');
    await takeScreenshot('lens-unsaved');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Save · 2 marks');
    await takeScreenshot('lens-result');
    await scrollToEnd(page);
    await takeScreenshot('lens-result-end');
    await pressButton(page, 'Open photo');
    await takeScreenshot('photo');
    await pressButton(page, 'Zoom in');
    await takeScreenshot('photo-zoomed');
  }),
  createFlow('room', async (page, takeScreenshot) => {
    await pressButton(page, 'Zoom 1×');
    await tapPicture(page, 300, 110);
    await waitForText(page, 'Picture paused');
    await takeScreenshot('lens-zoomed-marker');
  }),
  createFlow('room', async (page, takeScreenshot) => {
    await selectMode(page, 'IR');
    await takeScreenshot('ir');
    await pressButton(page, 'Test with a TV remote');
    await takeScreenshot('ir-remote');
    await pressButton(page, 'No flash');
    await takeScreenshot('ir-remote-failed');
    await pressButton(page, 'Find lights');
    await waitForText(page, 'suggested spot');
    await takeScreenshot('ir-candidates');
  }),
  createFlow('bright-room', async (page, takeScreenshot) => {
    await pressButton(page, 'Find glints');
    await waitForText(page, 'No glint');
    await takeScreenshot('lens-no-candidates');
    await pressButton(page, 'Save');
    await takeScreenshot('lens-nothing-marked');
    await selectMode(page, 'IR');
    await pressButton(page, 'Find lights');
    await takeScreenshot('ir-too-bright');
    await pressButton(page, 'Save');
    await takeScreenshot('ir-inconclusive');
  }),
  createFlow('ai-boxes', async (page, takeScreenshot) => {
    await selectMode(page, 'AI');
    await takeScreenshot('ai');
    await pressButton(page, 'Analyze with AI');
    await takeScreenshot('ai-consent');
    await pressButton(page, 'Agree and analyze');
    await waitForText(page, 'Save photo');
    await takeScreenshot('ai-boxes');
    await pressButton(page, 'Save photo');
    await takeScreenshot('ai-result');
    await scrollToEnd(page);
    await takeScreenshot('ai-result-end');
  }),
  createFlow('ai-slow', async (page, takeScreenshot) => {
    await startAnalysis(page);
    await takeScreenshot('ai-analyzing');
    await page.waitForTimeout(15_000);
    await waitForText(page, 'No answer');
    await takeScreenshot('ai-timeout');
  }),
  createStateFlow('ai-edge-boxes', 'Save photo', startAnalysis),
  createStateFlow('ai-empty', 'Save photo', startAnalysis),
  createStateFlow('ai-refused', 'Try again later', startAnalysis),
  createStateFlow('wifi-off', 'Needs internet', page => selectMode(page, 'AI')),
  createStateFlow('capture-fails', 'could not be taken', page =>
    tapPicture(page, 100, 150),
  ),
  createStateFlow('camera-denied', 'Allow the camera'),
  createStateFlow('camera-missing', 'No rear camera'),
  createStateFlow('camera-busy', 'The camera stopped'),
  createStateFlow('torch-missing', 'The torch is not available'),
];
