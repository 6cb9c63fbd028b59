export const stump = {
  newTitle: 'New stump',
  editTitle: 'Edit stump',
  number: 'Stump number',
  numberShort: 'No.',
  speciesGroup: 'Species group',
  overBark: 'Measured over bark',
  qualityClass: 'Quality class',
  average: 'Average',
  diameterSummary: '{{diameters}} · avg\u00a0{{average}}\u00a0cm',
  saveAndNext: 'Save & next',
  saved: 'Stump {{number}} saved',
  savedWithoutLocation: 'Stump {{number}} saved without location',
  ratioWarning: 'Check perpendicular measurement',
  errors: {
    diameterRange: '{{name}} must be a number between {{min}} and {{max}}\u00a0cm',
    diameterDecimals:
      '{{name}} must be between {{min}} and {{max}}\u00a0cm, with at most 2 decimals',
    numberRange: 'The stump number must be a whole number from 1 to {{max, number}}',
    duplicateNumber: 'Stump {{number}} already exists in this inventory',
    inventoryFullTitle: 'This inventory is full',
    inventoryFull:
      'An inventory holds at most {{max, number}} stumps. Create another for the rest.',
  },
  deletion: {
    action: 'Delete stump',
    title: 'Delete stump {{number}}?',
    message: 'Its measurements and {{photos}} will be removed. This cannot be undone.',
    done: 'Stump {{number}} deleted',
  },
  draft: {
    title: 'Unsaved stump {{number}}',
    message: 'Finish or discard it before you open another stump in this inventory.',
    resume: 'Resume',
    discardTitle: 'Discard unsaved stump {{number}}?',
    discardMessage: 'Its unsaved measurements and new photos will be removed.',
  },
} as const;
