import { countCharacters } from './text';

import { MAX_NOTE_LENGTH } from '@/config/limits';

const UNTERMINATED_SENTENCE = /[\p{L}\p{N}]$/u;

export function countExcessCharacters(note: string): number {
  return Math.max(0, countCharacters(note) - MAX_NOTE_LENGTH);
}

/** Appends `phrase` as a sentence of its own, after ending the note's last sentence if needed. */
export function appendPhrase(note: string, phrase: string): string {
  const sentence = `${phrase}.`;
  const text = note.trimEnd();
  if (text === '') return sentence;
  if (note.endsWith('\n')) return note + sentence;
  return UNTERMINATED_SENTENCE.test(text) ? `${text}. ${sentence}` : `${text} ${sentence}`;
}
