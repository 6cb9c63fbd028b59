/** Generates the offline base map from Natural Earth (public domain) and GeoNames (CC BY 4.0). */
import { writeFileSync } from 'node:fs';

import type { BaseMap } from '@/lib/geo/base-map';

import { buildNameLayers } from './base-map/names';
import { buildRomaniaLayers, buildWorldLayers } from './base-map/shapes';
import { installSourcePackages } from './base-map/source-packages';

const OUTPUT_PATH = 'assets/base-map.json';

installSourcePackages();
const baseMap: BaseMap = { ...buildWorldLayers(), ...buildRomaniaLayers(), ...buildNameLayers() };
const json = JSON.stringify(baseMap);
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${Buffer.byteLength(json)} bytes to ${OUTPUT_PATH}`);
