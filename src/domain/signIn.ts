import { z } from 'zod/v3';

import { normalizeLine } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

/** Checks only the shape. The server applies the full address syntax. */
const EMAIL_SHAPE = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;
const COMPLETE_CODE = /\d{3}[\s-]?\d{3}/;

export const signInEmailSchema = z.object({
  email: z.string().transform(normalizeLine).pipe(z.string().toLowerCase().regex(EMAIL_SHAPE)),
});

/** Returns the code in typed or pasted text, such as "123 456" or a sentence of the email. */
export function extractSignInCode(text: string): string {
  const asciiText = text.normalize('NFKC');
  const codeText = COMPLETE_CODE.exec(asciiText)?.[0] ?? asciiText;
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
