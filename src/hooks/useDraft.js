import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../utils/logError';
import { useAgent, useDevice } from './useServices';

const AUTOSAVE_DELAY_MS = 300;

/** Holds a form's values, and stores them as a draft after each change unless `isPaused`. */
export function useDraft({ draftKey, defaultValues, storedValues, isPaused }) {
  const { appState } = useDevice();
  const { drafts } = useAgent();
  const [initialValues] = useState(defaultValues);
  // Stays null until the first change, so that opening a form leaves no draft.
  const [editedValues, setEditedValues] = useState(storedValues);
  const values = editedValues ?? initialValues;

  const saveDraft = () => drafts.save(draftKey, values);
  const autosaveDraft = useEffectEvent(() => saveDraft().catch(logError));

  useEffect(() => {
    if (!editedValues || isPaused) return undefined;
    const timer = setTimeout(() => autosaveDraft(), AUTOSAVE_DELAY_MS);
    // Timers stop while the app is paused, and Android may then end the process.
    const unsubscribe = appState.subscribe(() => autosaveDraft());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, editedValues, isPaused]);

  return {
    values,
    isEdited: Boolean(editedValues),
    updateValues: (changes) =>
      setEditedValues((currentValues) => ({ ...(currentValues ?? initialValues), ...changes })),
    saveDraft,
    discardDraft: () => drafts.discard(draftKey),
  };
}
