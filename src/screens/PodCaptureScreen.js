import { View } from 'react-native';

import { CaptureForm } from '../components/capture/CaptureForm';
import { CaptureLoader } from '../components/capture/CaptureLoader';
import { CashField } from '../components/capture/CashField';
import { DocumentField } from '../components/capture/DocumentField';
import { ParcelList } from '../components/capture/ParcelList';
import { SignatureField } from '../components/capture/SignatureField';
import { Header } from '../components/Header';
import { PickerField } from '../components/PickerField';
import { TextField } from '../components/TextField';
import { DraftForm } from '../constants/enums';
import { RELATION_LABELS } from '../constants/taskPresentation';
import { isPickup } from '../domain/tasks';
import { useCompletionForm } from '../hooks/useCompletionForm';
import { usePodCaptureStyles } from '../styles/podCaptureStyles';
import { formatCount } from '../utils/text';

const RELATION_OPTIONS = Object.entries(RELATION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const DELIVERY_TEXTS = {
  title: 'Proof of delivery',
  receiver: 'Received by',
  signature: 'Signature',
  document: 'POD document',
  scanDocument: 'Scan POD document',
  save: 'Save delivery',
  saved: 'Delivery saved',
};

const PICKUP_TEXTS = {
  title: 'Proof of pickup',
  receiver: 'Handed over by',
  signature: 'Signature (optional)',
  document: 'Pickup document',
  scanDocument: 'Scan pickup document',
  save: 'Save pickup',
  saved: 'Pickup saved',
};

function getTexts(tasks) {
  if (tasks.length === 1) {
    return { ...(isPickup(tasks[0]) ? PICKUP_TEXTS : DELIVERY_TEXTS), subtitle: tasks[0].awb };
  }
  return {
    ...DELIVERY_TEXTS,
    title: 'Bulk delivery',
    subtitle: formatCount(tasks.length, 'parcel'),
    save: `Save ${tasks.length} deliveries`,
    saved: 'Deliveries saved',
  };
}

function CompletionForm({ draftKey, tasks, storedValues }) {
  const styles = usePodCaptureStyles();
  const texts = getTexts(tasks);
  const successToast = { title: texts.saved, detail: texts.subtitle };
  const form = useCompletionForm({ draftKey, tasks, storedValues, successToast });
  const { values, errors, updateValues } = form;
  const isBulk = tasks.length > 1;

  return (
    <CaptureForm
      form={form}
      tasks={tasks}
      header={<Header title={texts.title} subtitle={texts.subtitle} />}
      saveButton={{ title: texts.save }}
    >
      {isBulk && <ParcelList tasks={tasks} />}
      <View style={styles.receiver}>
        <TextField
          name="receiverName"
          label={texts.receiver}
          placeholder="Full name"
          value={values.receiverName}
          error={errors.receiverName}
          onChangeText={(receiverName) => updateValues({ receiverName })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {!isPickup(tasks[0]) && (
          <PickerField
            isInline
            label="Relation"
            options={RELATION_OPTIONS}
            value={values.relation}
            onChange={form.changeRelation}
          />
        )}
      </View>
      {form.hasCashField && (
        <CashField
          value={values.cashText}
          dueMinor={form.cashDueMinor}
          isUnverified={form.isUnverified}
          isTotal={isBulk}
          error={errors.codCollected}
          onChange={(cashText) => updateValues({ cashText })}
        />
      )}
      <SignatureField
        label={texts.signature}
        signature={values.signature}
        error={errors.signature}
        onChange={(signature) => updateValues({ signature })}
      />
      <DocumentField
        draftKey={draftKey}
        label={texts.document}
        scanTitle={texts.scanDocument}
        media={values.podMedia}
        onChange={(podMedia) => updateValues({ podMedia })}
      />
    </CaptureForm>
  );
}

export function PodCaptureScreen({ route }) {
  const draftKey = { form: DraftForm.COMPLETION, taskIds: route.params.taskIds };

  return <CaptureLoader draftKey={draftKey} Form={CompletionForm} />;
}
