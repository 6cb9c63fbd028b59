import type { Flow, FlowContext } from './flow';

async function openStumpForm(
  { t, launch, pressControl }: FlowContext,
  inventoryName: RegExp,
  scenario = '',
) {
  await launch(`data=sample&${scenario}`);
  await pressControl(inventoryName);
  await pressControl(t('inventory.addStump'));
}

const visitStumpForm: Flow = async (context) => {
  const { t, page, getControl, pressControl, enterText, captureScreen, scrollToEnd } = context;
  await openStumpForm(context, /^Parcel 12A/);
  await captureScreen('stump-form-empty');
  await pressControl(t('location.capture'));
  await enterText('D1', '57');
  await enterText('D2', '61');
  await getControl(t('location.remove')).waitFor();
  await captureScreen('stump-form');
  await pressControl(t('calculation.title'));
  await captureScreen('breakdown');
  await scrollToEnd();
  await captureScreen('breakdown-end');
  await pressControl(t('common.done'));
  await pressControl(t('location.setOnMap'));
  await page.getByLabel(t('map.label')).click({ position: { x: 120, y: 160 } });
  await captureScreen('location-picker');
  await pressControl(t('map.picker.confirm'));
  await pressControl(t('photo.take'));
  await pressControl(t('photo.camera.shutter'));
  await pressControl(t('photo.camera.shutter'));
  await captureScreen('camera');
  await pressControl(t('common.done'));
  await scrollToEnd();
  await captureScreen('stump-form-end');
  await pressControl(t('common.close'));
  await captureScreen('discard-changes');
};

/** Continues from the draft that `visitStumpForm` leaves. */
const visitDraft: Flow = async ({ t, launch, pressControl, captureScreen }) => {
  await launch('data=sample');
  await captureScreen('home-draft');
  await pressControl(/^Parcel 12A/);
  await captureScreen('list-draft');
  await pressControl(t('stump.draft.resume'));
  await pressControl(t('stump.saveAndNext'));
  await captureScreen('stump-saved');
};

const visitFormMessages: Flow = async (context) => {
  const { t, pressControl, enterText, captureScreen, scrollToEnd } = context;
  await openStumpForm(context, /^Practice plot/, 'location=denied&camera=denied');
  await enterText('D1', '3');
  await enterText('D2', '50');
  await captureScreen('diameter-error');
  await enterText('D1', '20');
  await enterText(t('stump.number'), '1');
  await pressControl(t('stump.overBark'), 'checkbox');
  await pressControl(t('common.save'));
  await captureScreen('duplicate-number');
  await pressControl(t('calculation.title'));
  await captureScreen('breakdown-formula');
  await pressControl(t('common.done'));
  await pressControl(t('location.capture'));
  await pressControl(t('photo.take'));
  await scrollToEnd();
  await captureScreen('permissions-denied');
};

const visitDeviceFailures: Flow = async (context) => {
  const { t, pressControl, enterText, captureScreen } = context;
  await openStumpForm(context, /^u\.a\. 47B/, 'location=timeout&storage=full');
  await enterText('D1', '40');
  await enterText('D2', '44');
  await pressControl(t('location.capture'));
  await pressControl(t('common.save'));
  await captureScreen('capture-pending');
  await pressControl(t('common.cancel'));
  await pressControl(t('photo.take'));
  await pressControl(t('photo.camera.shutter'));
  await captureScreen('camera-storage-full');
};

export const STUMP_FLOWS = [visitStumpForm, visitDraft, visitFormMessages, visitDeviceFailures];
