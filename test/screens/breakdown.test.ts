import { screen } from '@testing-library/react-native';

import { bundledTable } from '@/lib/coefficients/bundled-table';
import { openNewStumpForm } from '@/test/render-app';
import { enterDiameters, pressButton, pressControl } from '@/test/user-actions';

async function openBreakdown(options = {}) {
  await openNewStumpForm(options);
  await pressButton('How it is calculated');
}

test('asks for the diameters while they are missing', async () => {
  await openBreakdown();
  expect(screen.getByText('Enter both diameters to see each step.')).toBeOnTheScreen();
});

test('the steps follow the diameters typed at the top', async () => {
  await openBreakdown();
  await enterDiameters('40', '44');
  expect(screen.getByText('0.00012 × 1,764 + 0.001 × 42 + 0')).toBeOnTheScreen();
});

test('diameters typed in the breakdown are in the form afterwards', async () => {
  await openBreakdown();
  await enterDiameters('52', '57');

  await pressButton('Done');

  expect(screen.getByLabelText('D2')).toHaveDisplayValue('57');
  expect(screen.getByLabelText('Value: 123.30 RON')).toBeOnTheScreen();
});

test('calculates both parts of the legal damage', async () => {
  await openNewStumpForm({ table: bundledTable, pricePerM3: '164', functionalType: 'T4' });
  await pressControl('radio', 'Other broadleaves');
  await enterDiameters('60', '60');

  await pressButton('How it is calculated');

  expect(screen.getByText('k 5.775 × 164.00')).toBeOnTheScreen();
  expect(screen.getByText('947.10 × 0.7')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Tree damage:\s*k 5\.775 × 164\.00/);
  expect(screen.root).toHaveTextContent(/Lost forest functions:\s*947\.10 × 0\.7/);
  expect(screen.getByText('1,610.07')).toBeOnTheScreen();
});

test('links to the coefficient table', async () => {
  await openBreakdown();
  await pressButton('View coefficient table');
  expect(screen.getByText('stand-in-1 · in effect from 1 Jan 2026')).toBeOnTheScreen();
});
