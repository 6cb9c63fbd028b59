import { screen } from '@testing-library/react-native';

import { bundledTable } from '@/lib/coefficients/bundled-table';
import { openInventory, openNewStumpForm } from '@/test/render-app';
import { enterDiameters, pressButton } from '@/test/user-actions';

const FOREST_CODE_INVENTORY = {
  table: bundledTable,
  pricePerM3: '164',
  functionalType: 'T4',
  stumps: [{ speciesGroup: 'AF', d1Cm: '60', d2Cm: '60' }],
};

test('a row shows the number, species, diameters, average, volume and value', async () => {
  await openInventory({ stumps: [{ number: 7 }] });
  expect(screen.getByRole('button', { name: 'Conifers' })).toHaveTextContent(
    /^7.*Conifers.*40 \/ 44 · avg 42.0 cm.*0.254.*76.20 RON$/,
  );
});

test('tapping the totals shows them per species group', async () => {
  await openInventory({ stumps: [{}, {}, { speciesGroup: 'CV' }] });

  await pressButton('Stumps: 3');

  expect(screen.getByText('2 stumps')).toBeOnTheScreen();
  expect(screen.getByText('0.508')).toBeOnTheScreen();
  expect(screen.getByText('152.40 RON')).toBeOnTheScreen();
});

test('a formula table shows no legal damage', async () => {
  await openInventory({ stumps: [{}] });
  expect(screen.queryByText('Legal damage')).toBeNull();
});

test('a diameter-class table shows the legal damage apart from the value', async () => {
  await openInventory(FOREST_CODE_INVENTORY);
  expect(screen.getByLabelText('Value: 806.29 RON')).toBeOnTheScreen();
  expect(screen.getByText('1,610.07')).toBeOnTheScreen();
});

test('the species totals show both parts of the legal damage', async () => {
  await openInventory(FOREST_CODE_INVENTORY);
  await pressButton('Stumps: 1');
  expect(screen.getByText('947.10')).toBeOnTheScreen();
  expect(screen.getByText('662.97')).toBeOnTheScreen();
});

test('the home screen shows the new totals after a stump is saved', async () => {
  await openNewStumpForm();
  await enterDiameters('40', '44');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Inventories' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Value: 76.20 RON')).toBeOnTheScreen();
});
