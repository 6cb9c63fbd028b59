import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { sumDecimals } from '@/lib/calculation/decimal';
import { bundledTable } from '@/lib/coefficients/bundled-table';
import { localizers } from '@/lib/i18n/localizer';
import { createDeviceWithInventory } from '@/test/builders';
import { relaunchApp, renderApp } from '@/test/render-app';
import { enterDiameters, enterText, pressButton, pressControl } from '@/test/user-actions';

const FIELD_DAY_TIMEOUT_MS = 600_000;
const ROMANIAN = { deviceLanguage: 'ro' };
const { formatAmount, formatVolume } = localizers.ro;

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function startFieldDay() {
  const { device } = await createDeviceWithInventory({
    table: bundledTable,
    pricePerM3: '164',
    functionalType: 'T4',
  });
  device.network.isConnected = false;
  await renderApp(device, ROMANIAN);
  await pressButtons(/^Parcel 12A/, 'Adaugă cioată');
  return device;
}

/** Records stumps of varied sizes with a location each, and a photo for every tenth. */
async function recordStumps(firstNumber, lastNumber) {
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    const diameterCm = 10 + ((number * 37) % 80);
    await enterDiameters(`${diameterCm}`, `${diameterCm + 2},5`);
    await pressButton('Preia poziția');
    if (number % 10 === 0) await pressButtons('Fotografiază', 'Declanșator', 'Gata');
    await pressButton('Salvează și continuă');
  }
}

function readTotals() {
  return screen
    .getAllByLabelText(/^(Cioate|Volum|Valoare): /)
    .map((figure) => figure.props['aria-label']);
}

test(
  'home, detail, CSV and PDF agree after 150 stumps, corrections and a relaunch',
  async () => {
    const device = await startFieldDay();
    await recordStumps(1, 75);
    await relaunchApp(device, ROMANIAN);
    await pressButtons(/^Parcel 12A/, /47 \/ 49,5/);
    await enterText('D1', '58');
    await pressButtons('Salvează', /84 \/ 86,5/, 'Șterge cioata', 'Șterge', 'Adaugă cioată');
    await recordStumps(76, 150);
    await pressButtons('Închide', 'Editează');
    await enterText('Preț pe m³', '171,35');
    await pressButtons('Salvează', 'Recalculează', 'Exportă', 'Exportă PDF', 'Exportă');
    await pressControl('radio', 'CSV');
    await pressButton('Exportă CSV');
    const detailTotals = readTotals();
    await pressButton('Înapoi');

    const [pdf, csv] = device.exporter.sharedFiles;
    const rows = parse(csv.text, { bom: true, columns: true });
    const totalRow = rows.pop();
    const volume = formatVolume(sumDecimals(rows.map((row) => row.volume)), 3);
    const value = formatAmount(sumDecimals(rows.map((row) => row.value)));
    expect([formatVolume(totalRow.volume, 3), formatAmount(totalRow.value)]).toEqual([
      volume,
      value,
    ]);
    expect(detailTotals).toEqual(['Cioate: 149', `Volum: ${volume} m³`, `Valoare: ${value} RON`]);
    expect(readTotals()).toEqual(detailTotals);
    expect(pdf.text).toContain(`Total</td><td>149</td><td>${volume}</td><td>${value}</td>`);
  },
  FIELD_DAY_TIMEOUT_MS,
);

test('Save & next keeps one location subscription', async () => {
  const device = await startFieldDay();
  await recordStumps(1, 12);
  expect(device.location.listeners.size).toBe(1);
});
