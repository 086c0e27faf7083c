function createEnum(...names) {
  return Object.freeze(Object.fromEntries(names.map((name) => [name, name])));
}

export const TaskType = createEnum('DELIVERY', 'FORWARD_PICKUP', 'REVERSE_PICKUP');
export const TaskStatus = createEnum('PENDING', 'PENDING_VERIFY', 'DONE', 'FAILED');
export const PaymentMode = createEnum('PREPAID', 'COD');
export const Outcome = createEnum('DONE', 'FAILED');
export const Relation = createEnum('SELF', 'FAMILY', 'SECURITY', 'COLLEAGUE', 'OTHER');
export const MediaKind = createEnum('SIGNATURE', 'POD', 'FAIL_PHOTO');
export const SyncState = createEnum('LOCAL', 'SYNCED');
export const QueueItemKind = createEnum('ATTEMPT', 'RUN_SHEET', 'MEDIA');
export const DraftForm = createEnum('COMPLETION', 'FAILURE');
export const Permission = createEnum('GRANTED', 'UNDETERMINED', 'DENIED');
export const SessionStatus = createEnum('LOADING', 'UNAVAILABLE', 'SIGNED_OUT', 'SIGNED_IN');
export const SessionEndReason = createEnum('EXPIRED', 'UNAUTHORIZED');
export const AppEvent = createEnum('DATA_CHANGED', 'ASSIGNMENTS_CHANGED');

export const ClaimStatus = createEnum(
  'LINKED',
  'UNKNOWN_AWB',
  'ALREADY_DONE',
  'ASSIGNED_ELSEWHERE',
);

export const AwbRejection = createEnum(
  'DUPLICATE',
  'SHEET_FULL',
  'ALREADY_DONE',
  'ASSIGNED_ELSEWHERE',
);

export const BulkRejection = createEnum('NOT_PENDING_DELIVERY', 'OTHER_RUN_SHEET', 'LIMIT_REACHED');

export const AcquisitionState = createEnum(
  'SEARCHING',
  'READY',
  'INACCURATE',
  'NO_FIX',
  'LOCATION_OFF',
  'PERMISSION_DENIED',
);

export const TrackingProblem = createEnum(
  'PERMISSION_DENIED',
  'LOCATION_OFF',
  'APPROXIMATE',
  'STALE',
  'BACKGROUND_REFUSED',
);

export const ErrorKind = createEnum(
  'NO_RESPONSE',
  'TIMEOUT',
  'SERVER_ERROR',
  'UNEXPECTED_RESPONSE',
  'UNAUTHORIZED',
  'REJECTED',
  'DEPENDENCY_REJECTED',
  'FILE_MISSING',
);
