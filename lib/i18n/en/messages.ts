import { calculation } from './calculation';
import { common, errors, validation } from './common';
import { inventory } from './inventory';
import { coefficients, settings } from './settings';
import { stump } from './stump';

export const englishMessages = {
  calculation,
  coefficients,
  common,
  errors,
  inventory,
  settings,
  stump,
  validation,
};
