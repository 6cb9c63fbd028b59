import { z } from 'zod';

const text = z.string().trim().min(1);
const labelledEntry = { code: text, label: text, labelRo: text.optional() };

const diameterClassSchema = z.object({
  /** Inclusive. Null in the last class, which has no upper bound. */
  maxDiameterCm: z.number().positive().nullable(),
  volumeM3: z.number().nonnegative(),
  damageFactor: z.number().nonnegative(),
});

const speciesGroupSchema = z
  .object({
    ...labelledEntry,
    barkFactor: z.number().positive(),
    a: z.number().optional(),
    b: z.number().optional(),
    c: z.number().optional(),
    diameterClasses: z.array(diameterClassSchema).min(1).superRefine(checkClassBounds).optional(),
  })
  .transform(({ a, b, c, diameterClasses, ...group }, context): SpeciesGroup => {
    if (diameterClasses && a === undefined && b === undefined && c === undefined) {
      return { ...group, diameterClasses };
    }
    if (!diameterClasses && a !== undefined && b !== undefined && c !== undefined) {
      return { ...group, a, b, c };
    }
    addIssue(context, [], 'Expected either all of a, b and c, or diameterClasses');
    return z.NEVER;
  });

const functionalTypeSchema = z.object({
  ...labelledEntry,
  valueMultiplier: z.number().nonnegative(),
});

const qualityClassSchema = z.object({ code: text, valueMultiplier: z.number().nonnegative() });

const tableFieldsSchema = z.object({
  version: text,
  effectiveFrom: z.iso.date(),
  label: text.optional(),
  labelRo: text.optional(),
  defaultFunctionalType: text.optional(),
  speciesGroups: z.array(speciesGroupSchema).min(1).superRefine(checkUniqueCodes),
  functionalTypes: z.array(functionalTypeSchema).min(1).superRefine(checkUniqueCodes),
  qualityClasses: z.array(qualityClassSchema).superRefine(checkUniqueCodes),
});

const tableSchema = tableFieldsSchema.superRefine(checkTableConsistency, {
  when: ({ issues }) => issues.length === 0,
});

export type DiameterClass = z.infer<typeof diameterClassSchema>;
export type FunctionalType = z.infer<typeof functionalTypeSchema>;
export type QualityClass = z.infer<typeof qualityClassSchema>;
export type CoefficientTable = z.infer<typeof tableFieldsSchema>;

interface SpeciesGroupBase {
  code: string;
  label: string;
  labelRo?: string;
  barkFactor: number;
}

export interface FormulaGroup extends SpeciesGroupBase {
  a: number;
  b: number;
  c: number;
}

export interface DiameterClassGroup extends SpeciesGroupBase {
  diameterClasses: DiameterClass[];
}

export type SpeciesGroup = FormulaGroup | DiameterClassGroup;

export class InvalidCoefficientTableError extends Error {
  constructor(reason: string) {
    super(`Invalid coefficient table: ${reason}`);
  }
}

/** Validates `json` and drops unknown fields. The error names every invalid field. */
export function parseCoefficientTable(json: unknown): CoefficientTable {
  const result = tableSchema.safeParse(json);
  if (result.success) return result.data;

  const reasons = result.error.issues.map(
    ({ path, message }) => `${z.core.toDotPath(path) || 'root'}: ${message}`,
  );
  throw new InvalidCoefficientTableError(reasons.join('; '));
}

export function hasDiameterClasses(table: CoefficientTable): boolean {
  return table.speciesGroups.some((group) => 'diameterClasses' in group);
}

function addIssue(context: z.RefinementCtx, path: (string | number)[], message: string) {
  context.addIssue({ code: 'custom', path, message });
}

function checkUniqueCodes(entries: { code: string }[], context: z.RefinementCtx) {
  const seenCodes = new Set<string>();
  entries.forEach(({ code }, index) => {
    if (seenCodes.has(code)) addIssue(context, [index, 'code'], `Duplicate code "${code}"`);
    seenCodes.add(code);
  });
}

function checkClassBounds(classes: DiameterClass[], context: z.RefinementCtx) {
  classes.forEach(({ maxDiameterCm }, index) => {
    const path = [index, 'maxDiameterCm'];
    const previousBound = classes[index - 1]?.maxDiameterCm ?? 0;
    if (index === classes.length - 1) {
      if (maxDiameterCm !== null) addIssue(context, path, 'Expected null in the last class');
    } else if (maxDiameterCm === null || maxDiameterCm <= previousBound) {
      addIssue(context, path, `Expected more than ${previousBound}, received ${maxDiameterCm}`);
    }
  });
}

function checkTableConsistency(table: CoefficientTable, context: z.RefinementCtx) {
  const { defaultFunctionalType: defaultCode, functionalTypes, speciesGroups } = table;
  if (defaultCode && !functionalTypes.some(({ code }) => code === defaultCode)) {
    addIssue(context, ['defaultFunctionalType'], `"${defaultCode}" is not in functionalTypes`);
  }
  if (!hasDiameterClasses(table)) return;

  if (!speciesGroups.every((group) => 'diameterClasses' in group)) {
    addIssue(context, ['speciesGroups'], 'Expected all groups to use the same method');
  }
  functionalTypes.forEach(({ valueMultiplier }, index) => {
    if (valueMultiplier < 1) {
      addIssue(
        context,
        ['functionalTypes', index, 'valueMultiplier'],
        `Expected 1 + K, at least 1, in a diameter-class table, received ${valueMultiplier}`,
      );
    }
  });
}
