import { LANGUAGE_NAMES } from './i18n';

import { LANGUAGES } from '@/domain/types';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
