import { account } from './account';
import { billing } from './billing';
import { card } from './card';
import { clients } from './clients';
import { common } from './common';
import { errors } from './errors';
import { formats } from './formats';
import { journal } from './journal';
import { pdf } from './pdf';
import { photos } from './photos';
import { phrases } from './phrases';
import { report } from './report';
import { settings } from './settings';
import { stays } from './stays';
import { today } from './today';
import { visit } from './visit';
import type { StringTable } from '../en';

export const fr: StringTable = {
  account,
  billing,
  card,
  clients,
  common,
  errors,
  formats,
  journal,
  pdf,
  photos,
  phrases,
  report,
  settings,
  stays,
  today,
  visit,
};
