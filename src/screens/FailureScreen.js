import { AppText } from '../components/AppText';
import { CaptureForm } from '../components/capture/CaptureForm';
import { CaptureLoader } from '../components/capture/CaptureLoader';
import { PhotosField } from '../components/capture/PhotosField';
import { ReasonField } from '../components/capture/ReasonField';
import { ReattemptDateField } from '../components/capture/ReattemptDateField';
import { Header } from '../components/Header';
import { TextField } from '../components/TextField';
import { DraftForm } from '../constants/enums';
import { MAX_REMARK_LENGTH } from '../constants/limits';
import { validateFailure } from '../domain/attemptValidation';
import { isPickup } from '../domain/tasks';
import { countCodePoints } from '../domain/text';
import { useCaptureForm } from '../hooks/useCaptureForm';
import { useAgent } from '../hooks/useServices';
import { joinParts } from '../utils/text';

const DEFAULT_VALUES = { reasonCode: null, photos: [], remark: '', reattemptDate: null };

function RemarkCounter({ remark }) {
  const length = countCodePoints(remark);

  return (
    <AppText variant="caption" color={length > MAX_REMARK_LENGTH ? 'error' : 'textVariant'}>
      {length}/{MAX_REMARK_LENGTH}
    </AppText>
  );
}

function FailureForm({ draftKey, tasks, storedValues }) {
  const [task] = tasks;
  const { attempts } = useAgent();
  const title = isPickup(task) ? 'Pickup failed' : 'Delivery failed';
  const form = useCaptureForm({
    draftKey,
    storedValues,
    defaultValues: DEFAULT_VALUES,
    validate: validateFailure,
    saveAttempt: (values, fix) => attempts.saveFailure({ ...values, taskId: task.id, fix }),
    successToast: { title: 'Failed attempt saved', detail: task.awb },
  });
  const { values, errors, updateValues } = form;

  return (
    <CaptureForm
      form={form}
      tasks={tasks}
      header={<Header title={title} subtitle={joinParts(task.awb, task.consigneeName)} />}
      saveButton={{ title: 'Save failed attempt', variant: 'danger' }}
    >
      <ReasonField
        taskType={task.type}
        reasonCode={values.reasonCode}
        error={errors.reasonCode}
        onChange={(reasonCode) => updateValues({ reasonCode })}
      />
      <PhotosField
        draftKey={draftKey}
        photos={values.photos}
        error={errors.photos}
        onChange={(photos) => updateValues({ photos })}
      />
      <TextField
        multiline
        name="remark"
        label="Remark (optional)"
        labelAccessory={<RemarkCounter remark={values.remark} />}
        value={values.remark}
        error={errors.remark}
        onChangeText={(remark) => updateValues({ remark })}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <ReattemptDateField
        date={values.reattemptDate}
        onChange={(reattemptDate) => updateValues({ reattemptDate })}
      />
    </CaptureForm>
  );
}

export function FailureScreen({ route }) {
  const draftKey = { form: DraftForm.FAILURE, taskIds: [route.params.taskId] };

  return <CaptureLoader draftKey={draftKey} Form={FailureForm} />;
}
