import type { Settings } from '@/lib/model/settings';

import { requireRow, type Database } from './database';
import { settings } from './schema';

/** The single settings row is created when the first coefficient table is installed. */
export interface SettingsRepo {
  getSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsRepo({ runQuery, runTransaction }: Database): SettingsRepo {
  return {
    getSettings: () =>
      runQuery(async (orm) => requireRow(await orm.select().from(settings), 'settings')),

    updateSettings: (changes) =>
      runTransaction(async (orm) => {
        await orm.update(settings).set(changes);
      }),
  };
}
