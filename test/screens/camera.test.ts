import { screen } from '@testing-library/react-native';

import { StorageFullError } from '@/lib/services/storage-full-error';
import { FIX } from '@/test/fakes/location';
import { openInventory, openNewStumpForm } from '@/test/render-app';
import {
  advanceTime,
  doubleTapButton,
  enterDiameters,
  flushUpdates,
  pressButton,
  takePhotos,
} from '@/test/user-actions';

/** Presses the shutter and Done. The picture is processed when the returned function is called. */
async function takeSlowPhoto(device) {
  let resolvePicture;
  device.camera.takePicture.mockReturnValueOnce(
    new Promise((resolve) => (resolvePicture = resolve)),
  );
  await takePhotos(1);
  return async () => {
    resolvePicture('file:///cache/late.jpg');
    await flushUpdates();
  };
}

test('stores a photo with a relative path, its time and the recent position', async () => {
  const { device, inventory } = await openNewStumpForm();
  device.location.findRecentFix.mockResolvedValue(FIX);
  await enterDiameters('40', '44');
  await takePhotos(1);
  await pressButton('Save');

  expect(await device.photoRepo.listInventoryPhotos(inventory.id)).toMatchObject([
    {
      filePath: expect.stringMatching(/^photos\/[\w-]+\.jpg$/),
      takenAt: expect.closeTo(Date.now(), -4),
      latitude: FIX.latitude,
      longitude: FIX.longitude,
    },
  ]);
});

test('a double tap on the shutter takes one photo', async () => {
  await openNewStumpForm();
  await pressButton('Take photo');
  await doubleTapButton('Shutter');
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('disables the shutter at 10 photos and states the limit', async () => {
  await openInventory({ stumps: [{}], photosPerStump: 9 });
  await pressButton(/40 \/ 44/);
  await pressButton('Take photo');
  await pressButton('Shutter');
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  expect(screen.getByText(/at most 10 photos/)).toBeOnTheScreen();
});

test('a denied permission shows the message and the settings link in the form', async () => {
  const { device } = await openNewStumpForm();
  device.camera.requestPermission.mockResolvedValue(false);
  await pressButton('Take photo');
  expect(screen.getByText('Camera access off. Open settings to allow it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('D1')).toBeOnTheScreen();
});

test('a full disk shows its message and keeps the typed values', async () => {
  const { device } = await openNewStumpForm();
  device.photoStorage.savePhoto.mockRejectedValue(new StorageFullError(0));
  await enterDiameters('40', '44');
  await pressButton('Take photo');
  await pressButton('Shutter');
  expect(screen.getByText('Not enough space to save photo')).toBeOnTheScreen();
  await pressButton('Done');
  expect(screen.getByText('Photos · 0 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('D2')).toHaveDisplayValue('44');
});

test('Done waits for the photo that is being processed', async () => {
  const { device } = await openNewStumpForm();
  const finishProcessing = await takeSlowPhoto(device);
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  await finishProcessing();
  expect(screen.getByText('Photos · 1 of 10')).toBeOnTheScreen();
});

test('a photo that finishes after its timeout does not reach the next stump', async () => {
  const { device } = await openNewStumpForm();
  await enterDiameters('40', '44');
  const finishProcessing = await takeSlowPhoto(device);
  await advanceTime(30_000);
  await pressButton('Done');
  await pressButton('Save & next');

  await finishProcessing();

  expect(screen.getByLabelText('Stump number')).toHaveDisplayValue('2');
  expect(screen.getByText('Photos · 0 of 10')).toBeOnTheScreen();
});
