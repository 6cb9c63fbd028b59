import { screen } from '@testing-library/react-native';

import {
  createStandInCoefficientSource,
  standInTable,
  updatedStandInTable,
} from '@/dev/stand-ins/coefficient-source';
import { bundledTable } from '@/lib/coefficients/bundled-table';
import { createDeviceWithInventory } from '@/test/builders';
import { renderApp } from '@/test/render-app';
import { enterDiameters, enterText, pressButton, pressControl } from '@/test/user-actions';

/** The stand-in table is active and has one inventory. The Forest Code table is stored. */
async function openTableList(coefficientSource = createStandInCoefficientSource('newer')) {
  const { device } = await createDeviceWithInventory();
  await device.coefficientTableRepo.installTable(bundledTable);
  await device.settingsRepo.updateSettings({ defaultFunctionalType: 'RESERVE' });
  device.services.coefficientSource = coefficientSource;
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Coefficient table');
  return device;
}

function createSourceOf(overrides) {
  return { fetchLatest: async () => ({ ...updatedStandInTable, ...overrides }) };
}

test('lists each version with its effective date and inventory count', async () => {
  await openTableList();
  expect(screen.getByRole('button', { name: /^Stand-in/ })).toHaveTextContent(
    /1 Jan 2026.*Used by 1 inventory/,
  );
  expect(screen.getByRole('button', { name: /^Forest Code/ })).toHaveTextContent(
    /12 Jan 2025.*Used by 0 inventories/,
  );
});

test('shows the diameter classes of the selected species group', async () => {
  await openTableList();
  await pressButton(/^Forest Code/);
  await pressControl('radio', 'Other broadleaves');
  expect(screen.getByText('17.587')).toBeOnTheScreen();
});

test('activating a table that lacks the default functional type applies its own default', async () => {
  await openTableList();
  await pressButton(/^Forest Code/);

  await pressButton('Use for new inventories');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByText('T.VI, production × 1.5')).toBeOnTheScreen();
});

test('Try this table calculates with its own controls and writes nothing', async () => {
  const device = await openTableList();
  await pressButton(/^Stand-in/);
  device.database.statements.length = 0;

  await pressButton('Try this table');
  await enterDiameters('44', '40');
  await pressControl('checkbox', 'Measured over bark');
  await pressControl('radio', 'III');
  await pressButton(/^Functional type/);
  await pressControl('radio', 'Protection');
  await enterText('Price per m³', '300');

  expect(screen.getByLabelText('Value: 105.95 RON')).toBeOnTheScreen();
  expect(device.database.statements).not.toContain('COMMIT');
});

describe('Check for update', () => {
  test('activates a newer table', async () => {
    const device = await openTableList();

    await pressButton('Check for update');

    expect(
      screen.getByText('Updated to stand-in-2. New inventories will use it.'),
    ).toBeOnTheScreen();
    expect(await device.settingsRepo.getSettings()).toMatchObject({
      activeTableVersion: 'stand-in-2',
    });
  });

  test('lists an older table after storing it', async () => {
    await openTableList(createSourceOf({ effectiveFrom: '2025-06-01' }));
    await pressButton('Check for update');
    expect(screen.getByText('stand-in-2 · in effect from 1 Jun 2025')).toBeOnTheScreen();
  });

  test.each([
    [/Already up to date/, createSourceOf(standInTable)],
    [/stored but not activated/, createSourceOf({ effectiveFrom: '2025-06-01' })],
    [/not in effect until 1 Jan 2999/, createSourceOf({ effectiveFrom: '2999-01-01' })],
    [
      /already stored with different numbers/,
      createSourceOf({ version: 'stand-in-1', effectiveFrom: '2026-01-01' }),
    ],
    [/table is not valid/, createStandInCoefficientSource('invalid')],
    [/timed out/, createStandInCoefficientSource('timedOut')],
    [/Could not reach the server/, createStandInCoefficientSource('unreachable')],
    [/server refused/, createStandInCoefficientSource('refused')],
    [/no update address/, createStandInCoefficientSource('notConfigured')],
  ])('keeps the active table and reports %s', async (message, coefficientSource) => {
    const device = await openTableList(coefficientSource);

    await pressButton('Check for update');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await device.coefficientTableRepo.getTable('stand-in-1')).toMatchObject({
      table: standInTable,
      isActive: true,
    });
  });
});
