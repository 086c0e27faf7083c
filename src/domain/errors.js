/** A request or an upload that failed. `kind` is an ErrorKind; `code` and `detail` are the server's. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(kind, { status = null, code = null, detail = null } = {}) {
    super(`Request failed: kind=${kind} status=${status} code=${code}`);
    Object.assign(this, { kind, status, code, detail });
  }
}

export class NotAuthorisedError extends Error {
  name = 'NotAuthorisedError';
}

export class SignOutBlockedError extends Error {
  name = 'SignOutBlockedError';

  constructor(pendingCount) {
    super(`Sign-out requires an empty sync queue: pendingCount=${pendingCount}`);
    this.pendingCount = pendingCount;
  }
}

export class TaskFinishedError extends Error {
  name = 'TaskFinishedError';
}

export class InvalidAttemptError extends Error {
  name = 'InvalidAttemptError';

  constructor(fieldErrors) {
    super(`Attempt is invalid: fields=${Object.keys(fieldErrors).join(',')}`);
    this.fieldErrors = fieldErrors;
  }
}

export class LocationPermissionError extends Error {
  name = 'LocationPermissionError';
}

/** The phone could not write a file or a transaction. Nothing of that write is stored. */
export class StorageError extends Error {
  name = 'StorageError';
}

export class AwbRejectedError extends Error {
  name = 'AwbRejectedError';

  constructor(awb, reason) {
    super(`AWB cannot join the self-DRS: awb=${awb} reason=${reason}`);
    Object.assign(this, { awb, reason });
  }
}
