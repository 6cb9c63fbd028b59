import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { createDeviceWithInventory } from '@/test/builders';
import { relaunchApp, renderApp } from '@/test/render-app';
import { enterDiameters, enterText, pressButton, pressControl } from '@/test/user-actions';

async function openSettings() {
  const { device } = await createDeviceWithInventory({ stumps: [{}] });
  await renderApp(device);
  await pressButton('Settings');
  return device;
}

async function submitSettingsForm(rowName, textsByLabel) {
  await pressButton(rowName);
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton('Save');
}

test('the language switches at once', async () => {
  await openSettings();
  await pressControl('radio', 'Română');
  expect(screen.getByRole('heading', { name: 'Setări' })).toBeOnTheScreen();
});

test('the chosen language overrides the device language after a relaunch', async () => {
  const device = await openSettings();
  await pressControl('radio', 'Română');
  await relaunchApp(device);
  expect(screen.getByLabelText('Valoare: 76,20 RON')).toBeOnTheScreen();
});

test('the rounding shows its effect on a sample stump', async () => {
  await openSettings();
  await pressControl('radio', '1');
  expect(screen.getByLabelText('Volume: 0.3 m³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value: 30.00 RON')).toBeOnTheScreen();
});

test.each([
  ['Diameter limits', 'Minimum diameter', '2', /at least 2.1 cm/],
  ['Diameter limits', 'Minimum diameter', '250', /must be below the maximum/],
  ['Diameter limits', 'Minimum diameter', 'abc', /Use digits only/],
  ['Diameter limits', 'Maximum diameter', '1000,01', /at most 1,000 cm/],
  ['Diameter limits', 'Maximum ratio', '0,99', /ratio must be at least 1/],
  ['Default price', 'Price per m³', '1000001', /at most 1,000,000/],
  ['Default price', 'Currency', 'EURO', /three-letter currency code/],
])('%s: %s of %j shows an error and is not stored', async (rowName, label, text, message) => {
  const device = await openSettings();

  await submitSettingsForm(rowName, { [label]: text });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await device.settingsRepo.getSettings()).toMatchObject(DEFAULT_SETTINGS);
});

test('an emptied default price is removed', async () => {
  await openSettings();
  await submitSettingsForm('Default price', { 'Price per m³': '164' });
  await submitSettingsForm('Default price', { 'Price per m³': '' });
  expect(screen.getByText('Not set · RON')).toBeOnTheScreen();
});

test('new diameter limits apply in an existing inventory', async () => {
  await openSettings();
  await submitSettingsForm('Diameter limits', { 'Maximum diameter': '100' });
  await pressButton('Back');
  await pressButton(/^Parcel 12A/);
  await pressButton('Add stump');

  await enterDiameters('101', '90');

  expect(screen.getByText('D1 must be a number between 5 and 100 cm')).toBeOnTheScreen();
});

describe('after a table update and a change to every setting', () => {
  beforeEach(async () => {
    await openSettings();
    await submitSettingsForm('Default price', { 'Price per m³': '500', Currency: 'eur' });
    await submitSettingsForm('Diameter limits', {
      'Minimum diameter': '2,1',
      'Maximum diameter': '1000',
      'Maximum ratio': '1',
    });
    await submitSettingsForm('Inspector name', { 'Inspector name': 'Test Inspector' });
    await pressButton('Default functional type');
    await pressControl('radio', 'Reserve');
    await pressControl('radio', '2');
    await pressButton('Coefficient table');
    await pressButton('Check for update');
    await pressButton('Back');
    await pressButton('Back');
  });

  test('an older inventory shows the same figures', () => {
    expect(screen.getByLabelText('Volume: 0.254 m³')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value: 76.20 RON')).toBeOnTheScreen();
  });

  test('an older inventory calculates a new stump with its own parameters', async () => {
    await pressButton(/^Parcel 12A/);
    await pressButton('Add stump');
    await enterDiameters('40', '44');
    await pressButton('Save');

    expect(screen.getByLabelText('Value: 152.40 RON')).toBeOnTheScreen();
  });

  test('a new inventory uses the new table and settings', async () => {
    await pressButton('Create inventory');
    await enterText('Name', 'Parcel 13');
    await pressButton('Save');
    await pressButton('Add stump');
    await enterDiameters('40', '44');

    expect(screen.getByLabelText('Volume: 0.31 m³')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value: 387.50 EUR')).toBeOnTheScreen();
  });
});
