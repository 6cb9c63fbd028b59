import { screen } from '@testing-library/react-native';

import { StorageFullError } from '@/lib/services/storage-full-error';
import { FIX } from '@/test/fakes/location';
import { openInventory, relaunchApp } from '@/test/render-app';
import {
  doubleTapButton,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
} from '@/test/user-actions';

async function openExportSheet(options = {}) {
  const seeded = await openInventory({
    stumps: [{ location: { ...FIX, source: 'gps' } }],
    ...options,
  });
  await pressButton('Export');
  return seeded;
}

/** Starts a report of three batches that waits in the second until `resumeExport` is called. */
async function startSlowExport() {
  const { device } = await openExportSheet({ stumps: [{}, {}, {}], photosPerStump: 10 });
  let resumeExport;
  device.photoStorage.readPrintCopy.mockReturnValueOnce(
    new Promise((resolve) => (resumeExport = resolve)),
  );
  await pressButton('Export PDF');
  return { device, resumeExport };
}

test('blocks an export with zero stumps', async () => {
  await openExportSheet({ stumps: [] });
  expect(screen.getByText('Add at least one stump')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('remembers the choices after a relaunch', async () => {
  const { device } = await openExportSheet();
  await pressControl('radio', 'CSV');
  await pressControl('checkbox', 'Include coordinates');
  await relaunchApp(device);
  await pressButton(/^Parcel 12A/);
  await pressButton('Export');
  expect(screen.getByRole('radio', { name: 'CSV' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Include coordinates' })).not.toBeChecked();
});

test.each(['PDF', 'CSV'])('a %s without coordinates contains none', async (format) => {
  const { device } = await openExportSheet({ photosPerStump: 1 });
  await pressControl('radio', format);
  await pressControl('checkbox', 'Include coordinates');
  await pressButton(`Export ${format}`);
  expect(device.exporter.sharedFiles[0].text).not.toMatch(/47\.472|25\.420|WGS/);
});

test('a PDF without photos has no appendix', async () => {
  const { device } = await openExportSheet({ photosPerStump: 2 });
  await pressControl('checkbox', 'Include photos (2)');
  await pressButton('Export PDF');
  expect(device.exporter.sharedFiles[0].text).not.toContain('Photo appendix');
});

test('prints the inspector name that is entered in the sheet', async () => {
  const { device } = await openExportSheet();
  await enterText('Inspector name', 'Inspector 17');
  await pressButton('Export PDF');
  expect(device.exporter.sharedFiles[0].text).toContain('Inspector 17');
});

test('has no inspector field when Settings has a name', async () => {
  const { device } = await openInventory({ stumps: [{}] });
  await device.settingsRepo.updateSettings({ inspectorName: 'Inspector 17' });
  await pressButton('Export');
  expect(screen.queryByLabelText('Inspector name')).toBeNull();
});

test('above 600 photos it offers only the report without them', async () => {
  const { device } = await openExportSheet({ stumps: Array(61).fill({}), photosPerStump: 10 });
  expect(
    screen.getByText('A report holds at most 600 photos. This inventory has 610.'),
  ).toBeOnTheScreen();
  await pressButton('Export without photos');
  expect(device.exporter.sharedFiles[0].text).not.toContain('<img');
});

test('exports exactly 600 photos', async () => {
  const { device } = await openExportSheet({ stumps: Array(60).fill({}), photosPerStump: 10 });
  await pressButton('Export PDF');
  expect(device.exporter.sharedFiles[0].text.match(/<img/g)).toHaveLength(600);
});

test.each([
  [new StorageFullError(0), /^Not enough space to export/],
  [new Error('Print failed'), /^Could not export/],
])('reports %s', async (error, expectedMessage) => {
  const { device } = await openExportSheet();
  device.exporter.sharePdf.mockRejectedValue(error);
  await pressButton('Export PDF');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a double tap exports once', async () => {
  const { device } = await openExportSheet();
  await doubleTapButton('Export PDF');
  expect(device.exporter.sharedFiles).toHaveLength(1);
});

test('shows the progress of a long export', async () => {
  await startSlowExport();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

test('Close cancels a running export', async () => {
  const { device, resumeExport } = await startSlowExport();
  await pressButton('Close');
  resumeExport(null);
  await flushUpdates();
  expect(device.exporter.sharedFiles).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});
