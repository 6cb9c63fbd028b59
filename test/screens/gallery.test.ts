import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { openInventory } from '@/test/render-app';
import { pressButton, pressTab, saveCaption } from '@/test/user-actions';

async function openGallery(options = { stumps: [{}], photosPerStump: 1 }) {
  const seeded = await openInventory(options);
  await pressTab('Gallery');
  return seeded;
}

async function captionFirstPhoto(caption) {
  await pressButton('Stump 1, photo 1');
  await saveCaption(caption);
}

/** Simulates a large inventory, whose photos take a long time to read. */
function suspendReads({ connection }) {
  const { executeStatement } = connection;
  connection.executeStatement = (statement, parameters) =>
    statement.startsWith('select')
      ? new Promise(() => {})
      : executeStatement(statement, parameters);
}

test('shows an empty state without photos', async () => {
  await openGallery({ stumps: [{}] });
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('has one header per stump', async () => {
  await openGallery({ stumps: [{}, {}], photosPerStump: 4 });
  expect(screen.getAllByRole('heading', { name: /^Stump \d$/ })).toHaveLength(2);
});

test('the list and the grid load thumbnails only', async () => {
  await openGallery();
  const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  expect(uris).toEqual(Array(2).fill(expect.stringMatching(/-thumbnail\.jpg$/)));
});

test('shows a placeholder for a missing file', async () => {
  await openGallery();
  fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');
  expect(screen.getByLabelText('Photo file is missing')).toBeOnTheScreen();
});

test('stores an edited caption', async () => {
  const { device } = await openGallery();
  await captionFirstPhoto(' Cut face ');
  expect(screen.getByText('Cut face')).toBeOnTheScreen();
  expect(device.database.selectRows('select caption from photos')).toEqual([['Cut face']]);
});

test('shows an edited caption before the photos are read again', async () => {
  const { device } = await openGallery();
  suspendReads(device.database);
  await captionFirstPhoto('Cut face');
  expect(screen.getByText('Cut face')).toBeOnTheScreen();
});

test('removes a deleted photo before the photos are read again', async () => {
  const { device } = await openGallery({ stumps: [{}], photosPerStump: 2 });
  suspendReads(device.database);
  await pressButton('Stump 1, photo 1');
  await pressButton('Delete photo');
  await pressButton('Delete');
  expect(screen.getByText(/^1 of 1/)).toBeOnTheScreen();
});

test('rejects a caption of 201 characters', async () => {
  await openGallery();
  await captionFirstPhoto('x'.repeat(201));
  expect(screen.getByText('Use at most 200 characters; this has 201')).toBeOnTheScreen();
});

test('Go to stump opens the stump of the current photo', async () => {
  await openGallery({ stumps: [{}, {}], photosPerStump: 1 });
  await pressButton('Stump 1, photo 1');
  await pressButton('Next photo');
  await pressButton('Go to stump');
  expect(screen.getByLabelText('Stump number')).toHaveDisplayValue('2');
});

test('deleting the last photo closes the viewer', async () => {
  await openGallery();
  await pressButton('Stump 1, photo 1');
  await pressButton('Delete photo');
  await pressButton('Delete');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});
