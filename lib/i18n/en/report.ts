export const exporting = {
  title: 'Export',
  format: 'Format',
  formatDescriptions: {
    pdf: 'An A4 report to sign, with the method behind every figure.',
    csv: 'One row per stump, for a spreadsheet or GIS.',
  },
  includePhotos: 'Include photos ({{total, number}})',
  includeCoordinates: 'Include coordinates',
  action: 'Export {{formatName}}',
  withoutPhotos: 'Export without photos',
  preparing: 'Preparing the file…',
  cancelling: 'Cancelling…',
  noStumps: 'Add at least one stump',
  tooManyPhotos:
    'A report holds at most {{max, number}} photos. This inventory has {{total, number}}.',
  diskFull: 'Not enough space to export. Free some space and try again.',
  failed: 'Could not export. Your records are unchanged; try again.',
} as const;

export const report = {
  title: 'Stump inventory · calculation sheet',
  inspector: 'Inspector',
  generatedAt: 'Generated',
  signature: 'Signature',
  pageNumber: 'page {{page}} of {{total}}',
  continued: 'continued',
  bark: 'Bark',
  overBark: 'over',
  underBark: 'under',
  quality: 'Quality',
  legalDamageTotal: 'Total legal damage, excluding VAT',
  coordinates: 'Coordinates, WGS 84',
  latitude: 'Latitude',
  longitude: 'Longitude',
  accuracy: 'Accuracy',
  notLocated: 'not located',
  stumpNotes: 'Stump notes',
  method: 'Method',
  rounding: 'Rounding',
  rules: {
    average:
      '(D1 + D2) ÷ 2. For a stump measured under bark, the average times the bark factor gives the diameter over bark.',
    value:
      'Rounded volume × price × functional type multiplier × quality multiplier. No quality class counts as 1.',
    rounding_one:
      'Each volume is rounded to {{count}} decimal and each amount to 2. A half rounds up. Totals are sums of the rounded rows.',
    rounding_other:
      'Each volume is rounded to {{count}} decimals and each amount to 2. A half rounds up. Totals are sums of the rounded rows.',
    legalDamage:
      'Tree damage = k × price. Lost forest functions = tree damage × (functional type multiplier − 1). Each is rounded per stump, and the legal damage is their sum.',
  },
  coefficientsUsed: 'Coefficients used',
  multipliersUsed: 'Multipliers used',
  correction: 'Correction',
  appliesTo: 'Applies to',
  multiplier: 'Multiplier',
  workedExample: 'Stump {{number}}, step by step',
  photoAppendix: 'Photo appendix',
} as const;
