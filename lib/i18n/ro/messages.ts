import { calculation } from './calculation';
import { common, errors, validation } from './common';
import { inventory } from './inventory';
import { coefficients, settings } from './settings';
import { stump } from './stump';
import type { RomanianMessages } from '../message-types';

export const romanianMessages: RomanianMessages = {
  calculation,
  coefficients,
  common,
  errors,
  inventory,
  settings,
  stump,
  validation,
};
