import { act, screen } from '@testing-library/react-native';

import { LOCATION_TIMEOUT_MS } from '@/constants/limits';
import { FIX } from '@/test/fakes/location';
import { MAP_CENTER, openLocationPicker, tapMap } from '@/test/map-actions';
import { openInventory, openNewStumpForm } from '@/test/render-app';
import {
  advanceTime,
  changeAppState,
  enterDiameters,
  enterText,
  flushUpdates,
  pressButton,
} from '@/test/user-actions';

const OTHER_LOCATION = { latitude: 45.5, longitude: 24.25, accuracyM: 6, source: 'gps' };

async function emitFix(device, fix) {
  act(() => device.location.listeners.forEach((listener) => listener(fix)));
  await flushUpdates();
}

async function listLocations({ device, inventory }) {
  return (await device.stumpRepo.listStumps(inventory.id)).map((stump) => stump.location);
}

/** Fills in a new stump and starts a capture that waits for `deliverFix`. */
async function startPendingCapture(options = {}) {
  const seeded = await openNewStumpForm(options);
  const resolveFix = seeded.device.location.deferNextFix();
  await enterDiameters('40', '44');
  await pressButton('Capture');
  async function deliverFix(fix = FIX) {
    resolveFix(fix);
    await flushUpdates();
  }
  return { ...seeded, deliverFix };
}

async function openLocatedStump() {
  const seeded = await openInventory({ stumps: [{ location: OTHER_LOCATION }] });
  await pressButton(/40 \/ 44/);
  return seeded;
}

describe('live fix', () => {
  test('is shown without being captured', async () => {
    const { device } = await openNewStumpForm();
    await emitFix(device, FIX);
    expect(screen.getByText('GPS now: 47.47213, 25.42086 · ±4 m')).toBeOnTheScreen();
    expect(screen.getByText('Not captured')).toBeOnTheScreen();
  });

  test('is not saved with a new stump', async () => {
    const seeded = await openNewStumpForm();
    await emitFix(seeded.device, FIX);
    await enterDiameters('40', '44');
    await pressButton('Save');
    expect(screen.getByText('Stump 1 saved without location')).toBeOnTheScreen();
    expect(await listLocations(seeded)).toEqual([null]);
  });

  test('does not replace the location of an edited stump', async () => {
    const seeded = await openLocatedStump();
    await emitFix(seeded.device, FIX);
    await enterText('Notes', 'Edited at the office');
    await pressButton('Save');
    expect(await listLocations(seeded)).toEqual([OTHER_LOCATION]);
  });

  test('does not request the permission', async () => {
    const { device } = await openNewStumpForm();
    expect(device.location.requestAccess).not.toHaveBeenCalled();
  });

  test.each([
    ['the form closes', () => pressButton('Close')],
    ['the app enters the background', () => changeAppState('background')],
  ])('unsubscribes when %s', async (_event, hideForm) => {
    const { device } = await openNewStumpForm();
    expect(device.location.listeners.size).toBe(1);
    await hideForm();
    expect(device.location.listeners.size).toBe(0);
  });
});

