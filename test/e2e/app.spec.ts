import { expect, test } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import { createAppDriver } from '@/scripts/browser/app-driver';

async function createInventory(page) {
  const app = createAppDriver(page);
  await app.launch();
  await app.pressControl('Create inventory');
  await app.enterText('Name', 'Parcel 12A');
  await app.enterText('Price per m³', '300');
  await app.pressControl('Save');
  await app.getControl('Add stump').waitFor();
  return app;
}

async function typeFirstStump(page) {
  const app = await createInventory(page);
  await app.pressControl('Add stump');
  await expect(app.getControl('D1', 'textbox')).toBeFocused();
  await page.keyboard.type('40\n44');
  return app;
}

test('a saved stump and its photo survive a reload', async ({ page }) => {
  const app = await typeFirstStump(page);
  for (const name of ['Take photo', 'Shutter', 'Done', 'Save']) await app.pressControl(name);
  await app.getControl('Add stump').waitFor();

  await app.launch();
  await app.pressControl(/^Parcel 12A/);

  const row = app.getControl(/40 \/ 44/);
  await expect(row).toContainText(/42\.0.*0\.254.*76\.20 RON/);
  await expect(row.locator('img')).toHaveJSProperty('naturalHeight', 480);
});

test('Save & next returns the focus to an empty D1', async ({ page }) => {
  const app = await typeFirstStump(page);
  await app.pressControl('Save & next');
  await expect(app.getControl('D1', 'textbox')).toBeFocused();
  await expect(app.getControl('D1', 'textbox')).toBeEmpty();
});

test('a CSV downloads while offline', async ({ page, context }) => {
  const app = await typeFirstStump(page);
  await context.setOffline(true);
  await app.pressControl('Save');
  await app.pressControl('Export');
  await app.pressControl('CSV', 'radio');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressControl('Export CSV'),
  ]);

  expect(parse(readFileSync(await download.path()), { bom: true, columns: true })).toMatchObject([
    { number: '1', value: '76.20' },
    { number: 'Total', value: '76.20' },
  ]);
});

test('the sample report opens for printing with its 9 photos', async ({ page }) => {
  const app = createAppDriver(page);
  await app.launch('data=sample');
  await app.pressControl(/^Parcel 12A/);
  await app.pressControl('Export');

  const [report] = await Promise.all([page.waitForEvent('popup'), app.pressControl('Export PDF')]);

  await expect(report.locator('img')).toHaveCount(9);
});

for (const [timezoneId, localTime] of [
  ['Europe/Bucharest', '2027-01-07T00:30+02:00'],
  ['America/Los_Angeles', '2027-01-07T23:30-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`an inventory that is created and saved again at ${localTime} has the local date`, async ({
      page,
    }) => {
      await page.clock.install({ time: localTime });
      const app = await createInventory(page);
      await app.pressControl('Edit');
      await app.pressControl('Save');
      await app.pressControl('Back');
      await expect(app.getControl(/^Parcel 12A/)).toContainText('7 Jan 2027');
    });
  });
}
