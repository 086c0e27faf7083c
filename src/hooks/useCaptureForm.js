import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { AcquisitionState } from '../constants/enums';
import { LocationPermissionError } from '../domain/errors';
import { returnToList } from '../navigation/returnToList';
import { getErrorMessage } from '../utils/errorMessages';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useDraft } from './useDraft';
import { useLocationFix } from './useLocationFix';
import { useDevice } from './useServices';

/**
 * The life cycle that the completion and failure forms share: draft, location, validation, save
 * and leaving. `validate(values)` returns messages by field name, in the order of the screen.
 * `saveAttempt(values, fix)` writes the attempt.
 */
export function useCaptureForm({ validate, saveAttempt, successToast, ...draftOptions }) {
  const navigation = useNavigation();
  const { feedback } = useDevice();
  const location = useLocationFix();
  // EDITING, WAITING_FOR_FIX, SAVING or LEAVING. The ref also blocks a second press in one frame.
  const [phase, setPhase] = useState('EDITING');
  const phaseRef = useRef(phase);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const [blockedAction, setBlockedAction] = useState(null);
  const draft = useDraft({ ...draftOptions, isPaused: phase === 'SAVING' || phase === 'LEAVING' });
  const errors = validate(draft.values);

  function enterPhase(nextPhase) {
    phaseRef.current = nextPhase;
    setPhase(nextPhase);
  }

  usePreventRemove(draft.isEdited || phase !== 'EDITING', ({ data }) => {
    if (phaseRef.current === 'LEAVING') navigation.dispatch(data.action);
    if (phaseRef.current === 'EDITING') setBlockedAction(data.action);
  });

  async function saveWithFix() {
    Keyboard.dismiss();
    // The previous stop's confirmation would cover this save's error.
    Toast.hide();
    setSaveError(null);
    try {
      enterPhase('WAITING_FOR_FIX');
      const fix = await location.waitForFix();
      enterPhase('SAVING');
      await saveAttempt(draft.values, fix);
    } catch (error) {
      feedback.pulse('error');
      // The location notice already explains a missing permission, with its remedy.
      if (!(error instanceof LocationPermissionError)) setSaveError(getErrorMessage(error));
      enterPhase('EDITING');
      return;
    }
    enterPhase('LEAVING');
    feedback.pulse('success');
    showSuccessToast(successToast.title, successToast.detail);
    returnToList(navigation);
  }

  function submit({ onInvalid }) {
    if (phaseRef.current !== 'EDITING') return;
    setHasSubmitted(true);
    if (Object.keys(errors).length > 0) {
      feedback.pulse('warning');
      onInvalid(errors);
    } else {
      saveWithFix();
    }
  }

  async function leaveAfter(writeDraft) {
    setBlockedAction(null);
    enterPhase('LEAVING');
    try {
      await writeDraft();
      navigation.dispatch(blockedAction);
    } catch (error) {
      enterPhase('EDITING');
      showErrorToast(getErrorMessage(error));
    }
  }

  return {
    values: draft.values,
    updateValues: draft.updateValues,
    errors: hasSubmitted ? errors : {},
    location,
    isBusy: phase !== 'EDITING',
    isWaitingForFix: phase === 'WAITING_FOR_FIX' && location.state !== AcquisitionState.READY,
    saveError,
    submit,
    leavePrompt: blockedAction && {
      stay: () => setBlockedAction(null),
      keepDraft: () => leaveAfter(draft.saveDraft),
      discardDraft: () => leaveAfter(draft.discardDraft),
    },
  };
}
