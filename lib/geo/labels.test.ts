import { loadBundledBaseMap } from './bundled-base-map';
import { listVisibleLabels } from './labels';
import { createProjection } from './viewport';

function listVisibleNames(latitude, longitude, zoom) {
  const projection = createProjection(
    { center: { latitude, longitude }, zoom },
    { width: 390, height: 500 },
  );
  return listVisibleLabels(loadBundledBaseMap(), projection).map(({ name }) => name);
}

test('prefers the largest county seats at country scale', () => {
  expect(listVisibleNames(46, 25, 5.5)).toEqual(
    expect.arrayContaining(['București', 'Cluj-Napoca', 'Iași', 'Timișoara']),
  );
});

test('prefers towns to villages within a county', () => {
  expect(listVisibleNames(47.5, 25.6, 9.6)).toEqual(
    expect.arrayContaining(['Câmpulung Moldovenesc', 'Gura Humorului', 'Vatra Dornei']),
  );
});
