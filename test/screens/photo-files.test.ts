import { screen } from '@testing-library/react-native';

import { createPhotoPaths } from '@/lib/model/photo';
import { createDeviceWithInventory } from '@/test/builders';
import { openInventory, relaunchApp, renderApp } from '@/test/render-app';
import { pressButton, pressTab, takePhotos } from '@/test/user-actions';

const ONE_STUMP_WITH_PHOTO = { stumps: [{}], photosPerStump: 1 };

const DELETIONS = [
  {
    button: 'Delete photo',
    async openScreen() {
      await pressTab('Gallery');
      await pressButton('Stump 1, photo 1');
    },
  },
  { button: 'Delete stump', openScreen: () => pressButton(/40 \/ 44/) },
  { button: 'Delete inventory', openScreen: () => pressButton('Edit') },
];

function listReferencedPaths(device) {
  return device.database.selectRows('select file_path, thumbnail_path from photos').flat();
}

async function deleteFirstFormPhoto() {
  await pressButton(/40 \/ 44/);
  await pressButton('Photo 1');
  await pressButton('Delete photo');
  await pressButton('Delete');
}

describe.each(DELETIONS)('$button', ({ button, openScreen }) => {
  async function confirmDeletion() {
    await openScreen();
    await pressButton(button);
    await pressButton('Delete');
  }

  test('removes the rows and the files', async () => {
    const { device } = await openInventory(ONE_STUMP_WITH_PHOTO);
    await confirmDeletion();
    expect(listReferencedPaths(device)).toEqual([]);
    expect(device.photoStorage.listPaths()).toEqual([]);
  });

  test.each([/^delete/, /^COMMIT/])(
    'keeps the rows and the files when %s fails',
    async (pattern) => {
      const { device } = await openInventory(ONE_STUMP_WITH_PHOTO);
      const savedPaths = listReferencedPaths(device);
      device.database.shouldFailWrite = (statement) => pattern.test(statement);
      await confirmDeletion();
      expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
      expect(listReferencedPaths(device)).toEqual(savedPaths);
      expect(device.photoStorage.listPaths()).toEqual(savedPaths);
    },
  );

  test('leaves a file that cannot be deleted to the next launch', async () => {
    const { device } = await openInventory(ONE_STUMP_WITH_PHOTO);
    device.photoStorage.deleteFile.mockRejectedValueOnce(new Error('I/O error'));
    await confirmDeletion();
    expect(device.photoStorage.listPaths()).toHaveLength(1);
    await relaunchApp(device);
    expect(device.photoStorage.listPaths()).toEqual([]);
  });
});

describe('saving a stump whose photo was replaced', () => {
  test.each([
    'insert into "stumps"',
    'delete from "stump_drafts"',
    'insert into "photos"',
    'delete from "photos"',
    'COMMIT',
  ])('loses no photo when %s fails once', async (failingStatement) => {
    const { device } = await openInventory(ONE_STUMP_WITH_PHOTO);
    const oldPaths = listReferencedPaths(device);
    await deleteFirstFormPhoto();
    await takePhotos(1);
    const newPaths = device.photoStorage.listPaths().slice(oldPaths.length);

    device.database.shouldFailWrite = (statement) => statement.startsWith(failingStatement);
    await pressButton('Save');
    expect(listReferencedPaths(device)).toEqual(oldPaths);
    expect(device.photoStorage.listPaths()).toEqual([...oldPaths, ...newPaths]);

    device.database.shouldFailWrite = () => false;
    await pressButton('Save');
    expect(listReferencedPaths(device)).toEqual(newPaths);
    expect(device.photoStorage.listPaths()).toEqual(newPaths);
  });
});

test('discarding a form restores a photo that was deleted in it', async () => {
  const { device } = await openInventory(ONE_STUMP_WITH_PHOTO);
  await deleteFirstFormPhoto();
  await pressButton('Close');
  await pressButton('Discard');
  expect(listReferencedPaths(device)).toHaveLength(2);
  expect(device.photoStorage.listPaths()).toEqual(listReferencedPaths(device));
});

describe('a launch', () => {
  async function createDeviceWithOrphan() {
    const { device } = await createDeviceWithInventory(ONE_STUMP_WITH_PHOTO);
    await device.photoStorage.savePhoto('file:///cache/picture.jpg', createPhotoPaths('orphan'));
    return device;
  }

  test('deletes only unreferenced files', async () => {
    const device = await createDeviceWithOrphan();
    await renderApp(device);
    expect(device.photoStorage.listPaths()).toEqual(listReferencedPaths(device));
  });

  test('deletes no file when the database fails to open', async () => {
    const device = await createDeviceWithOrphan();
    device.services.openSqlConnection.mockRejectedValue(new Error('unable to open database file'));
    await renderApp(device);
    expect(device.photoStorage.deleteFile).not.toHaveBeenCalled();
  });
});
