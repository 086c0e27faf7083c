import { Relation, TaskStatus } from '../constants/enums';
import { isSigned, validateCompletion } from '../domain/attemptValidation';
import { parseTypedAmount } from '../domain/money';
import { getCashDueMinor, isPickup } from '../domain/tasks';
import { joinParts } from '../utils/text';
import { useCaptureForm } from './useCaptureForm';
import { useFormatters } from './useFormatters';
import { useAgent } from './useServices';

function getSharedConsigneeName(tasks) {
  const names = new Set(tasks.map((task) => task.consigneeName));
  return names.size === 1 ? tasks[0].consigneeName : null;
}

/** The values and rules of a delivery, a bulk delivery or a pickup. */
export function useCompletionForm({ draftKey, tasks, storedValues, successToast }) {
  const { attempts } = useAgent();
  const { formatMoney, locale } = useFormatters();
  const consigneeName = getSharedConsigneeName(tasks);
  const cashDueMinor = getCashDueMinor(tasks);
  const isUnverified = tasks[0].status === TaskStatus.PENDING_VERIFY;

  function toAttempt({ receiverName, relation, cashText, signature, podMedia }) {
    return {
      receiverName,
      relation: isPickup(tasks[0]) ? null : relation,
      codCollectedMinor: parseTypedAmount(cashText, locale),
      signature: isSigned(signature) ? signature : null,
      podMedia,
    };
  }

  function validate(values) {
    const attempt = toAttempt(values);
    const errors = validateCompletion({ ...attempt, tasks }, formatMoney);
    const isCashMalformed = values.cashText.trim() !== '' && attempt.codCollectedMinor === null;
    return isCashMalformed ? { ...errors, codCollected: 'Enter the amount in digits.' } : errors;
  }

  const form = useCaptureForm({
    draftKey,
    storedValues,
    defaultValues: {
      receiverName: consigneeName ?? '',
      // Nobody is "Self" for the parcels of several consignees.
      relation: consigneeName === null ? Relation.OTHER : Relation.SELF,
      cashText: '',
      signature: null,
      podMedia: null,
    },
    validate,
    saveAttempt: (values, fix) =>
      attempts.saveCompletion({ ...toAttempt(values), taskIds: draftKey.taskIds, fix }),
    successToast: {
      title: successToast.title,
      detail: joinParts(
        successToast.detail,
        cashDueMinor > 0 && `${formatMoney(cashDueMinor)} collected`,
      ),
    },
  });

  /** Follows the relation with the consignee's name, but keeps a name that the agent has typed. */
  function changeRelation(relation) {
    const { receiverName } = form.values;
    const isNameTyped = receiverName !== '' && receiverName !== consigneeName;
    const suggestedName = relation === Relation.SELF ? (consigneeName ?? '') : '';
    form.updateValues({ relation, receiverName: isNameTyped ? receiverName : suggestedName });
  }

  // A supervisor can change the amount while the form is open; typed cash must stay correctable.
  const hasCashField = cashDueMinor > 0 || isUnverified || form.values.cashText !== '';

  return { ...form, cashDueMinor, isUnverified, hasCashField, changeRelation };
}
