import { z } from 'zod/v3';

import { countCharacters, normalizeLine } from './text';
import { ACCENT_COLORS, LANGUAGES } from './types';

import { MAX_BUSINESS_NAME_LENGTH } from '@/config/limits';

export const businessProfileSchema = z.object({
  businessName: z
    .string()
    .transform(normalizeLine)
    .refine((name) => name !== '', 'required')
    .refine((name) => countCharacters(name) <= MAX_BUSINESS_NAME_LENGTH, 'too_long'),
  defaultLang: z.enum(LANGUAGES),
  accentColor: z.enum(ACCENT_COLORS),
  /** Null keeps the saved logo. A change whose `temporaryUri` is null removes it. */
  logoChange: z.object({ temporaryUri: z.string().nullable() }).nullable(),
});

export type BusinessProfileValues = z.infer<typeof businessProfileSchema>;
