import { loadBundledBaseMap } from './bundled-base-map';

const json = JSON.stringify(loadBundledBaseMap());

test('is at most 1 MB', () => {
  expect(new TextEncoder().encode(json).length).toBeLessThanOrEqual(1_000_000);
});

test('has no s or t with a cedilla', () => {
  expect(json.match(/[şţŞŢ]/g)).toBeNull();
});
