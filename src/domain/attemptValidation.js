import { TaskStatus } from '../constants/enums';
import {
  MAX_PHOTO_COUNT,
  MAX_RECEIVER_NAME_LENGTH,
  MAX_REMARK_LENGTH,
  MIN_RECEIVER_NAME_LENGTH,
} from '../constants/limits';
import { getCashDueMinor, isPickup } from './tasks';
import { cleanText, countCodePoints } from './text';

// The pad reports one accidental tap as a signature.
const MIN_SIGNATURE_LENGTH_DP = 20;

function omitValidFields(fieldErrors) {
  return Object.fromEntries(Object.entries(fieldErrors).filter(([, message]) => message));
}

function getStrokeLength(points) {
  return points
    .slice(1)
    .reduce(
      (length, { x, y }, index) => length + Math.hypot(x - points[index].x, y - points[index].y),
      0,
    );
}

export function isSigned(signature) {
  if (!signature) return false;
  const length = signature.strokes.reduce((total, points) => total + getStrokeLength(points), 0);
  return length >= MIN_SIGNATURE_LENGTH_DP;
}

function validateReceiverName(receiverName, task) {
  const length = countCodePoints(cleanText(receiverName));
  if (length === 0) {
    return isPickup(task) ? 'Enter who handed the parcel over.' : 'Enter who received the parcel.';
  }
  if (length < MIN_RECEIVER_NAME_LENGTH || length > MAX_RECEIVER_NAME_LENGTH) {
    return `The name must be ${MIN_RECEIVER_NAME_LENGTH} to ${MAX_RECEIVER_NAME_LENGTH} characters.`;
  }
  return null;
}

function validateCash(codCollectedMinor, tasks, formatMoney) {
  // The amount of an unverified task is unknown, so the agent's entry stands.
  if (tasks[0].status === TaskStatus.PENDING_VERIFY) return null;

  const dueMinor = getCashDueMinor(tasks);
  const differenceMinor = (codCollectedMinor ?? 0) - dueMinor;
  if (differenceMinor === 0) return null;
  if (codCollectedMinor === null)
    return `Enter the cash collected. ${formatMoney(dueMinor)} is due.`;

  const direction = differenceMinor < 0 ? 'short' : 'too much';
  const difference = formatMoney(Math.abs(differenceMinor));
  return `${difference} ${direction}. Collect exactly ${formatMoney(dueMinor)}.`;
}

/** Returns a message for each invalid field of a delivery, a bulk delivery or a pickup. */
export function validateCompletion(
  { tasks, receiverName, codCollectedMinor = null, signature },
  formatMoney,
) {
  const isSignatureMissing = !isPickup(tasks[0]) && !isSigned(signature);
  return omitValidFields({
    receiverName: validateReceiverName(receiverName, tasks[0]),
    codCollected: validateCash(codCollectedMinor, tasks, formatMoney),
    signature: isSignatureMissing && 'Ask the receiver to sign.',
  });
}

function validatePhotos(photos) {
  if (photos.length === 0) return 'Add at least one photo.';
  return photos.length > MAX_PHOTO_COUNT ? `Keep at most ${MAX_PHOTO_COUNT} photos.` : null;
}

/** Returns a message for each invalid field of a failed attempt. */
export function validateFailure({ reasonCode, remark, photos }) {
  const isRemarkTooLong = countCodePoints(cleanText(remark ?? '')) > MAX_REMARK_LENGTH;
  return omitValidFields({
    reasonCode: !reasonCode && 'Choose a reason.',
    remark: isRemarkTooLong && `Keep the remark within ${MAX_REMARK_LENGTH} characters.`,
    photos: validatePhotos(photos),
  });
}
