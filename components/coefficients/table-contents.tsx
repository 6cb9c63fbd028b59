import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  listFunctionalTypeOptions,
  SpeciesPicker,
} from '@/components/calculation/parameter-pickers';
import { VolumeChart } from '@/components/calculation/volume-chart';
import { AppText } from '@/components/ui/app-text';
import { GroupedList } from '@/components/ui/grouped-list';
import { Row } from '@/components/ui/layout';
import { OptionText } from '@/components/ui/option';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { hasDiameterClasses, type CoefficientTable } from '@/lib/coefficients/coefficient-table';
import { getFirstSpeciesCode, getSpeciesGroup } from '@/lib/coefficients/table-lookup';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { DiameterClassTable } from './diameter-class-table';

const FORMULA_COEFFICIENTS = ['a', 'b', 'c'] as const;

/** Every figure of a coefficient table, one species group at a time. */
export function TableContents({ table }: { table: CoefficientTable }) {
  const localizer = useLocalizer();
  const { t, formatDecimal, formatMultiplier } = localizer;
  const [speciesCode, setSpeciesCode] = useState(getFirstSpeciesCode(table));
  const group = getSpeciesGroup(table, speciesCode);

  return (
    <>
      <Section title={t('stump.speciesGroup')}>
        <SpeciesPicker table={table} value={speciesCode} onChange={setSpeciesCode} />
        <VolumeChart group={group} calculation={null} />
        <AppText variant="secondary">
          {t(hasDiameterClasses(table) ? 'coefficients.classMethod' : 'coefficients.formulaMethod')}
        </AppText>
        {'diameterClasses' in group ? (
          <DiameterClassTable classes={group.diameterClasses} />
        ) : (
          <FigureList
            rows={FORMULA_COEFFICIENTS.map((name) => ({
              label: name,
              detail: formatDecimal(group[name]),
            }))}
          />
        )}
        <FigureList
          rows={[
            { label: t('coefficients.barkFactor'), detail: formatMultiplier(group.barkFactor) },
          ]}
        />
      </Section>
      <Section title={t('coefficients.functionalTypes')}>
        <FigureList rows={listFunctionalTypeOptions(table, localizer)} />
      </Section>
      {table.qualityClasses.length > 0 && (
        <Section title={t('coefficients.qualityClasses')}>
          <FigureList
            rows={table.qualityClasses.map(({ code, valueMultiplier }) => ({
              label: code,
              detail: formatMultiplier(valueMultiplier),
            }))}
          />
        </Section>
      )}
    </>
  );
}

function FigureList({ rows }: { rows: { label: string; detail?: string }[] }) {
  return (
    <GroupedList>
      {rows.map((row, index) => (
        <Row key={index} accessible gap="md" style={styles.row}>
          <OptionText option={row} />
        </Row>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
