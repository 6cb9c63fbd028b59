import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '@/test/fakes/device';
import { openInventory, renderApp } from '@/test/render-app';
import { doubleTapButton, enterText, pressButton, pressControl } from '@/test/user-actions';

describe('a new inventory', () => {
  async function openFilledForm() {
    const device = await createFakeDevice();
    await renderApp(device);
    await pressButton('Create inventory');
    await enterText('Name', 'Parcel 12A');
    await enterText('Price per m³', '300');
    return device;
  }

  test('starts with no price and the currency RON', async () => {
    await renderApp(await createFakeDevice());
    await pressButton('Create inventory');
    expect(screen.getByLabelText('Price per m³')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Currency')).toHaveDisplayValue('RON');
  });

  test.each([
    { label: 'Name', text: '  ', message: 'Enter a name' },
    { label: 'Name', text: 'a'.repeat(81), message: 'Use at most 80 characters; this has 81' },
    {
      label: 'Location',
      text: 'a'.repeat(201),
      message: 'Use at most 200 characters; this has 201',
    },
    {
      label: 'Notes',
      text: 'a'.repeat(1001),
      message: 'Use at most 1,000 characters; this has 1,001',
    },
    { label: 'Price per m³', text: '', message: 'Enter the price per m³' },
    { label: 'Price per m³', text: '1000000,01', message: 'The price can be at most 1,000,000' },
    {
      label: 'Price per m³',
      text: '1.250',
      message: 'Use at most 2 decimals and no separator for thousands',
    },
  ])('is rejected with "$message"', async ({ label, text, message }) => {
    const device = await openFilledForm();

    await enterText(label, text);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await device.inventoryRepo.listInventories()).toEqual([]);
  });

  test('stores typed input in normalised form', async () => {
    const device = await openFilledForm();

    await enterText('Name', ` ${'🌲'.repeat(80)} `);
    await enterText('Price per m³', ' 0164,5');
    await enterText('Currency', 'eur ');
    await pressButton('Save');

    const [{ inventory }] = await device.inventoryRepo.listInventories();
    expect(inventory).toMatchObject({
      name: '🌲'.repeat(80),
      pricePerM3: '164.50',
      currency: 'EUR',
      notes: null,
    });
  });

  test('takes its date from the date picker', async () => {
    await openFilledForm();

    await pressButton(/^Date/);
    await enterText('Calendar', '2026-12-18');
    await pressButton('Save');

    expect(screen.getByText(/18 Dec 2026/)).toBeOnTheScreen();
  });

  test('is created once by a double tap', async () => {
    const device = await openFilledForm();
    await doubleTapButton('Save');
    expect(await device.inventoryRepo.listInventories()).toHaveLength(1);
  });

  test('keeps its input when the disk is full', async () => {
    const device = await openFilledForm();
    device.database.shouldFailWrite = () => true;

    await pressButton('Save');

    expect(screen.getByText(/Not enough space to save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parcel 12A');
  });

  test('asks before its input is discarded', async () => {
    await openFilledForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Parcel 12A');
  });
});

describe('editing an inventory with two stumps', () => {
  async function openEditForm() {
    const seeded = await openInventory({ stumps: [{}, {}] });
    await pressButton('Edit');
    return seeded;
  }

  test('a price change asks first, with the count and both totals', async () => {
    await openEditForm();

    await enterText('Price per m³', '400');
    await pressButton('Save');

    expect(screen.getByText('Recalculate 2 stumps?')).toBeOnTheScreen();
    expect(screen.getByText('152.40 RON')).toBeOnTheScreen();
    expect(screen.getByText('203.20 RON')).toBeOnTheScreen();
  });

  test('cancelling the recalculation stores nothing', async () => {
    const { device, inventory } = await openEditForm();
    const detailBefore = await device.inventoryRepo.getInventoryDetail(inventory.id);

    await enterText('Name', 'Renamed');
    await enterText('Price per m³', '400');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(await device.inventoryRepo.getInventoryDetail(inventory.id)).toEqual(detailBefore);
  });

  test('a functional type change applies its multiplier', async () => {
    await openEditForm();

    await pressButton(/^Functional type/);
    await pressControl('radio', 'Protection');
    await pressButton('Save');
    await pressButton('Recalculate');

    expect(screen.getByLabelText('Value: 228.60 RON')).toBeOnTheScreen();
    expect(screen.getAllByText('114.30 RON')).toHaveLength(2);
  });

  test('a rounding change rounds each stump again', async () => {
    await openEditForm();

    await pressControl('radio', '1');
    await pressButton('Save');
    await pressButton('Recalculate');

    expect(screen.getByLabelText('Volume: 0.6 m³')).toBeOnTheScreen();
  });

  test('a currency change warns that amounts are not converted', async () => {
    await openEditForm();
    await enterText('Currency', 'EUR');
    await pressButton('Save');
    expect(screen.getByText('Amounts are not converted between currencies.')).toBeOnTheScreen();
  });

  test('a name change saves without a confirmation', async () => {
    await openEditForm();
    await enterText('Name', 'Renamed');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  test('Delete inventory returns to the empty home screen', async () => {
    await openEditForm();
    await pressButton('Delete inventory');
    await pressButton('Delete');
    expect(screen.getByText('No inventories yet')).toBeOnTheScreen();
  });
});
