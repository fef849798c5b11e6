import { useCallback, useRef, useState } from 'react';

import { appendPhrase } from '@/domain/visitNote';
import { useAccountMutation } from '@/hooks/useAccountMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAccountScope } from '@/providers/AccountScopeContext';
import { readNote, saveNote } from '@/services/visit/noteService';

interface VisitNote {
  note: string;
  changeNote: (note: string) => void;
  /** Its identity never changes. */
  addPhrase: (phrase: string) => void;
  hasSaveFailed: boolean;
}

/** Saves the note on every change, without reading any query again. */
export function useVisitNote(visitId: string): VisitNote {
  const scope = useAccountScope();
  // The cached visit has an outdated note after typing, so the text comes from the database.
  const [note, setNote] = useState(() => readNote(scope, visitId));
  const noteRef = useRef(note);
  const { mutate, isError } = useAccountMutation(saveNote, {
    meta: { skipsRefetch: true, handlesError: true },
  });
  useDiscardGuard(isError);

  const changeNote = useCallback(
    (nextNote: string) => {
      noteRef.current = nextNote;
      setNote(nextNote);
      mutate({ visitId, note: nextNote });
    },
    [mutate, visitId]
  );
  const addPhrase = useCallback(
    (phrase: string) => changeNote(appendPhrase(noteRef.current, phrase)),
    [changeNote]
  );

  return { note, changeNote, addPhrase, hasSaveFailed: isError };
}
