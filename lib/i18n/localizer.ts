import type { CoefficientTable, FunctionalType } from '@/lib/coefficients/coefficient-table';
import { getSpeciesGroup } from '@/lib/coefficients/table-lookup';
import type { StumpLocation } from '@/lib/model/stump';

import { createFormatters } from './formatters';
import { i18n } from './i18n';
import type { Language } from './language';
import { joinDetails } from './text';

function createLocalizer(language: Language) {
  const t = i18n.getFixedT(language);
  const formatters = createFormatters(language);

  /** Returns the label of a coefficient table entry. */
  function getLabel({ label, labelRo }: { label: string; labelRo?: string }): string {
    return language === 'ro' && labelRo ? labelRo : label;
  }

  function getTableName({ label, labelRo, version }: CoefficientTable): string {
    return getLabel({ label: label ?? t('calculation.unnamedTable', { version }), labelRo });
  }

  function describeAccuracy({ source, accuracyM }: StumpLocation): string {
    if (source === 'map') return t('location.sourceMap');
    return accuracyM === null
      ? t('location.unknownAccuracy')
      : formatters.formatAccuracy(accuracyM);
  }

  return {
    ...formatters,
    describeAccuracy,
    language,
    t,
    getLabel,
    getSpeciesLabel: (table: CoefficientTable, code: string) =>
      getLabel(getSpeciesGroup(table, code)),
    getTableName,
    describeTable: (table: CoefficientTable) => joinDetails([getTableName(table), table.version]),
    describeFunctionalType: (type: FunctionalType) =>
      `${getLabel(type)} ${formatters.formatMultiplier(type.valueMultiplier)}`,
  };
}

/** The messages and the number and date formats of one language. */
export type Localizer = ReturnType<typeof createLocalizer>;

export const localizers = { en: createLocalizer('en'), ro: createLocalizer('ro') };
