import { AwbRejection, ErrorKind } from '../constants/enums';
import { MAX_SELF_RUN_SHEET_TASK_COUNT } from '../constants/limits';
import {
  ApiError,
  AwbRejectedError,
  InvalidAttemptError,
  LocationPermissionError,
  NotAuthorisedError,
  SignOutBlockedError,
  StorageError,
  TaskFinishedError,
} from '../domain/errors';

const MESSAGE_BY_ERROR_KIND = {
  [ErrorKind.NO_RESPONSE]: 'The server could not be reached.',
  [ErrorKind.TIMEOUT]: 'The server took too long.',
  [ErrorKind.SERVER_ERROR]: 'The server had a problem.',
  [ErrorKind.UNEXPECTED_RESPONSE]: 'This network did not let the app through.',
  [ErrorKind.UNAUTHORIZED]: 'Sign in again to continue.',
  [ErrorKind.REJECTED]: 'The server did not accept this.',
  [ErrorKind.DEPENDENCY_REJECTED]: 'It belongs to a record that the server did not accept.',
  [ErrorKind.FILE_MISSING]: 'The file is no longer on this phone.',
};

const MESSAGE_BY_SERVER_CODE = {
  INVALID_CREDENTIALS: 'The employee ID, e-mail or password is wrong.',
  TOO_MANY_ATTEMPTS: 'Too many tries. Wait a few minutes, then try again.',
  WRONG_CURRENT_PASSWORD: 'That is not your current password.',
};

const AWB_REJECTION_MESSAGES = {
  [AwbRejection.DUPLICATE]: 'is already on this sheet',
  [AwbRejection.SHEET_FULL]: `was not added. A sheet holds ${MAX_SELF_RUN_SHEET_TASK_COUNT} shipments at most`,
  [AwbRejection.ALREADY_DONE]: 'is already completed',
  [AwbRejection.ASSIGNED_ELSEWHERE]: 'is with another agent or hub',
};

export function getErrorKindMessage(errorKind) {
  return MESSAGE_BY_ERROR_KIND[errorKind];
}

/** `reason` is an AwbRejection, or the ClaimStatus of a claim that the server rejected. */
export function getAwbRejectionMessage(awb, reason) {
  return `${awb} ${AWB_REJECTION_MESSAGES[reason]}`;
}

/** Returns what to tell the agent about `error`. */
export function getErrorMessage(error) {
  if (error instanceof ApiError) {
    return MESSAGE_BY_SERVER_CODE[error.code] ?? getErrorKindMessage(error.kind);
  }
  if (error instanceof AwbRejectedError) return getAwbRejectionMessage(error.awb, error.reason);
  if (error instanceof InvalidAttemptError) return Object.values(error.fieldErrors)[0];
  if (error instanceof NotAuthorisedError) return 'Not authorised for field use';
  if (error instanceof SignOutBlockedError) return 'Send your waiting work before you sign out.';
  if (error instanceof TaskFinishedError) return 'This shipment is already saved.';
  if (error instanceof LocationPermissionError) return 'Allow location to save this attempt.';
  if (error instanceof StorageError) {
    return 'The phone could not store this. Free some space, then try again.';
  }
  return 'Something went wrong. Try again.';
}
