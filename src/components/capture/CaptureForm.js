import { useRef } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { captureFormStyles as styles } from '../../styles/captureFormStyles';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FormScreen } from '../FormScreen';
import { CaptureNotice } from './CaptureNotice';
import { LocationLine } from './LocationLine';

/** The frame around the fields of a useCaptureForm. `saveButton` is Button props. */
export function CaptureForm({ form, tasks, header, saveButton, children }) {
  const screenRef = useRef(null);
  // A short window has no room for the signature pad above a stacked notice and button.
  const isShortWindow = useIsShortWindow();
  const { leavePrompt } = form;

  function submitForm() {
    form.submit({ onInvalid: (errors) => screenRef.current.scrollToFirstError(errors) });
  }

  const actions = (
    <View style={[styles.actions, isShortWindow && styles.actionRow]}>
      <CaptureNotice form={form} tasks={tasks} style={isShortWindow && styles.rowNotice} />
      <Button
        {...saveButton}
        title={form.isWaitingForFix ? 'Finding your location' : saveButton.title}
        isLoading={form.isBusy}
        onPress={submitForm}
        style={isShortWindow && styles.rowButton}
      />
    </View>
  );

  return (
    <FormScreen ref={screenRef} header={header} actions={actions}>
      {/* Without `collapsable`, locking would re-parent the signature pad's native view. */}
      <View collapsable={false} style={[styles.fields, form.isBusy && styles.lockedFields]}>
        {children}
      </View>
      <LocationLine location={form.location} />
      {leavePrompt && (
        <Dialog
          icon="document-text-outline"
          title="Leave without saving?"
          message="This attempt is not saved yet. A draft lets you finish it later."
          onDismiss={leavePrompt.stay}
          actions={[
            { title: 'Keep editing', onPress: leavePrompt.stay },
            { title: 'Keep draft and leave', onPress: leavePrompt.keepDraft },
            { title: 'Discard', variant: 'dangerTonal', onPress: leavePrompt.discardDraft },
          ]}
        />
      )}
    </FormScreen>
  );
}
