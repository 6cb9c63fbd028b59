import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { duplicateFirstStump } from '@/test/builders';
import { openInventory, openNewStumpForm } from '@/test/render-app';
import {
  advanceTime,
  doubleTapButton,
  enterDiameters,
  enterText,
  pressButton,
  pressControl,
} from '@/test/user-actions';

const RANGE_ERROR = 'D1 must be a number between 5 and 250 cm';

describe('a new form', () => {
  test('continues from the number and species of the last stump', async () => {
    await openNewStumpForm({ stumps: [{}, { number: 7, speciesGroup: 'CV' }] });
    expect(screen.getByLabelText('Stump number')).toHaveDisplayValue('8');
    expect(screen.getByRole('radio', { name: 'Oak group' })).toBeChecked();
  });

  test('shows dashes until both diameters are valid', async () => {
    await openNewStumpForm();
    await enterText('D1', '40');
    expect(screen.getByLabelText('Volume: – m³')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    await openInventory();
    useKeepAwake.mockClear();
    await pressButton('Add stump');
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('live figures', () => {
  test('follow a keystroke synchronously and without database access', async () => {
    const { device } = await openNewStumpForm();
    await enterText('D1', '40');
    device.database.statements.length = 0;

    fireEvent.changeText(screen.getByLabelText('D2'), '41,5');

    expect(screen.getByLabelText('Average: 40.75 cm')).toBeOnTheScreen();
    await advanceTime(16);
    expect(device.database.statements).toEqual([]);
  });

  test('follow the bark and the quality class', async () => {
    await openNewStumpForm({ functionalType: 'PROTECTION' });
    await enterDiameters('40', '44');

    await pressControl('checkbox', 'Measured over bark');
    await pressControl('radio', 'III');

    expect(screen.getByLabelText('Value: 105.95 RON')).toBeOnTheScreen();
  });
});

describe('a diameter error', () => {
  test('appears 600 ms after the last keystroke', async () => {
    await openNewStumpForm();
    await enterText('D1', '4');

    await advanceTime(550);
    expect(screen.queryByText(RANGE_ERROR)).toBeNull();
    await advanceTime(50);
    expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  });

  test('appears at once on blur', async () => {
    await openNewStumpForm();
    await enterText('D1', 'abc');
    fireEvent(screen.getByLabelText('D1'), 'blur');
    expect(screen.getByText(RANGE_ERROR)).toBeOnTheScreen();
  });
});

describe('Save & next', () => {
  test('carries over only the species and the number + 1', async () => {
    await openNewStumpForm();
    await enterText('Stump number', '41');
    await pressControl('radio', 'Oak group');
    await enterDiameters('40', '44');
    await pressControl('checkbox', 'Measured over bark');
    await pressControl('radio', 'II');
    await enterText('Notes', 'Hollow');

    await pressButton('Save & next');

    expect(screen.getByLabelText('Stump number')).toHaveDisplayValue('42');
    expect(screen.getByRole('radio', { name: 'Oak group' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Measured over bark' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
    for (const label of ['D1', 'D2', 'Notes']) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    }
  });

  test('leaves a form that one Close closes without a confirmation', async () => {
    await openNewStumpForm();
    await enterDiameters('40', '44');
    await pressButton('Save & next');

    await pressButton('Close');

    expect(screen.getByLabelText('Stumps: 1')).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const { device } = await openNewStumpForm();
    await enterDiameters('40', '44');

    await doubleTapButton('Save & next');

    const inserts = device.database.statements.filter((statement) =>
      statement.startsWith('insert into "stumps"'),
    );
    expect(inserts).toHaveLength(1);
  });

  test('does not reload the totals or the list underneath the form', async () => {
    const { device } = await openNewStumpForm();
    await enterDiameters('40', '44');
    device.database.statements.length = 0;

    await pressButton('Save & next');

    expect(device.database.statements.join()).not.toMatch(/sum\(|order by "stumps"."number"/);
  });
});

describe('a rejected save', () => {
  test.each(['0', '1000000', '1,5', ''])(
    'names the range for the stump number %j',
    async (text) => {
      await openNewStumpForm();
      await enterText('Stump number', text);
      await enterDiameters('40', '44');

      await pressButton('Save');

      expect(
        screen.getByText('The stump number must be a whole number from 1 to 999,999'),
      ).toBeOnTheScreen();
    },
  );

  test('names the limit of a full inventory', async () => {
    const { device } = await openNewStumpForm({ stumps: [{}] });
    duplicateFirstStump(device, 10_000);
    await enterText('Stump number', '10001');
    await enterDiameters('40', '44');

    await pressButton('Save');

    expect(screen.getByText(/An inventory holds at most 10,000 stumps/)).toBeOnTheScreen();
  });

  test('on a full disk keeps the form, which saves once there is space', async () => {
    const { device } = await openNewStumpForm();
    await enterDiameters('40', '44');
    device.database.shouldFailWrite = () => true;
    await pressButton('Save');
    expect(screen.getByText(/Not enough space to save/)).toBeOnTheScreen();

    device.database.shouldFailWrite = () => false;
    await pressButton('Save');

    expect(screen.getByLabelText('Stumps: 1')).toBeOnTheScreen();
  });
});

describe('leaving a changed form', () => {
  test('Keep editing keeps the input', async () => {
    await openNewStumpForm();
    await enterText('D1', '40');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('D1')).toHaveDisplayValue('40');
  });

  test('Discard saves nothing', async () => {
    await openNewStumpForm();
    await enterDiameters('40', '44');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByLabelText('Stumps: 0')).toBeOnTheScreen();
  });
});

describe('a saved stump', () => {
  async function openSavedStump(stump = {}) {
    await openInventory({ stumps: [stump] });
    await pressButton('Conifers');
  }

  test('has no Save & next', async () => {
    await openSavedStump();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Save & next' })).toBeNull();
  });

  test('is recalculated when edited', async () => {
    await openSavedStump();
    await enterDiameters('52', '57');
    await pressButton('Save');
    expect(screen.getByText('123.30 RON')).toBeOnTheScreen();
  });

  test('can be edited while its unchanged diameters are outside the limits', async () => {
    await openSavedStump({ d1Cm: '3', d2Cm: '4' });
    await enterText('Notes', 'Sapling');
    await pressButton('Save');
    expect(screen.getByText(/^Stump 1 saved/)).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openSavedStump();
    await pressButton('Delete stump');
    await pressButton('Delete');
    expect(screen.getByText('No stumps yet')).toBeOnTheScreen();
  });
});
