export const STATUS_PRESENTATION = {
  PENDING: { label: 'Pending', tone: 'info', icon: 'time-outline', pinColor: 'pinPending' },
  PENDING_VERIFY: { label: 'To verify', tone: 'tertiary', icon: 'help', pinColor: 'pinToVerify' },
  DONE: { label: 'Done', tone: 'success', icon: 'checkmark', pinColor: 'pinDone' },
  FAILED: { label: 'Failed', tone: 'error', icon: 'close', pinColor: 'pinFailed' },
};

export const TYPE_PRESENTATION = {
  DELIVERY: {
    label: 'Delivery',
    pluralLabel: 'Deliveries',
    tone: 'warning',
    icon: 'paper-plane-outline',
  },
  FORWARD_PICKUP: { label: 'Pickup', pluralLabel: 'Pickups', tone: 'info', icon: 'cube-outline' },
  REVERSE_PICKUP: {
    label: 'Reverse pickup',
    pluralLabel: 'Reverse pickups',
    tone: 'tertiary',
    icon: 'return-up-back-outline',
  },
};

export const RELATION_LABELS = {
  SELF: 'Self',
  FAMILY: 'Family',
  SECURITY: 'Security',
  COLLEAGUE: 'Colleague',
  OTHER: 'Other',
};

export const MEDIA_PRESENTATION = {
  SIGNATURE: { label: 'Signature', icon: 'create-outline' },
  POD: { label: 'POD', icon: 'document-text-outline' },
  FAIL_PHOTO: { label: 'Photo', icon: 'image-outline' },
};

export const CLAIM_REJECTION_TEXTS = {
  ALREADY_DONE: 'This shipment was already finished.',
  ASSIGNED_ELSEWHERE: 'This shipment is with another agent or hub.',
};

export const REVIEW_REASON_TEXTS = {
  CONFLICT: 'Another attempt reached the server first.',
  REASSIGNED: 'The shipment had moved to another run sheet.',
  COD_MISMATCH: 'The cash differs from the amount due.',
  UNVERIFIED_AWB: 'The AWB was not in the system.',
  NO_LOCATION: 'It was saved without a location.',
  MOCK_LOCATION: 'The location came from another app, not from GPS.',
  OUTSIDE_GEOFENCE: 'It was saved far from the address.',
  CLOCK_SKEW: 'The phone’s clock was wrong.',
};
