import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';
import { openInventory } from '@/test/render-app';
import { advanceTime, pressButton } from '@/test/user-actions';

const FIRST_TAP = { pageX: 200, pageY: 400 };

/** Taps Delete inventory and then its confirmation. Resolves with the number of inventories left. */
async function deleteWithTwoTaps({ delayMs = 150, secondTap = FIRST_TAP }) {
  const { device } = await openInventory();
  await pressButton('Edit');
  await pressButton('Delete inventory', FIRST_TAP);
  await advanceTime(delayMs);
  await pressButton('Delete', secondTap);
  return (await device.inventoryRepo.listInventories()).length;
}

test('a double tap does not confirm the dialog that its first tap opened', async () => {
  expect(await deleteWithTwoTaps({})).toBe(1);
});

test('a later tap at the same point confirms the dialog', async () => {
  expect(await deleteWithTwoTaps({ delayMs: DOUBLE_TAP_INTERVAL_MS })).toBe(0);
});

test('a quick tap at another point confirms the dialog', async () => {
  expect(await deleteWithTwoTaps({ secondTap: { pageX: 200, pageY: 300 } })).toBe(0);
});
