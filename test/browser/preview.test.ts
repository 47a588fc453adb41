import {expect, test} from '@playwright/test';

let pageErrors;

test.beforeEach(({page}) => {
  pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.message));
});

test.afterEach(() => expect(pageErrors).toEqual([]));

const getPhone = page => page.frameLocator('iframe');

const pressButton = (page, name) =>
  getPhone(page).getByRole('button', {name, exact: true}).click();

const openScenario = async (page, title) => {
  await page.goto('/');
  await page.getByRole('link', {name: title}).click();
};

test('a first scan flags a camera and is in History after a reload', async ({
  page,
}) => {
  const phone = getPhone(page);
  await page.goto('/');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Start');
  await expect(phone.getByText('Look for cameras on this Wi-Fi')).toBeVisible();
  await pressButton(page, 'Start');
  await expect(phone.getByText('Saved to History')).toBeVisible();
  await expect(phone.getByRole('button', {name: /Hikvision/})).toContainText(
    'Stream port',
  );

  await page.reload();
  await phone.getByRole('tab', {name: 'History'}).click();
  await expect(
    phone.getByRole('button', {name: /Wi-Fi · Lisbon/}),
  ).toContainText('2 flags');
});

test('swiping a History row reveals Share', async ({page}) => {
  await openScenario(page, 'History of a journey');
  await getPhone(page).getByRole('tab', {name: 'History'}).click();
  const row = await getPhone(page)
    .getByRole('button', {name: /Room 12/})
    .boundingBox();
  await page.mouse.move(row.x + 300, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 120, row.y + 30, {steps: 12});
  await page.mouse.up();
  await pressButton(page, 'Share');

  await expect(page.locator('#share-sheet')).toContainText(
    'Indicators only, not a guarantee',
  );
});

test('AI mode gets an answer from the real backend', async ({page}) => {
  await openScenario(page, 'A room with cameras');
  await getPhone(page).getByRole('tab', {name: 'Camera'}).click();
  await getPhone(page).getByRole('radio', {name: 'AI'}).click();
  await pressButton(page, 'Analyze with AI');
  const response = page.waitForResponse('/analyze');
  await pressButton(page, 'Agree and analyze');

  expect((await response).status()).toBe(200);
  await expect(getPhone(page).getByText('Result saved')).toBeVisible();
});

test('a saved scan becomes a PDF report', async ({page}) => {
  await openScenario(page, 'History of a journey');
  await getPhone(page).getByRole('tab', {name: 'History'}).click();
  await pressButton(page, /Lens · Lisbon/);
  await pressButton(page, 'Make a PDF report');
  await pressButton(page, 'Create PDF');
  await pressButton(page, 'Share PDF');

  // "JVBERi0" is "%PDF-" in base64.
  await expect(page.locator('#share-sheet a')).toHaveAttribute(
    'href',
    /^data:application\/pdf;base64,JVBERi0/,
  );
});
