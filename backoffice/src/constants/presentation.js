import {
  Check,
  Clock,
  Close,
  Lock,
  Minus,
  QuestionFilled,
  Right,
  Van,
} from '@element-plus/icons-vue';

export const TASK_STATUSES = {
  PENDING: { label: 'Pending', tone: 'info', icon: Clock },
  PENDING_VERIFY: { label: 'To verify', tone: 'tertiary', icon: QuestionFilled },
  DONE: { label: 'Done', tone: 'success', icon: Check },
  FAILED: { label: 'Failed', tone: 'error', icon: Close },
};

export const TASK_TYPES = {
  DELIVERY: { label: 'Delivery', doneLabel: 'Delivered', personLabel: 'Received by' },
  FORWARD_PICKUP: { label: 'Pickup', doneLabel: 'Picked up', personLabel: 'Handed over by' },
  REVERSE_PICKUP: {
    label: 'Reverse pickup',
    doneLabel: 'Picked up',
    personLabel: 'Handed over by',
  },
};

export const SHEET_STATUSES = {
  OPEN: { label: 'Open', tone: 'info', icon: Van },
  CLOSED: { label: 'Closed', tone: 'neutral', icon: Lock },
};

export const SHEET_RESULTS = {
  ...TASK_STATUSES,
  NOT_ATTEMPTED: { label: 'Not attempted', tone: 'warning', icon: Minus },
  WITHDRAWN: { label: 'Withdrawn', tone: 'neutral', icon: Right },
};

export const SHEET_SOURCE_LABELS = { ASSIGNED: 'Assigned', SELF: 'Self-DRS' };

export const ROLES = { agent: { label: 'Agent' }, supervisor: { label: 'Supervisor' } };

export const MEDIA_LABELS = { SIGNATURE: 'Signature', POD: 'Document', FAIL_PHOTO: 'Photo' };

export const RELATION_LABELS = {
  SELF: 'self',
  FAMILY: 'family',
  SECURITY: 'security',
  COLLEAGUE: 'colleague',
  OTHER: 'other',
};

export const REVIEW_REASONS = {
  CONFLICT: {
    label: 'Clash',
    text: 'The shipment was already finished, or was with another agent, when this attempt arrived.',
  },
  REASSIGNED: {
    label: 'Reassigned',
    text: 'The shipment had left this agent’s run sheet before the attempt arrived.',
  },
  COD_MISMATCH: { label: 'Cash differs', text: 'The cash collected differs from the amount due.' },
  UNVERIFIED_AWB: {
    label: 'Unknown AWB',
    text: 'The agent added an AWB that was not in the system.',
  },
  NO_LOCATION: { label: 'No location', text: 'The phone had no GPS position at the time.' },
  MOCK_LOCATION: {
    label: 'Fake location',
    text: 'The position came from another app on the phone, not from GPS.',
  },
  OUTSIDE_GEOFENCE: { label: 'Far from address', text: 'It was saved far from the address.' },
  CLOCK_SKEW: {
    label: 'Wrong clock',
    text: 'The phone’s clock was wrong, so the time of the attempt may be too.',
  },
};

export const TASK_FIELD_LABELS = {
  consigneeName: 'Consignee',
  phone: 'Phone',
  address: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
  pieces: 'Pieces',
  weightKg: 'Weight (kg)',
  paymentMode: 'Payment',
  codAmount: 'Cash to collect',
};
