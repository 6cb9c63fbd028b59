import { screen } from '@testing-library/react-native';

import { FIX } from '@/test/fakes/location';
import { getPinX, MAP_CENTER, openMapTab, performMapGesture } from '@/test/map-actions';
import { openInventory } from '@/test/render-app';
import { pressButton, pressTab } from '@/test/user-actions';

const location = { ...FIX, source: 'gps' };
const ONE_METER_IN_DEGREES = 1 / 111_200;

function buildStumpToTheNorth(distanceM) {
  return {
    location: { ...location, latitude: location.latitude + distanceM * ONE_METER_IN_DEGREES },
  };
}

async function openMap(stumps) {
  const seeded = await openInventory({ stumps });
  await openMapTab();
  return seeded;
}

function panMap(translationX) {
  return performMapGesture('pan', [{ translationX: 0 }, { translationX: 0 }, { translationX }]);
}

test('shows an empty state without pins', async () => {
  await openInventory({ stumps: [{}] });
  await pressTab('Map');
  expect(screen.getByText('Nothing on the map yet')).toBeOnTheScreen();
});

test("a pin opens a card with the stump's figures", async () => {
  await openMap([{ location }]);
  await pressButton('Stump 1');
  expect(screen.getByRole('button', { name: /40 \/ 44 cm · ±4 m/ })).toHaveTextContent(
    /0\.254.*76\.20 RON/,
  );
});

test('the card opens the stump form', async () => {
  await openMap([{ location }]);
  await pressButton('Stump 1');
  await pressButton(/40 \/ 44 cm/);
  expect(screen.getByText('Edit stump')).toBeOnTheScreen();
});

test('a cluster of stumps a metre apart expands into their pins', async () => {
  await openMap([0, 1, 500].map(buildStumpToTheNorth));
  await pressButton('Group of 2 stumps');
  expect(screen.getAllByRole('button', { name: /^Stump [12]$/ })).toHaveLength(2);
});

test('each of five stumps at one coordinate can be opened', async () => {
  const diameters = ['31', '32', '33', '34', '35'];
  await openMap(diameters.map((d1Cm) => ({ d1Cm, location })));
  for (const d1Cm of diameters) {
    await pressButton('Group of 5 stumps');
    await pressButton(new RegExp(`${d1Cm} / 44`));
    expect(screen.getByLabelText('D1')).toHaveDisplayValue(d1Cm);
    await pressButton('Close');
  }
});

test('a stump under Not located opens its form', async () => {
  await openMap([{ location }, { d1Cm: '33' }]);
  await pressButton('Not located (1)');
  await pressButton(/33 \/ 44/);
  expect(screen.getByLabelText('Stump number')).toHaveDisplayValue('2');
});

test('a pan moves the pins by its translation', async () => {
  await openMap([{ location }]);
  await panMap(60);
  expect(getPinX(1)).toBeCloseTo(MAP_CENTER.x + 60);
});

test('a pinch scales the map about its focal point', async () => {
  await openMap([{ location }]);
  const focalPoint = { focalX: MAP_CENTER.x - 50, focalY: MAP_CENTER.y };
  await performMapGesture(
    'pinch',
    [1, 1, 2].map((scale) => ({ ...focalPoint, scale })),
  );
  expect(getPinX(1)).toBeCloseTo(MAP_CENTER.x + 50);
});

test('Show all stumps fits the viewport to a pin that is out of view', async () => {
  await openMap([{ location }]);
  await panMap(2000);
  await pressButton('Show all stumps');
  expect(getPinX(1)).toBeCloseTo(MAP_CENTER.x);
});

test('Go to my position centres the map on a new fix', async () => {
  await openMap([{ location: { ...location, latitude: -41.3, longitude: 174.8 } }]);
  await pressButton('Go to my position');
  expect(screen.getByText(/SW of Pojorâta/)).toBeOnTheScreen();
});

test('keeps the pins and shows the banner when the base map fails to load', async () => {
  const { device } = await openInventory({ stumps: [{ location }] });
  device.services.loadBaseMap.mockRejectedValue(new Error('Corrupt asset'));
  await openMapTab();
  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.queryByText(/built-in outline/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Stump 1' })).toBeOnTheScreen();
});

test('does not load the base map before a map opens', async () => {
  const { device } = await openInventory({ stumps: [{ location }] });
  expect(device.services.loadBaseMap).not.toHaveBeenCalled();
});

test('unsubscribes from fixes when another tab opens', async () => {
  const { device } = await openMap([{ location }]);
  expect(device.location.listeners.size).toBe(1);
  await pressTab('List');
  expect(device.location.listeners.size).toBe(0);
});
