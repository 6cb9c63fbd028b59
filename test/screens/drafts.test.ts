import { screen } from '@testing-library/react-native';

import { seedInventory } from '@/test/builders';
import { openInventory, openNewStumpForm, relaunchApp } from '@/test/render-app';
import {
  advanceTime,
  changeAppState,
  enterDiameters,
  enterText,
  pressButton,
  pressTab,
  saveCaption,
  takePhotos,
} from '@/test/user-actions';

const AUTOSAVE_WAIT_MS = 1_000;

function countDrafts(device) {
  return device.database.selectRows('select 1 from stump_drafts').length;
}

/** Terminates the app with unsaved stump 2, which has a fix and two photos. */
async function relaunchWithDraft() {
  const seeded = await openNewStumpForm({ stumps: [{ d1Cm: '30', d2Cm: '30' }] });
  await enterDiameters('40', '44');
  await pressButton('Capture');
  await takePhotos(2);
  await seedInventory(seeded.device, { name: 'Parcel 9' });
  await relaunchApp(seeded.device);
  return seeded;
}

async function resumeDraft() {
  await pressButton(/^Parcel 12A/);
  await pressButton('Resume');
}

test('Resume restores the diameters, the fix and both photos', async () => {
  const { device } = await relaunchWithDraft();
  await resumeDraft();
  expect(screen.getByLabelText('D1')).toHaveDisplayValue('40');
  expect(screen.getByLabelText('D2')).toHaveDisplayValue('44');
  expect(screen.getByText('47.47213, 25.42086 · ±4 m')).toBeOnTheScreen();
  expect(screen.getByText('Photos · 2 of 10')).toBeOnTheScreen();
  expect(device.photoStorage.listPaths()).toHaveLength(4);
});

test("a draft marks only its own inventory's card", async () => {
  await relaunchWithDraft();
  expect(screen.getByRole('button', { name: /Unsaved stump 2/ })).toHaveTextContent(/^Parcel 12A/);
});

test('a draft is excluded from the totals', async () => {
  await relaunchWithDraft();
  await pressButton(/^Parcel 12A/);
  expect(screen.getByLabelText('Stumps: 1')).toBeOnTheScreen();
});

test('a draft is excluded from an export', async () => {
  const { device } = await relaunchWithDraft();
  await pressButton(/^Parcel 12A/);
  await pressButton('Export');
  await pressButton('Export PDF');
  expect(device.exporter.sharedFiles[0].text).not.toMatch(/<td>42\.0|<img/);
});

test('a draft does not open in another inventory', async () => {
  await relaunchWithDraft();
  await pressButton(/^Parcel 9/);
  await pressButton('Add stump');
  expect(screen.getByLabelText('D1')).toHaveDisplayValue('');
});

test.each(['Save', 'Save & next'])(
  '%s replaces the draft with a stump and its photos',
  async (button) => {
    const { device, inventory } = await relaunchWithDraft();
    await resumeDraft();
    await pressButton(button);
    await advanceTime(AUTOSAVE_WAIT_MS);
    expect(countDrafts(device)).toBe(0);
    expect(await device.photoRepo.countInventoryPhotos(inventory.id)).toBe(2);
    expect(device.photoStorage.listPaths()).toHaveLength(4);
  },
);

test('Discard removes the draft and its files', async () => {
  const { device } = await relaunchWithDraft();
  await pressButton(/^Parcel 12A/);
  await pressButton('Discard');
  await pressButton('Discard');
  expect(countDrafts(device)).toBe(0);
  expect(device.photoStorage.listPaths()).toEqual([]);
});

test.each([
  ['Resume', '40'],
  ['Discard', '30'],
])('opening another stump and choosing %s shows D1 %s', async (choice, expectedD1) => {
  await relaunchWithDraft();
  await pressButton(/^Parcel 12A/);
  await pressButton(/30 \/ 30/);
  await pressButton(choice);
  expect(screen.getByLabelText('D1')).toHaveDisplayValue(expectedD1);
});

test('closing a resumed form without a change asks first', async () => {
  await relaunchWithDraft();
  await resumeDraft();
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a draft is deleted with its inventory', async () => {
  const { device } = await relaunchWithDraft();
  await pressButton(/^Parcel 12A/);
  await pressButton('Edit');
  await pressButton('Delete inventory');
  await pressButton('Delete');
  expect(countDrafts(device)).toBe(0);
  expect(device.photoStorage.listPaths()).toEqual([]);
});

test('a draft is written at once when the app enters the background', async () => {
  const { device } = await openNewStumpForm();
  await enterText('D1', '40');
  expect(countDrafts(device)).toBe(0);
  await changeAppState('background');
  expect(countDrafts(device)).toBe(1);
});

test("a caption saved in the gallery replaces the draft's older one", async () => {
  const { device } = await openInventory({ stumps: [{}], photosPerStump: 1 });
  await pressButton(/40 \/ 44/);
  await pressButton('Photo 1');
  await saveCaption('Older');
  await relaunchApp(device);
  await pressButton(/^Parcel 12A/);
  await pressTab('Gallery');
  await pressButton('Stump 1, photo 1');
  await saveCaption('Newer');

  await pressButton('Go to stump');
  await pressButton('Save');

  expect(device.database.selectRows('select caption from photos')).toEqual([['Newer']]);
});

describe('the draft of a saved stump', () => {
  async function editSavedStump() {
    const seeded = await openInventory({ stumps: [{}] });
    await pressButton(/40 \/ 44/);
    await enterText('D1', '41');
    await advanceTime(AUTOSAVE_WAIT_MS);
    return seeded;
  }

  test('updates that stump when it is resumed and saved', async () => {
    const { device, inventory } = await editSavedStump();
    await relaunchApp(device);
    await resumeDraft();
    await pressButton('Save');
    expect(await device.stumpRepo.listStumps(inventory.id)).toMatchObject([{ d1Cm: '41' }]);
  });

  test('is deleted with the stump', async () => {
    const { device } = await editSavedStump();
    await pressButton('Delete stump');
    await pressButton('Delete');
    expect(countDrafts(device)).toBe(0);
  });

  test('is removed when the change is undone and the form is closed', async () => {
    const { device } = await editSavedStump();
    await enterText('D1', '40');
    await pressButton('Close');
    expect(countDrafts(device)).toBe(0);
  });
});
