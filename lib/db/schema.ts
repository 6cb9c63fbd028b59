import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STUMP_NUMBER,
  MAX_VOLUME_DECIMAL_PLACES,
} from '@/constants/limits';
import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { StumpFormValues } from '@/lib/forms/stump-form';

import { amountColumn, volumeColumn } from './scaled-decimal';

/** A CHECK constraint cannot have bound parameters, so limits are written into `condition`. */
function defineCheck(name: string, condition: string) {
  return check(name, sql.raw(condition));
}

/** Milliseconds since the Unix epoch. */
const timestamps = {
  createdAt: integer('created_at')
    .notNull()
    .$defaultFn(() => Date.now()),
  updatedAt: integer('updated_at')
    .notNull()
    .$onUpdateFn(() => Date.now()),
};

export const coefficientTables = sqliteTable('coefficient_tables', {
  version: text('version').primaryKey(),
  effectiveFrom: text('effective_from').notNull(),
  content: text('content', { mode: 'json' }).$type<CoefficientTable>().notNull(),
});

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey().default(1),
    defaultPricePerM3: amountColumn('default_price_per_m3'),
    currency: text('currency').notNull(),
    defaultFunctionalType: text('default_functional_type'),
    rounding: integer('rounding').notNull(),
    minDiameterCm: text('min_diameter_cm').notNull(),
    maxDiameterCm: text('max_diameter_cm').notNull(),
    maxDiameterRatio: text('max_diameter_ratio').notNull(),
    inspectorName: text('inspector_name'),
    activeTableVersion: text('active_table_version')
      .notNull()
      .references(() => coefficientTables.version),
  },
  () => [
    defineCheck('settings_single_row', 'id = 1'),
    defineCheck('settings_rounding', `rounding between 0 and ${MAX_VOLUME_DECIMAL_PLACES}`),
  ],
);

export const inventories = sqliteTable(
  'inventories',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    locationLabel: text('location_label'),
    parcelCode: text('parcel_code'),
    date: text('date').notNull(),
    notes: text('notes'),
    pricePerM3: amountColumn('price_per_m3').notNull(),
    currency: text('currency').notNull(),
    functionalType: text('functional_type').notNull(),
    volumeDecimalPlaces: integer('volume_decimal_places').notNull(),
    coefficientTableVersion: text('coefficient_table_version')
      .notNull()
      .references(() => coefficientTables.version),
    ...timestamps,
  },
  () => [
    defineCheck('inventories_name', `length(name) between 1 and ${MAX_NAME_LENGTH}`),
    defineCheck('inventories_notes', `length(notes) <= ${MAX_NOTES_LENGTH}`),
    defineCheck('inventories_price', 'price_per_m3 >= 0'),
    defineCheck('inventories_currency', "currency glob '[A-Z][A-Z][A-Z]'"),
    defineCheck(
      'inventories_rounding',
      `volume_decimal_places between 0 and ${MAX_VOLUME_DECIMAL_PLACES}`,
    ),
  ],
);

export const stumps = sqliteTable(
  'stumps',
  {
    id: text('id').primaryKey(),
    inventoryId: text('inventory_id')
      .notNull()
      .references(() => inventories.id, { onDelete: 'cascade' }),
    number: integer('number').notNull(),
    speciesGroup: text('species_group').notNull(),
    d1Cm: text('d1_cm').notNull(),
    d2Cm: text('d2_cm').notNull(),
    overBark: integer('over_bark', { mode: 'boolean' }).notNull(),
    qualityClass: text('quality_class'),
    avgDiameterCm: text('avg_diameter_cm').notNull(),
    volumeM3: volumeColumn('volume_m3').notNull(),
    valueAmount: amountColumn('value_amount').notNull(),
    treeDamageAmount: amountColumn('tree_damage_amount'),
    lostFunctionsAmount: amountColumn('lost_functions_amount'),
    legalDamageAmount: amountColumn('legal_damage_amount'),
    latitude: real('latitude'),
    longitude: real('longitude'),
    accuracyM: real('accuracy_m'),
    locationSource: text('location_source', { enum: ['gps', 'map', 'none'] }).notNull(),
    notes: text('notes'),
    ...timestamps,
  },
  (table) => [
    uniqueIndex('stumps_inventory_number').on(table.inventoryId, table.number),
    // Covers the totals queries, so they read no table rows.
    index('stumps_totals').on(
      table.inventoryId,
      table.speciesGroup,
      table.volumeM3,
      table.valueAmount,
      table.treeDamageAmount,
      table.lostFunctionsAmount,
      table.legalDamageAmount,
    ),
    defineCheck('stumps_number', `number between 1 and ${MAX_STUMP_NUMBER}`),
    defineCheck('stumps_figures', 'volume_m3 >= 0 and value_amount >= 0'),
    defineCheck(
      'stumps_legal_damage',
      'legal_damage_amount is tree_damage_amount + lost_functions_amount',
    ),
    defineCheck('stumps_location_source', "location_source in ('gps', 'map', 'none')"),
    defineCheck(
      'stumps_location',
      "(location_source = 'none') = (latitude is null or longitude is null)",
    ),
    defineCheck('stumps_coordinates', 'abs(latitude) <= 90 and abs(longitude) <= 180'),
    defineCheck('stumps_notes', `length(notes) <= ${MAX_NOTES_LENGTH}`),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    stumpId: text('stump_id')
      .notNull()
      .references(() => stumps.id, { onDelete: 'cascade' }),
    filePath: text('file_path').notNull(),
    thumbnailPath: text('thumbnail_path').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    caption: text('caption'),
    takenAt: integer('taken_at').notNull(),
    latitude: real('latitude'),
    longitude: real('longitude'),
  },
  (table) => [
    index('photos_stump_time').on(table.stumpId, table.takenAt),
    defineCheck('photos_caption', `length(caption) <= ${MAX_LABEL_LENGTH}`),
  ],
);

export const stumpDrafts = sqliteTable('stump_drafts', {
  inventoryId: text('inventory_id')
    .primaryKey()
    .references(() => inventories.id, { onDelete: 'cascade' }),
  savedStumpId: text('saved_stump_id').references(() => stumps.id, { onDelete: 'cascade' }),
  // A change to the shape of StumpFormValues needs a migration of this column.
  values: text('form_values', { mode: 'json' }).$type<StumpFormValues>().notNull(),
});
