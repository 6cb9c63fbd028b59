import type { Flow } from './flow';

export const visitSettings: Flow = async ({
  t,
  launch,
  pressControl,
  captureScreen,
  scrollToEnd,
}) => {
  await launch();
  await pressControl(t('settings.title'));
  await captureScreen('settings');
  await scrollToEnd();
  await captureScreen('settings-end');
  for (const setting of ['defaultPrice', 'diameterLimits', 'inspectorName'] as const) {
    await pressControl(new RegExp(`^${t(`settings.${setting}`)}`));
    await captureScreen(`settings-${setting}`);
    await pressControl(t('common.close'));
  }
  await pressControl(/stand-in-1/);
  await pressControl(t('coefficients.checkForUpdate'));
  await captureScreen('tables');
  await pressControl(/ro-331-2024/);
  await captureScreen('table');
  await scrollToEnd();
  await captureScreen('table-end');
  await pressControl(t('coefficients.tryTable'));
  await captureScreen('table-practice');
};
