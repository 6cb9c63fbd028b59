import { calculation } from './calculation';
import { common, errors, validation } from './common';
import { inventory } from './inventory';
import { location, map } from './map';
import { photo } from './photo';
import { exporting, report } from './report';
import { coefficients, settings } from './settings';
import { stump } from './stump';
import type { RomanianMessages } from '../message-types';

export const romanianMessages: RomanianMessages = {
  calculation,
  coefficients,
  common,
  errors,
  exporting,
  inventory,
  location,
  map,
  photo,
  report,
  settings,
  stump,
  validation,
};
