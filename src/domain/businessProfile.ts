import * as z from 'zod/mini';

import { countCharacters, normalizeLine } from './text';
import { ACCENT_COLORS, LANGUAGES } from './types';

import { MAX_BUSINESS_NAME_LENGTH } from '@/config/limits';

export const businessProfileSchema = z.object({
  businessName: z.string().check(
    z.overwrite(normalizeLine),
    z.minLength(1, 'required'),
    z.refine((name) => countCharacters(name) <= MAX_BUSINESS_NAME_LENGTH, 'too_long')
  ),
  defaultLang: z.enum(LANGUAGES),
  accentColor: z.enum(ACCENT_COLORS),
  /** Null keeps the saved logo. A change whose `temporaryUri` is null removes it. */
  logoChange: z.nullable(z.object({ temporaryUri: z.nullable(z.string()) })),
});

export type BusinessProfileValues = z.infer<typeof businessProfileSchema>;
