import type { BaseMap } from './base-map';

/** Evaluates the bundled JSON on the first call, which keeps its cost out of the app's launch. */
export function loadBundledBaseMap(): BaseMap {
  return require('@/assets/base-map.json') as BaseMap;
}
