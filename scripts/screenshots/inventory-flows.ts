import type { Flow } from './flow';

const visitEmptyStates: Flow = async ({ t, launch, pressControl, enterText, captureScreen }) => {
  await launch('database=failed');
  await captureScreen('database-error');
  await launch('table=production');
  await captureScreen('home-empty');
  await pressControl(t('inventory.create'));
  await pressControl(t('common.save'));
  await captureScreen('inventory-form-errors');
  await enterText(t('inventory.form.name'), 'Parcel 9');
  await enterText(t('inventory.form.price'), '164');
  await pressControl(/T\.VI/);
  await captureScreen('functional-types');
  await pressControl(/T\.IV/, 'radio');
  await pressControl(t('common.save'));
  await captureScreen('list-empty');
  await pressControl(t('inventory.tabs.map'), 'tab');
  await captureScreen('map-empty');
  await pressControl(t('inventory.tabs.gallery'), 'tab');
  await captureScreen('gallery-empty');
  await pressControl(t('exporting.title'));
  await captureScreen('export-empty');
};

const visitInventory: Flow = async ({
  t,
  page,
  launch,
  getControl,
  pressControl,
  enterText,
  captureScreen,
}) => {
  await launch('data=sample');
  await captureScreen('home');
  await getControl(/^u\.a\. 47B/).hover();
  await page.mouse.down();
  await page.mouse.move(10, 340, { steps: 12 });
  await page.mouse.up();
  await captureScreen('home-swiped');
  await pressControl(t('inventory.deletion.swipeAction', { name: 'u.a. 47B' }));
  await captureScreen('inventory-deletion');
  await pressControl(t('common.cancel'));
  await pressControl(/^Parcel 12A/);
  await captureScreen('list');
  await page.getByText(t('calculation.legalDamage.title')).click();
  await captureScreen('species-totals');
  await pressControl(t('common.close'));
  await pressControl(t('exporting.title'));
  await captureScreen('export');
  await pressControl(t('common.close'));
  await pressControl(t('common.edit'));
  await enterText(t('inventory.form.price'), '180');
  await captureScreen('inventory-form');
  await pressControl(t('common.save'));
  await captureScreen('recalculation');
};

const visitMap: Flow = async ({ t, page, launch, pressControl, captureScreen }) => {
  await launch('data=sample');
  await pressControl(/^Practice plot/);
  await pressControl(t('inventory.tabs.map'), 'tab');
  await pressControl(new RegExp(`^${t('common.stumpTitle', { number: '' })}`));
  await captureScreen('map');
  await pressControl(t('map.notLocated', { total: 1 }));
  await captureScreen('not-located');
  await pressControl(t('common.close'));
  await page.context().setOffline(true);
  for (let step = 0; step < 12; step += 1) await pressControl(t('map.zoomOut'));
  await captureScreen('map-offline');
  await page.context().setOffline(false);
  await launch('data=sample&map=failed');
  await pressControl(/^u\.a\. 47B/);
  await pressControl(t('inventory.tabs.map'), 'tab');
  await captureScreen('map-failed');
};

const visitGallery: Flow = async ({ t, launch, pressControl, captureScreen }) => {
  await launch('data=sample');
  await pressControl(/^Parcel 12A/);
  await pressControl(t('inventory.tabs.gallery'), 'tab');
  await captureScreen('gallery');
  await pressControl(/Cut face/);
  await captureScreen('photo');
  await pressControl(t('photo.caption'));
  await captureScreen('photo-caption');
};

const visitLimits: Flow = async ({ t, page, launch, pressControl, captureScreen, scrollToEnd }) => {
  await launch('data=limits');
  await captureScreen('limits-home');
  await pressControl(/^Ocolul/);
  await captureScreen('limits-list');
  await page.getByText(t('calculation.legalDamage.title')).click();
  await captureScreen('limits-species-totals');
  await pressControl(t('common.close'));
  await pressControl(/^999970/);
  await captureScreen('limits-stump-form');
  await pressControl(t('calculation.title'));
  await scrollToEnd();
  await captureScreen('limits-breakdown');
  await pressControl(t('common.done'));
  await pressControl(t('common.close'));
  await pressControl(t('inventory.tabs.map'), 'tab');
  await captureScreen('limits-map');
  await pressControl(t('inventory.tabs.gallery'), 'tab');
  await pressControl(/ 1 · Ocolul/);
  await captureScreen('limits-photo');
};

export const INVENTORY_FLOWS = [
  visitEmptyStates,
  visitInventory,
  visitMap,
  visitGallery,
  visitLimits,
];
