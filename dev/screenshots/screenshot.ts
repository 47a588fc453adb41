import type {Page} from '@playwright/test';

/** One path through the app, which takes a screenshot at each state. */
export interface ScreenshotFlow {
  scenario: string;
  run(
    page: Page,
    takeScreenshot: (name: string) => Promise<void>,
  ): Promise<void>;
}

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).first().click();

export const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

export const scrollToEnd = async (page: Page) => {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 100_000);
};