describe('capture', () => {
  test.each([
    [30, 0],
    [30.1, 1],
  ])('with accuracyM %d shows %d warnings', async (accuracyM, warningCount) => {
    const { device } = await openNewStumpForm();
    device.location.getCurrentFix.mockResolvedValue({ ...FIX, accuracyM });
    await pressButton('Capture');
    expect(screen.queryAllByText(/Accuracy is worse than 30 m/)).toHaveLength(warningCount);
  });

  test('links to the system settings after a denial', async () => {
    const { device } = await openNewStumpForm();
    device.location.requestAccess.mockResolvedValue('denied');
    await pressButton('Capture');
    await pressButton('Open settings');
    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('has its own message when location services are off', async () => {
    const { device } = await openNewStumpForm();
    device.location.requestAccess.mockResolvedValue('servicesOff');
    await pressButton('Capture');
    expect(screen.getByText(/Location is turned off on this phone/)).toBeOnTheScreen();
  });

  test('ignores a fix that arrives after the timeout', async () => {
    const { deliverFix } = await startPendingCapture();
    await advanceTime(LOCATION_TIMEOUT_MS);
    await deliverFix();
    expect(screen.getByText('No fix, try again or set on map')).toBeOnTheScreen();
    expect(screen.getByText('Not captured')).toBeOnTheScreen();
  });

  test('ignores a fix that arrives after Save & next', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save & next');
    await pressButton('Save without location');
    await seeded.deliverFix();
    expect(screen.getByText('Not captured')).toBeOnTheScreen();
    expect(await listLocations(seeded)).toEqual([null]);
  });

  test('ignores a fix that arrives after Set on map', async () => {
    const { deliverFix } = await startPendingCapture({ stumps: [{ location: OTHER_LOCATION }] });
    await openLocationPicker();
    await tapMap(MAP_CENTER);
    await pressButton('Use this position');
    await deliverFix();
    expect(screen.getByText('45.50000, 24.25000 · set on map')).toBeOnTheScreen();
  });

  test('saves with the fix when the user waits for it', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save');
    await pressButton('Wait for position');
    await seeded.deliverFix();
    expect(await listLocations(seeded)).toEqual([{ ...FIX, source: 'gps' }]);
  });

  test('ignores a fix that arrives after Save with previous location', async () => {
    const seeded = await openLocatedStump();
    const resolveFix = seeded.device.location.deferNextFix();
    await pressButton('Capture');
    await pressButton('Save');
    await pressButton('Save with previous location');
    resolveFix();
    await flushUpdates();
    expect(await listLocations(seeded)).toEqual([OTHER_LOCATION]);
  });

  test('saves with a fix that arrives before the user has chosen', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save');
    await seeded.deliverFix();
    expect(await listLocations(seeded)).toEqual([{ ...FIX, source: 'gps' }]);
  });

  test('shows the warning and does not save when the awaited fix is inaccurate', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save');
    await pressButton('Wait for position');
    await seeded.deliverFix({ ...FIX, accuracyM: 48 });
    expect(screen.getByText(/Accuracy is worse than 30 m/)).toBeOnTheScreen();
    expect(await listLocations(seeded)).toEqual([]);
  });

  test('does not save when the wait is cancelled', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save');
    await pressButton('Wait for position');
    await pressButton('Cancel');
    await seeded.deliverFix();
    expect(await listLocations(seeded)).toEqual([]);
  });

  test('does not save when the awaited fix times out', async () => {
    const seeded = await startPendingCapture();
    await pressButton('Save');
    await pressButton('Wait for position');
    await advanceTime(LOCATION_TIMEOUT_MS);
    expect(await listLocations(seeded)).toEqual([]);
    expect(screen.getByLabelText('D1')).toHaveDisplayValue('40');
  });
});

describe('Set on map', () => {
  test('stores source map and no accuracy', async () => {
    const seeded = await openLocatedStump();
    await openLocationPicker();
    await tapMap(MAP_CENTER);
    await pressButton('Use this position');
    await pressButton('Save');
    expect(await listLocations(seeded)).toEqual([
      {
        latitude: expect.closeTo(45.5, 6),
        longitude: expect.closeTo(24.25, 6),
        accuracyM: null,
        source: 'map',
      },
    ]);
  });

  test('zooms in on a tap at a coarse scale, and sets no pin', async () => {
    await openNewStumpForm();
    await openLocationPicker();
    expect(screen.getByText('10,000 km')).toBeOnTheScreen();
    await tapMap(MAP_CENTER);
    expect(screen.getByText('1,000 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this position' })).toBeDisabled();
  });

  test("opens on the user's position when there are no pins", async () => {
    const { device } = await openNewStumpForm();
    await openLocationPicker();
    await emitFix(device, FIX);
    await tapMap(MAP_CENTER);
    expect(screen.getByText('47.47213, 25.42086')).toBeOnTheScreen();
  });
});

test('removes the location of a saved stump', async () => {
  const seeded = await openLocatedStump();
  await pressButton('Remove location');
  await pressButton('Save');
  expect(await listLocations(seeded)).toEqual([null]);
});
