import { count, desc, eq, isNotNull } from 'drizzle-orm';

import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import {
  decideInstallation,
  type InstallationOutcome,
} from '@/lib/coefficients/table-installation';
import { toLocalIsoDate } from '@/lib/model/iso-date';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { requireRow, type Database, type Orm } from './database';
import { coefficientTables, inventories, settings } from './schema';

export interface StoredTable {
  table: CoefficientTable;
  inventoryCount: number;
  /** Whether new inventories use this table. */
  isActive: boolean;
}

/** A stored table is never updated or deleted, because inventories depend on its figures. */
export interface CoefficientTableRepo {
  /** Latest effective date first. */
  listTables: () => Promise<StoredTable[]>;
  getTable: (version: string) => Promise<StoredTable>;
  installTable: (table: CoefficientTable) => Promise<InstallationOutcome>;
}

const isActive = isNotNull(settings.id);

export function createCoefficientTableRepo({
  runQuery,
  runTransaction,
}: Database): CoefficientTableRepo {
  return {
    listTables: () =>
      runQuery((orm) => selectTables(orm).orderBy(desc(coefficientTables.effectiveFrom))),

    getTable: (version) =>
      runQuery(async (orm) => {
        const rows = await selectTables(orm).where(eq(coefficientTables.version, version));
        return requireRow(rows, `coefficient table "${version}"`);
      }),

    installTable: (table) => runTransaction((orm) => installTable(orm, table)),
  };
}

function selectTables(orm: Orm) {
  return orm
    .select({
      table: coefficientTables.content,
      inventoryCount: count(inventories.id),
      isActive: isActive.mapWith(Boolean),
    })
    .from(coefficientTables)
    .leftJoin(inventories, eq(inventories.coefficientTableVersion, coefficientTables.version))
    .leftJoin(settings, eq(settings.activeTableVersion, coefficientTables.version))
    .groupBy(coefficientTables.version);
}

async function installTable(orm: Orm, table: CoefficientTable): Promise<InstallationOutcome> {
  const { version, effectiveFrom } = table;
  const [stored] = await selectTables(orm).where(eq(coefficientTables.version, version));
  const [active] = await selectTables(orm).where(isActive);
  const outcome = decideInstallation(table, {
    storedTable: stored?.table,
    activeEffectiveFrom: active?.table.effectiveFrom,
    today: toLocalIsoDate(new Date()),
  });

  if (outcome === 'activated' || outcome === 'storedInactive') {
    await orm.insert(coefficientTables).values({ version, effectiveFrom, content: table });
  }
  if (outcome === 'activated') {
    await orm
      .insert(settings)
      .values({ ...DEFAULT_SETTINGS, activeTableVersion: version })
      .onConflictDoUpdate({ target: settings.id, set: { activeTableVersion: version } });
  }
  return outcome;
}
